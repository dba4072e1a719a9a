export * from './location-fixes.js';
export * from './photo-format.js';
