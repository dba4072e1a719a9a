// Runs scripts/admin.js against the emulators of `npm run dev`.
import { EMULATOR_ENVIRONMENT } from './environment.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
await import('../scripts/admin.js');
