export * from './changes.js';
export * from './diagnostics-schema.js';
export * from './school-schemas.js';
export * from './school-summary.js';
export * from './search-tokens.js';
export * from './user-schemas.js';
