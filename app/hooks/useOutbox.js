import { useSelector } from 'react-redux';

import { selectOutbox, selectOutboxCounts } from '../store/outbox-slice.js';
import { useUserOutbox } from './useUserOutbox.js';

/**
 * Returns the signed-in user's drafts and queued reports, their counts, and the operations on them.
 * When nobody is signed in, it is empty and has no operations.
 */
export function useOutbox() {
  const state = useSelector(selectOutbox);
  const counts = useSelector(selectOutboxCounts);
  const { createDraft, updateDraft, submitDraft, deleteDraft, sendNow } = useUserOutbox() ?? {};
  return { ...state, counts, createDraft, updateDraft, submitDraft, deleteDraft, sendNow };
}
