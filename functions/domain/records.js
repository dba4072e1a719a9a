/** The version written into every Firestore document and every value stored on the phone. */
export const FORMAT_VERSION = 1;

function isTimestamp(value) {
  return typeof value?.toMillis === 'function';
}

function convertTimestamps(value) {
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  // No format has other classes, but a client can store a reference, whose graph is circular.
  if (Object.getPrototypeOf(value) !== Object.prototype) return null;
  return Object.fromEntries(
    Object.entries(value).map(([name, fieldValue]) => [
      name.endsWith('At') ? `${name}Ms` : name,
      convertTimestamps(fieldValue),
    ]),
  );
}

/**
 * Converts a document snapshot of either Firestore SDK to plain data with its `id`, or to null
 * when the document does not exist. Each Timestamp field `xAt` becomes epoch milliseconds, `xAtMs`.
 */
export function toRecord(snapshot) {
  const data = snapshot.data();
  return data ? { ...convertTimestamps(data), id: snapshot.id } : null;
}
