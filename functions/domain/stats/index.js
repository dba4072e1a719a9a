export * from './active-classrooms.js';
export * from './stat-values.js';
