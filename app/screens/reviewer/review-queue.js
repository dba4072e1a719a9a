import { BADGES } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BADGE_ICONS } from '../../components/BadgePills.js';
import Button from '../../components/Button.js';
import Chip from '../../components/Chip.js';
import ChipRow from '../../components/ChipRow.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FilterChip from '../../components/FilterChip.js';
import QueryList from '../../components/QueryList.js';
import ReportRow from '../../components/ReportRow.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import TabScreen from '../../components/TabScreen.js';
import { useReportSelection } from '../../hooks/review/useReportSelection.js';
import { useReviewQueue } from '../../hooks/review/useReviewQueue.js';
import SelectablePhoto from './components/SelectablePhoto.js';

/** The Review tab: the unreviewed reports as a list, or as a photo grid for bulk acceptance. */
export default function ReviewQueue({ navigation }) {
  const { t } = useTranslation();
  const [badge, setBadge] = useState(null);
  const [isGrid, setIsGrid] = useState(false);
  const { filter, query, reportCount } = useReviewQueue(badge);
  const selection = useReportSelection(query.data ?? [], query.refetch);
  const { acceptance, selectedCount } = selection;

  const layoutOptions = [
    { value: false, label: t('review.queue.list') },
    { value: true, label: t('review.queue.grid') },
  ];
  const badgeOptions = [
    { value: null, label: t('review.queue.all'), icon: 'image-multiple-outline' },
    { value: 'any', label: t('review.queue.anyWarning'), icon: 'alert-outline' },
    ...BADGES.map((name) => ({
      value: name,
      label: t(`reports.badge.${name}`),
      icon: BADGE_ICONS[name],
    })),
  ];
  const selectionChip =
    selectedCount > 0
      ? { icon: 'close', label: t('review.grid.clear'), onPress: selection.clearSelection }
      : {
          icon: 'check-all',
          label: t('review.grid.selectAll'),
          onPress: selection.selectWithoutBadges,
        };

  const header = (
    <>
      <SegmentedControl
        aria-label={t('review.queue.layout')}
        options={layoutOptions}
        value={isGrid}
        onChange={setIsGrid}
      />
      <ChipRow isScrollable>
        <FilterChip
          icon="filter-variant"
          title={t('review.queue.filter')}
          options={badgeOptions}
          value={badge}
          onChange={setBadge}
        />
        {isGrid && query.data?.length > 0 && <Chip {...selectionChip} />}
      </ChipRow>
    </>
  );

  const footer = isGrid && selectedCount > 0 && (
    <>
      <ErrorNotice error={acceptance.error} />
      <Button
        icon="check-all"
        label={t('review.grid.accept', { count: selectedCount })}
        isLoading={acceptance.isRunning}
        onPress={acceptance.runAction}
      />
    </>
  );

  const emptyState = badge ? (
    <EmptyState
      drawing="search"
      title={t('review.queue.noneMatch')}
      actionLabel={t('review.queue.showAll')}
      onAction={() => setBadge(null)}
    />
  ) : (
    <EmptyState
      drawing="sent"
      title={t('review.queue.emptyTitle')}
      message={t('review.queue.emptyMessage')}
      actionLabel={t('review.queue.checkAgain')}
      isActionLoading={query.isRefreshing}
      onAction={query.refetch}
    />
  );

  function renderRow({ item: report }) {
    const params = { kind: report.kind, reportId: report.id, report, queueFilter: filter };
    return (
      <ReportRow
        showsSchool
        report={report}
        onPress={() => navigation.navigate('ReportDetail', params)}
      />
    );
  }

  function renderPhoto({ item: report }) {
    return (
      <SelectablePhoto
        report={report}
        isSelected={selection.isSelected(report)}
        onToggle={() => selection.toggleReport(report)}
      />
    );
  }

  const layoutProps = isGrid
    ? { renderItem: renderPhoto, numColumns: 2, columnWrapperStyle: styles.gridRow }
    : { renderItem: renderRow };

  return (
    <TabScreen
      title={t('tabs.Review')}
      subtitle={
        reportCount ? t('review.queue.count', { count: reportCount }) : t('review.queue.subtitle')
      }
      footer={footer}
      isScrollable={false}
    >
      {/* FlatList cannot change its number of columns, so each layout has its own key. */}
      <QueryList
        key={String(isGrid)}
        query={query}
        header={header}
        empty={emptyState}
        {...layoutProps}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  gridRow: { justifyContent: 'space-between' },
});
