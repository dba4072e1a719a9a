import { readFile } from 'node:fs/promises';
import { after } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDocFromServer, writeBatch } from 'firebase/firestore';

import { HOST, PORTS } from '../../../dev/environment.js';
import { CLAIMS_BY_UID } from './documents.js';
import { exitOnCorruptStream } from '../../support/corrupt-stream.js';

const RULES_URL = new URL('../../../firestore.rules', import.meta.url);

exitOnCorruptStream();

/** Reads a document from the server, so that the rules decide and not the cache. */
export function fetchDocument(db, path) {
  return getDocFromServer(doc(db, path));
}

/** Merges `{ path, data }` documents into the database in one batch. */
export function mergeDocuments(db, documents) {
  return documents
    .reduce(
      (batch, { path, data }) => batch.set(doc(db, path), data, { merge: true }),
      writeBatch(db),
    )
    .commit();
}

/**
 * Loads firestore.rules into an empty project of its own, with the users of `CLAIMS_BY_UID`.
 * `clients` has a database for each uid, and one that is `signedOut`.
 */
export async function createRulesProject(name) {
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${name}`,
    firestore: { host: HOST, port: PORTS.firestore, rules: await readFile(RULES_URL, 'utf8') },
  });
  after(() => environment.cleanup());

  const createClient = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();
  const runAsServer = (task) =>
    environment.withSecurityRulesDisabled((context) => task(context.firestore()));
  const storeDocuments = (documents) => runAsServer((db) => mergeDocuments(db, documents));

  const clients = { signedOut: environment.unauthenticatedContext().firestore() };
  const userDocuments = [];
  for (const [uid, claims] of Object.entries(CLAIMS_BY_UID)) {
    clients[uid] = createClient(uid, claims);
    userDocuments.push({ path: `users/${uid}`, data: { ...claims, active: true } });
  }
  await environment.clearFirestore();
  await storeDocuments(userDocuments);
  return { clients, userDocuments, createClient, runAsServer, storeDocuments };
}
