// These values have their own keys because redux-persist discards its state after one failed
// read, and an offline teacher without a stored school could not report at all.

const MAX_SEEN_FLAG_COUNT = 100;

function getKey(uid, name) {
  return `teacher:v1:${uid}:${name}`;
}

async function readValue(storage, key) {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Resolves to the teacher's stored school, or to null when none or another school is stored. */
export async function readOwnSchool(storage, { uid, schoolId }) {
  const school = await readValue(storage, getKey(uid, 'school'));
  return school?.id === schoolId ? school : null;
}

/** Stores the teacher's school, or null for one that no longer exists. */
export function writeOwnSchool(storage, uid, school) {
  return storage.setItem(getKey(uid, 'school'), JSON.stringify(school));
}

/** Identifies one decision to flag, so that a report that is flagged again counts as new. */
export function getFlagId(report) {
  return `${report.id}:${report.reviewedAtMs}`;
}

/** Resolves to the ids of the flags that the teacher has opened on this phone. */
export async function readSeenFlagIds(storage, uid) {
  return (await readValue(storage, getKey(uid, 'seenFlags'))) ?? [];
}

/** Records that the teacher has opened a flagged report. */
export async function addSeenFlag(storage, uid, report) {
  const flagIds = new Set([...(await readSeenFlagIds(storage, uid)), getFlagId(report)]);
  const latestFlagIds = [...flagIds].slice(-MAX_SEEN_FLAG_COUNT);
  await storage.setItem(getKey(uid, 'seenFlags'), JSON.stringify(latestFlagIds));
}
