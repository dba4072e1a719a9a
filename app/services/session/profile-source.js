import { doc } from 'firebase/firestore';

import { fetchRecord, subscribeToRecord } from '../firebase/queries.js';

// A fixed field order lets two profiles be compared as JSON.
function toProfile(record) {
  if (!record) return null;
  const { id, name, username, phone, role, schoolId, areaIds, active, claimsVersion } = record;
  return { id, name, username, phone, role, schoolId, areaIds, active, claimsVersion };
}

// The cached profile stays in use. Firestore reconnects by itself, and a listener that it ends is
// replaced when the app next comes to the foreground.
function ignoreListenerError() {}

/** Returns the reads of `users/{uid}`. A profile is null when the document does not exist. */
export function createProfileSource({ db }) {
  return {
    fetchProfile: async (uid) => toProfile(await fetchRecord(doc(db, 'users', uid))),
    subscribeToProfile: (uid, onProfile) =>
      subscribeToRecord(
        doc(db, 'users', uid),
        (record) => onProfile(toProfile(record)),
        ignoreListenerError,
      ),
  };
}
