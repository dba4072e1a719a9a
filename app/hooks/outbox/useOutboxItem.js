import { useSelector } from 'react-redux';

import { selectOutboxItem } from '../../store/outbox-slice.js';

/** Returns an outbox item from draft to sent, or null when there is none. */
export function useOutboxItem(itemId) {
  return useSelector((state) => selectOutboxItem(state, itemId));
}
