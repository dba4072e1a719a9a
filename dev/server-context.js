import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';

import { createContext } from '../functions/src/context.js';
import { DATA_DIRECTORY, EMULATOR_ENVIRONMENT } from './environment.js';
import { PROJECT_ID } from './project.js';
import { createDirectoryPhotoStorage } from './stand-ins/directory-photo-storage.js';
import { createDevSignInServices } from './stand-ins/sign-in-services.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
initializeApp({
  projectId: PROJECT_ID,
  serviceAccountId: `dev@${PROJECT_ID}.iam.gserviceaccount.com`,
});

/** The handlers' context on the emulators, with stand-ins for the bucket and the SMS gateway. */
export const serverContext = createContext({
  clock: { now: Date.now },
  photoStorage: createDirectoryPhotoStorage(path.join(DATA_DIRECTORY, 'photos')),
  ...createDevSignInServices(),
  secrets: { photos: [], signIn: [], sms: [] },
});
