import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectOutbox } from '../../store/outbox-slice.js';
import { indexLatestVisits } from '../../utils/visit-schedule.js';

// Sent items are included, because the school cache learns of them only at its next refresh.
function selectSubmittedVisits(state) {
  const { items, sentItems } = selectOutbox(state);
  return [...items, ...sentItems].filter(
    ({ kind, status }) => kind === 'visit' && status !== 'draft',
  );
}

/** Returns the latest visit submitted on this phone for each school id. */
export function useLocalVisits() {
  const visits = useSelector(selectSubmittedVisits, shallowEqual);
  return useMemo(() => indexLatestVisits(visits), [visits]);
}
