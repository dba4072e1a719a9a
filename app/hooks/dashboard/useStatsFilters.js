import { useState } from 'react';

import { resolveAreaScope } from '../../utils/dashboard/area-scope.js';
import { resolvePeriod } from '../../utils/dashboard/periods.js';
import { useAreas } from '../useAreas.js';
import { useCurrentUser } from '../useCurrentUser.js';
import { useTodayKey } from '../useTodayKey.js';

const DEFAULT_SELECTION = { areaId: null, level: null, periodType: 'day', monthKey: null };

/**
 * Holds a screen's area, level and period filters. `selection` is what one screen passes to the
 * next; `scope` and `period` are what it resolves to. `scope` is null until `areasQuery` has data.
 */
export function useStatsFilters(initialSelection) {
  const [selection, setSelection] = useState({ ...DEFAULT_SELECTION, ...initialSelection });
  const { areaIds } = useCurrentUser();
  const { areas, query: areasQuery } = useAreas();
  const todayKey = useTodayKey();

  return {
    areasQuery,
    knownAreas: areas,
    selection,
    updateSelection: (changes) => setSelection((current) => ({ ...current, ...changes })),
    level: selection.level,
    period: resolvePeriod(selection, todayKey),
    scope: areasQuery.data ? resolveAreaScope(areas, areaIds, selection.areaId) : null,
  };
}
