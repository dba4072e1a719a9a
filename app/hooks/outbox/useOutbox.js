import { useSelector } from 'react-redux';

import { selectOutbox, selectOutboxCounts } from '../../store/outbox-slice.js';
import { useUserOutbox } from './useUserOutbox.js';

/**
 * Returns the signed-in user's drafts and queued reports, their counts, and `sendNow`.
 * When nobody is signed in, it is empty and `sendNow` is undefined.
 */
export function useOutbox() {
  const state = useSelector(selectOutbox);
  const counts = useSelector(selectOutboxCounts);
  const userOutbox = useUserOutbox();
  return { ...state, counts, sendNow: userOutbox?.sendNow };
}
