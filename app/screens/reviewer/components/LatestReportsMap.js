import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorNotice from '../../../components/ErrorNotice.js';
import MapCard from '../../../components/MapCard.js';
import Notice from '../../../components/Notice.js';
import Section from '../../../components/Section.js';
import { useLatestReports } from '../../../hooks/reports/useLatestReports.js';
import { useOpenReport } from '../../../hooks/reports/useOpenReport.js';
import { useReportTitle } from '../../../hooks/reports/useReportTitle.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

const EXPANDED_REPORT_COUNT = 50;

/** A pin for each of `reports` that has a position. On request it loads more of `filter`. */
export default function LatestReportsMap({ filter, reports, hasMore }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const getReportTitle = useReportTitle();
  const openReport = useOpenReport();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedQuery = useLatestReports(isExpanded ? filter : null, EXPANDED_REPORT_COUNT);

  const pins = (expandedQuery.data ?? reports)
    .filter(({ lat }) => lat !== null)
    .map((report) => ({
      id: report.id,
      kind: 'report',
      lat: report.lat,
      lng: report.lng,
      label: `${getName(report.schoolSnapshot)}, ${getReportTitle(report)}`,
      onPress: () => openReport(report),
    }));
  if (pins.length === 0) return null;

  return (
    <Section
      title={t('dashboard.map.title')}
      actionLabel={
        hasMore &&
        !isExpanded &&
        t('dashboard.map.showMore', { reportCount: EXPANDED_REPORT_COUNT })
      }
      onAction={() => setIsExpanded(true)}
    >
      <ErrorNotice error={expandedQuery.error} />
      <MapCard
        pins={pins}
        height={260}
        label={t('dashboard.map.label', { count: pins.length })}
        fallback={
          <Notice tone="neutral" icon="map-outline" message={t('dashboard.map.unavailable')} />
        }
      />
    </Section>
  );
}
