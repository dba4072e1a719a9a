import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import OutboxRow from '../../../components/OutboxRow.js';
import QueryView from '../../../components/QueryView.js';
import ReportRow from '../../../components/ReportRow.js';
import Section from '../../../components/Section.js';

const MAX_OUTBOX_ROW_COUNT = 3;
const MAX_REPORT_ROW_COUNT = 5;

/** The teacher's latest reports, with the `outboxItems` that are still on the phone on top. */
export default function MyReports({ query, outboxItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The listener can deliver a report before its receipt reaches the outbox.
  const unsentItems = outboxItems
    .filter((item) => !query.data?.some((report) => report.id === item.reportId))
    .sort((left, right) => right.capture.capturedAtMs - left.capture.capturedAtMs);
  const hiddenItemCount = unsentItems.length - MAX_OUTBOX_ROW_COUNT;

  function renderReports(reports) {
    if (reports.length === 0 && unsentItems.length === 0) {
      return (
        <EmptyState
          isCompact
          drawing="classroom"
          title={t('capture.archive.emptyTitle')}
          message={t('capture.archive.emptyMessage.ownReports')}
        />
      );
    }
    return reports
      .slice(0, MAX_REPORT_ROW_COUNT)
      .map((report) => <ReportRow key={report.id} report={report} />);
  }

  return (
    <Section
      title={t('capture.home.myReports')}
      actionLabel={t('common.seeAll')}
      onAction={() => navigation.navigate('Archive')}
    >
      {unsentItems.slice(0, MAX_OUTBOX_ROW_COUNT).map((item) => (
        <OutboxRow key={item.id} item={item} />
      ))}
      {hiddenItemCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('capture.home.moreInOutbox', { count: hiddenItemCount })}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
      <QueryView isCompact query={query}>
        {renderReports}
      </QueryView>
    </Section>
  );
}
