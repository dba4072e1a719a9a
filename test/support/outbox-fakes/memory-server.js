import { CodedError, findLimitViolation, getPhotoKey } from '@pathchitra/functions/domain';

import { readLocalPhoto } from '../../../app/services/outbox/media-store.js';

/**
 * Returns a model of the server's three steps, for tests that control time and faults.
 * test/functions/outbox.test.js runs the same outbox against the real ones.
 */
export function createMemoryServer() {
  const photos = new Map();
  const documents = new Map();
  /** `{ reportId, uid, data }` in the order of receipt. */
  const receivedReports = [];

  function putPhoto(uid, key, bytes) {
    if (!key.startsWith(`${uid}/`))
      throw new CodedError('forbidden', `${uid} does not own ${key}.`);
    if (!photos.has(key)) photos.set(key, bytes);
    return { photoKey: key };
  }

  function removePhoto(uid, key) {
    const isLocked = receivedReports.some((report) => key.endsWith(`/${report.reportId}`));
    if (key.startsWith(`${uid}/`) && !isLocked) photos.delete(key);
  }

  function writeDocuments(uid, [{ path, data }]) {
    if ((data.teacherId ?? data.officerId) !== uid) {
      throw new CodedError('forbidden', `${uid} does not own ${path}.`);
    }
    documents.set(path.split('/')[1], { uid, data });
  }

  function submitReport(uid, { kind, reportId }) {
    const document = documents.get(reportId);
    if (document?.uid !== uid)
      throw new CodedError('forbidden', `${uid} does not own ${reportId}.`);
    if (receivedReports.some((report) => report.reportId === reportId)) return { reportId };
    if (!photos.has(getPhotoKey(uid, reportId))) {
      throw new CodedError('photo_missing', `${reportId} has no photo.`);
    }

    const captureTimes = receivedReports
      .filter((report) => report.uid === uid)
      .map((report) => report.data.capturedAt.getTime());
    const code =
      kind === 'class' && findLimitViolation(document.data.capturedAt.getTime(), captureTimes);
    if (code) throw new CodedError(code, `${reportId} violates a limit.`);
    receivedReports.push({ reportId, ...document });
    return { reportId };
  }

  return {
    photos,
    receivedReports,
    handlers: { putPhoto, removePhoto, writeDocuments, submitReport },
  };
}

/** Returns the outbox's `gateway` and `mediaStore` on `sendRequest(handlerName, ...parameters)`. */
export function createServerClients({
  files,
  getUid,
  sendRequest,
  refreshIdToken = async () => {},
}) {
  return {
    gateway: {
      getSignedInUid: async () => getUid(),
      refreshIdToken,
      writeDocuments: (documents) => sendRequest('writeDocuments', documents),
      submitReport: (request) => sendRequest('submitReport', request),
    },
    mediaStore: {
      put: async (key, path) => sendRequest('putPhoto', key, await readLocalPhoto(files, path)),
      remove: (key) => sendRequest('removePhoto', key),
    },
  };
}
