export * from './badges.js';
export * from './effective-time.js';
export { REJECTION_CODES } from './errors.js';
export * from './evaluation.js';
export * from './form-schemas.js';
export * from './limits.js';
export * from './report-documents.js';
export * from './vocabulary.js';
