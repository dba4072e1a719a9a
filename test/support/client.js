import { after } from 'node:test';

import { closeClients } from './clients.js';
import { exitOnCorruptStream } from './corrupt-stream.js';

export { createClient, fetchClaimsByPassword, signInAs } from './clients.js';

exitOnCorruptStream();
after(closeClients);
