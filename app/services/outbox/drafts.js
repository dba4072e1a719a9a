import { CodedError, findLimitViolation } from '@pathchitra/functions/domain';

import { ignoreError } from '../../utils/ignore-error.js';
import { createMutex } from '../../utils/mutex.js';
import { runStorageOperation } from '../storage-operation.js';

/** Returns the operations on one user's drafts. They run one at a time, in call order. */
export function createDrafts({ uid, store, sentHistory, files, createId }) {
  const runExclusively = createMutex();
  const getPhotoPath = (id) => `outbox/${uid}/${id}.jpg`;

  function findItem(id) {
    const { items, sentItems } = store.getState();
    return [...items, ...sentItems].find((item) => item.id === id);
  }

  async function createDraft({ kind, photoUri, school, capture }) {
    const id = createId();
    const draft = {
      id,
      reportId: id,
      kind,
      status: 'draft',
      sequence: null,
      school: pickSchoolFields(school),
      capture,
      fields: {},
      photoPath: getPhotoPath(id),
      attempts: 0,
      lastError: null,
      nextTryAtMs: null,
    };
    try {
      await runStorageOperation(() => files.copyFromUri(photoUri, draft.photoPath));
      await store.writeRecord(draft);
    } catch (error) {
      await files.removePath(draft.photoPath).catch(ignoreError);
      throw error;
    }
    // The source is removed last, so that the user can free space and save the same photo again.
    await files.removeUri(photoUri).catch(ignoreError);
    return store.publishItem(draft);
  }

  async function updateDraft(id, fields) {
    const draft = findItem(id);
    if (draft?.status !== 'draft') return;
    // Published before the write: with a full disk, the form's next step still needs these values.
    await store.writeRecord(store.publishItem(draft, { fields: { ...draft.fields, ...fields } }));
  }

  /** Returns the limit that a class report would violate, given the queued and sent ones, or null. */
  async function getLimitViolation(capturedAtMs) {
    const queuedEntries = store
      .listQueuedItems()
      .filter((item) => item.kind === 'class')
      .map((item) => [item.reportId, item.capture.capturedAtMs]);
    const captureTimes = new Map([...(await sentHistory.listEntries()), ...queuedEntries]);
    return findLimitViolation(capturedAtMs, [...captureTimes.values()]);
  }

  async function submitDraft(id, fields) {
    const draft = findItem(id);
    if (!draft) throw new CodedError('not_found', `No outbox item has id ${id}.`);
    if (draft.status !== 'draft') return draft;

    const { capturedAtMs } = draft.capture;
    const code = draft.kind === 'class' && (await getLimitViolation(capturedAtMs));
    if (code) throw new CodedError(code, `capturedAtMs ${capturedAtMs} violates a limit.`);

    const queuedItem = {
      ...draft,
      // The server may hold a rejected report's document, which the rules do not allow to change.
      reportId: draft.lastError ? createId() : draft.reportId,
      status: 'queued',
      sequence: (store.listQueuedItems().at(-1)?.sequence ?? 0) + 1,
      fields: { ...draft.fields, ...fields },
      lastError: null,
    };
    await store.writeRecord(queuedItem);
    return store.publishItem(queuedItem);
  }

  async function deleteDraft(id) {
    const item = findItem(id);
    if (item && item.status !== 'draft') {
      throw new CodedError('forbidden', `Item ${id} has status ${item.status}; expected draft.`);
    }
    await store.removeRecord(id);
    store.publishRemoval(id);
    await files.removePath(getPhotoPath(id)).catch(ignoreError);
  }

  function serializeOperation(operation) {
    return (...parameters) =>
      runExclusively(async () => {
        await store.loadItems();
        return operation(...parameters);
      });
  }

  return {
    createDraft: serializeOperation(createDraft),
    updateDraft: serializeOperation(updateDraft),
    submitDraft: serializeOperation(submitDraft),
    deleteDraft: serializeOperation(deleteDraft),
    getLimitViolation: serializeOperation(getLimitViolation),
  };
}

function pickSchoolFields({ id, name, nameBn, eiin, level, mmcCount, lat, lng }) {
  return { id, name, nameBn, eiin, level, mmcCount, lat, lng };
}
