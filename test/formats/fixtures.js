// The fixtures hold fictional data as format version 1 stores it. Phones and databases keep such
// data after an update, so never edit them: add the files of the next version beside them.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createServices } from '../../app/services/create-services.js';
import { createNetworkState } from '../../app/services/network-state.js';
import { createObservable } from '../../app/utils/observable.js';
import { writeDocuments } from '../../dev/seed/send-report.js';
import { createClient } from '../support/client.js';
import { createMemoryFiles } from '../support/memory-files.js';
import { createMemoryStorage } from '../support/memory-storage.js';
import { getTestPhoto } from '../support/reports.js';
import { clearProject, serverContext } from '../support/server.js';

function parseTimestamp(_key, value) {
  return typeof value === 'string' && /^[\d-]{10}T[\d:.]+Z$/.test(value) ? new Date(value) : value;
}

async function readFixture(fileName) {
  return JSON.parse(await readFile(new URL(fileName, import.meta.url)), parseTimestamp);
}

/** `{ storage, files, photoPaths }` of a phone that `teacher-1` and `officer-1` share. */
export const PHONE_FIXTURE = await readFixture('phone-v1.json');

/** `{ documents, claims, objectKeys }` of Firestore, Auth and the photo storage. */
export const SERVER_FIXTURE = await readFixture('server-v1.json');

/** Replaces everything on the emulators with the server fixture. */
export async function loadServerFixture() {
  const { auth, photoStorage } = serverContext;
  const { documents, claims, objectKeys } = SERVER_FIXTURE;
  await clearProject();
  await writeDocuments(Object.entries(documents).map(([path, data]) => ({ path, data })));
  await auth.importUsers(
    Object.entries(claims).map(([uid, customClaims]) => ({ uid, customClaims })),
  );
  for (const key of objectKeys) await photoStorage.putObject(key, await getTestPhoto());
}

/** Returns the app's services on a copy of the phone fixture. Firebase Auth has no user yet. */
export async function openPhoneFixture() {
  const storage = createMemoryStorage();
  const files = createMemoryFiles();
  for (const [key, value] of Object.entries(PHONE_FIXTURE.storage)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  for (const [path, value] of Object.entries(PHONE_FIXTURE.files)) {
    await files.writeText(path, JSON.stringify(value));
  }
  for (const path of PHONE_FIXTURE.photoPaths) await files.writeBytes(path, await getTestPhoto());

  const system = { appState: createObservable(true), clock: Date, createId: randomUUID };
  const device = { ...system, storage, files, network: createNetworkState(true) };
  return createServices({ firebase: createClient(), device });
}
