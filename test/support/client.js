import { after } from 'node:test';

import { closeClients } from './clients.js';

export { createClient, signInAs } from './clients.js';

after(closeClients);
