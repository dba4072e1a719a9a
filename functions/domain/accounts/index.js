export * from './credentials.js';
export * from './login-codes.js';
