// Keeps empty emulators running, for single test files and benchmarks.
import { stopServersOnSignal } from './child-process.js';
import { startEmulators } from './emulators.js';

stopServersOnSignal();
await startEmulators();
console.log('Emulators are ready. Press Ctrl-C to stop them.');
