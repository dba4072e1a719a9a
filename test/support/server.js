export { clearProject } from '../../dev/emulator-control.js';
export { serverContext } from '../../dev/server-context.js';
export { waitUntil } from './wait.js';
