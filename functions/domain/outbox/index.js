export * from './connection-errors.js';
export * from './photos.js';
export * from './retry-schedule.js';
