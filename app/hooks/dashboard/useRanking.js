import { skipToken } from '@reduxjs/toolkit/query/react';

import { useListRankingStatsQuery } from '../../store/stats-api.js';
import { getRankedType } from '../../utils/dashboard/area-scope.js';
import { buildAreaRows, buildSchoolRows, rankRows } from '../../utils/dashboard/ranking.js';
import { useSavedQuery } from '../queries/useSavedQuery.js';

// The dashboard is live, so a cached ranking could contradict the screen that opened it.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

/** Returns the query of the ranked sub-areas, or schools, for the result of `useStatsFilters`. */
export function useRanking({ areasQuery, scope, period, level }) {
  const request = scope && {
    filter: scope.filter,
    period: { type: period.type, key: period.key },
    rankedType: getRankedType(scope),
  };
  const result = useListRankingStatsQuery(request ?? skipToken, QUERY_OPTIONS);
  const query = useSavedQuery(request && ['ranking', request], result);
  if (!scope) return areasQuery;
  if (!query.data) return query;

  const rows =
    request.rankedType === 'school'
      ? buildSchoolRows(query.data, level)
      : buildAreaRows(scope.subAreas, query.data, level);
  return { ...query, data: rankRows(rows) };
}
