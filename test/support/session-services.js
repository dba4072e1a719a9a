import { createSessionServices } from '../../app/services/session/index.js';
import { createClient } from './client.js';
import { createMemoryStorage } from './memory-storage.js';

/** Returns the session services of a new phone on the emulators, with its `firebase` client. */
export function createEmulatorSessionServices(clientOptions) {
  const firebase = createClient(clientOptions);
  const device = {
    storage: createMemoryStorage(),
    appState: { subscribe: () => () => {} },
    appInfo: { version: '1.0.0', platform: 'android' },
  };
  return { firebase, ...createSessionServices({ firebase, device }) };
}

/** Returns such services, signed in by password. */
export async function signInOnNewPhone({ username, password }) {
  const services = createEmulatorSessionServices();
  await services.session.signInWithPassword({ identifier: username, password });
  return services;
}
