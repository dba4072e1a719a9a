import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import QueryList from '../../components/QueryList.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useFollowUpCount, useFollowUps } from '../../hooks/dashboard/useFollowUps.js';
import { useStatsFilters } from '../../hooks/dashboard/useStatsFilters.js';
import { useStatsText } from '../../hooks/dashboard/useStatsText.js';
import { useAreas } from '../../hooks/useAreas.js';
import { FOLLOW_UP_LISTS } from '../../utils/dashboard/follow-up.js';
import FollowUpNotice from './components/FollowUpNotice.js';
import FollowUpRow from './components/FollowUpRow.js';
import StatsFilters from './components/StatsFilters.js';

/** Open schools that have stopped reporting, never reported, or had broken equipment. */
export default function FollowUp({ navigation, route }) {
  const { t } = useTranslation();
  const { describeArea } = useAreas();
  const { formatScopeName } = useStatsText();
  const [listName, setListName] = useState(FOLLOW_UP_LISTS[0]);
  const filters = useStatsFilters(route.params.selection);
  const listQuery = useFollowUps(filters, listName);
  const countQuery = useFollowUpCount(filters, listName);
  const refetch = () => Promise.all([listQuery.refetch(), countQuery.refetch()]);

  const header = (
    <>
      <SegmentedControl
        aria-label={t('dashboard.filter.list')}
        options={FOLLOW_UP_LISTS.map((value) => ({
          value,
          label: t(`dashboard.followUp.list.${value}`),
        }))}
        value={listName}
        onChange={setListName}
      />
      <StatsFilters filters={filters} periodChoice="none" />
      {countQuery.data > 0 && <FollowUpNotice listName={listName} count={countQuery.data} />}
    </>
  );

  return (
    <Screen
      title={t('dashboard.followUp.title')}
      subtitle={filters.scope && formatScopeName(filters.scope)}
      headerRight={
        <IconButton
          icon="magnify"
          color="onBrand"
          fill="brandOverlay"
          label={t('dashboard.search.shortcut')}
          onPress={() => navigation.navigate('FindSchool')}
        />
      }
      isScrollable={false}
    >
      <QueryList
        query={{ ...listQuery, refetch }}
        header={header}
        renderItem={({ item }) => (
          <FollowUpRow school={item} areaName={describeArea(item.upazilaId)} />
        )}
        empty={
          <EmptyState
            drawing="sent"
            title={t('dashboard.followUp.empty')}
            message={t(`dashboard.followUp.count.${listName}`, { count: 0 })}
          />
        }
      />
    </Screen>
  );
}
