export * from './photos.js';
export * from './retry-schedule.js';
