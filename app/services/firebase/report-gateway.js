import { doc, setDoc, writeBatch } from 'firebase/firestore';

import { runRequest } from './requests.js';

// Merging leaves the server's fields in place, so a repeated write changes nothing.
const MERGE = { merge: true };

/** Returns the Firebase requests of the outbox. Each has a timeout and throws a CodedError. */
export function createReportGateway({ db, findAuthUser, callFunction }) {
  async function commitDocuments(documents) {
    if (documents.length === 1) return setDoc(doc(db, documents[0].path), documents[0].data, MERGE);

    const batch = writeBatch(db);
    documents.forEach(({ path, data }) => batch.set(doc(db, path), data, MERGE));
    return batch.commit();
  }

  return {
    getSignedInUid: async () => (await findAuthUser())?.uid ?? null,

    async refreshIdToken() {
      const authUser = await findAuthUser();
      if (authUser) await runRequest(authUser.getIdToken(true));
    },

    writeDocuments: (documents) => runRequest(commitDocuments(documents)),
    submitReport: (request) => callFunction('submitReport', request),
  };
}
