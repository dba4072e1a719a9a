import { doc } from 'firebase/firestore';

import { subscribeToRecord } from '../firebase/queries.js';

// A fixed field order lets two profiles be compared as JSON.
function toProfile(record) {
  if (!record) return null;
  const { id, name, username, phone, role, schoolId, areaIds, active, claimsVersion } = record;
  return { id, name, username, phone, role, schoolId, areaIds, active, claimsVersion };
}

/** Returns the subscription to `users/{uid}`. A profile is null when the document does not exist. */
export function createProfileSource({ db }) {
  return {
    subscribeToProfile: (uid, onProfile, onError) =>
      subscribeToRecord(doc(db, 'users', uid), (record) => onProfile(toProfile(record)), onError),
  };
}
