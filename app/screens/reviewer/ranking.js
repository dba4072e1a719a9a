import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState.js';
import QueryList from '../../components/QueryList.js';
import Screen from '../../components/Screen.js';
import { useRanking } from '../../hooks/dashboard/useRanking.js';
import { useStatsFilters } from '../../hooks/dashboard/useStatsFilters.js';
import { useStatsText } from '../../hooks/dashboard/useStatsText.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { getRankedType } from '../../utils/dashboard/area-scope.js';
import { sumRows } from '../../utils/dashboard/ranking.js';
import RankingRow from './components/RankingRow.js';
import RegisteredTodayNote from './components/RegisteredTodayNote.js';
import StatsFilters from './components/StatsFilters.js';

/** An area's sub-areas, or an upazila's schools, by their share of active classrooms. */
export default function Ranking({ navigation, route }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { formatAreaName, formatPeriod, formatScopeName } = useStatsText();
  const filters = useStatsFilters(route.params.selection);
  const { period, scope, selection } = filters;
  const query = useRanking(filters);
  const rankedType = scope ? getRankedType(scope) : 'area';
  const total = query.data?.length > 0 && sumRows(query.data);

  function openRow({ id }) {
    if (rankedType === 'school') navigation.navigate('SchoolDetail', { schoolId: id });
    else navigation.push('Ranking', { selection: { ...selection, areaId: id } });
  }

  function renderRow({ item: row }) {
    const name = rankedType === 'area' ? formatAreaName(row) : getName(row);
    return <RankingRow name={name} row={row} onPress={() => openRow(row)} />;
  }

  const header = (
    <>
      <StatsFilters filters={filters} showsArea={false} />
      {total && <RankingRow name={t('dashboard.column.total')} row={total} />}
      {total && <RegisteredTodayNote period={period} mmcCount={total.mmcCount} />}
    </>
  );

  return (
    <Screen
      title={t(`dashboard.ranking.title.${rankedType}`)}
      subtitle={scope && `${formatScopeName(scope)} · ${formatPeriod(period)}`}
      isScrollable={false}
    >
      <QueryList
        query={query}
        header={header}
        renderItem={renderRow}
        empty={
          <EmptyState
            drawing="school"
            title={t('dashboard.ranking.empty')}
            message={t('dashboard.ranking.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
