// Offline, Firestore answers from its memory cache with an empty result and no error. Every read
// here reports only what the server confirmed, so "offline" is never mistaken for "nothing".
import { CodedError, toRecord } from '@pathchitra/functions/domain';
import {
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  where,
} from 'firebase/firestore';

import { runRequest, toCodedError } from './requests.js';

/** How long a listener may go without the server's confirmation before it counts as offline. */
const CONFIRMATION_TIMEOUT_MS = 4000;

/** Returns the records that match a query. */
export async function fetchRecords(query) {
  const snapshot = await runRequest(getDocsFromServer(query));
  return snapshot.docs.map(toRecord);
}

/** Returns the record of a document, or null when it does not exist. */
export async function fetchRecord(reference) {
  return toRecord(await runRequest(getDocFromServer(reference)));
}

/** Returns the number of documents that match a query. */
export async function fetchCount(query) {
  const snapshot = await runRequest(getCountFromServer(query));
  return snapshot.data().count;
}

function subscribeToSnapshots(source, onServerSnapshot, onError) {
  let timer = null;

  function clearTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function reportOffline() {
    onError(new CodedError('network_unavailable', 'The listener has no server connection.'));
  }

  const unsubscribe = onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        timer ??= setTimeout(reportOffline, CONFIRMATION_TIMEOUT_MS);
        return;
      }
      clearTimer();
      onServerSnapshot(snapshot);
    },
    (error) => {
      clearTimer();
      onError(toCodedError(error));
    },
  );

  return () => {
    clearTimer();
    unsubscribe();
  };
}

/**
 * Calls `onData` with a query's records after every change, and returns the function that ends
 * the subscription. It continues after a `network_unavailable` error; any other error ends it.
 */
export function subscribeToRecords(query, onData, onError) {
  return subscribeToSnapshots(query, (snapshot) => onData(snapshot.docs.map(toRecord)), onError);
}

/** Like `subscribeToRecords`, for one document. Its record is null while it does not exist. */
export function subscribeToRecord(reference, onData, onError) {
  return subscribeToSnapshots(reference, (snapshot) => onData(toRecord(snapshot)), onError);
}

/**
 * Returns the constraints that select documents of the user's areas, or of one `area` within
 * them. The rules admit a query only if it names the user's own areas in `areaPath`, so a smaller
 * area is selected by `districtId` or `upazilaId`.
 */
export function buildAreaConstraints({ ownAreaIds, area }) {
  if (area && ownAreaIds.includes(area.id)) return [where('areaPath', 'array-contains', area.id)];

  const ownAreasConstraint = where('areaPath', 'array-contains-any', ownAreaIds);
  return area ? [ownAreasConstraint, where(`${area.type}Id`, '==', area.id)] : [ownAreasConstraint];
}
