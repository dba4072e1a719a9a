export * from './area-choices.js';
export * from './entries.js';
export * from './limits.js';
