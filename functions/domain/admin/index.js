export * from './changes.js';
export * from './school-schemas.js';
export * from './search-tokens.js';
export * from './user-schemas.js';
