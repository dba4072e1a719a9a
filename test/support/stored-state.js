import assert from 'node:assert/strict';

import { serverContext } from './server.js';

const { auth, db, photoStorage } = serverContext;

/** Returns the snapshot of every document in the project. */
export async function fetchAllDocuments() {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

async function fetchStoredState() {
  const [documents, { users }, objectKeys] = await Promise.all([
    fetchAllDocuments(),
    auth.listUsers(),
    photoStorage.listKeys(''),
  ]);
  return {
    documents: documents.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
    accounts: users.map((account) => account.toJSON()),
    objectKeys,
  };
}

/** Fails if `task` changes a document, an Auth account or the photo storage. */
export async function assertNothingIsStored(task) {
  const initialState = await fetchStoredState();
  await task();
  assert.deepEqual(await fetchStoredState(), initialState);
}
