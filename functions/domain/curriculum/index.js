export * from './grades.js';
export * from './subjects.js';
