import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import MenuGroup from '../../components/MenuGroup.js';
import Notice from '../../components/Notice.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Skeleton from '../../components/Skeleton.js';
import { LANGUAGE_OPTIONS } from '../../constants/languages.js';
import { useLiveStats } from '../../hooks/dashboard/useLiveStats.js';
import { useShareMonthlyReport } from '../../hooks/dashboard/useShareMonthlyReport.js';
import { useStatsFilters } from '../../hooks/dashboard/useStatsFilters.js';
import { useStatsText } from '../../hooks/dashboard/useStatsText.js';
import { canListSchools } from '../../utils/monthly-report/report-data.js';
import StatsFilters from './components/StatsFilters.js';
import StatsSummary from './components/StatsSummary.js';

/** Previews an area's month and shares it as a PDF or a CSV. */
export default function MonthlyReport({ route }) {
  const { t, i18n } = useTranslation();
  const { formatScopeName } = useStatsText();
  const [language, setLanguage] = useState(i18n.language);
  const filters = useStatsFilters({ ...route.params.selection, periodType: 'month' });
  const { period, scope } = filters;
  const statsQuery = useLiveStats(filters);
  const title = t('dashboard.report.title');
  const { shareReport, runningFormat, error } = useShareMonthlyReport(filters, { language, title });
  const hasTooManySchools = Boolean(scope) && !canListSchools(scope);
  const canShare = Boolean(scope && statsQuery.data);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('dashboard.report.shareCsv')}
          isLoading={runningFormat === 'csv'}
          disabled={!canShare || hasTooManySchools || runningFormat === 'pdf'}
          onPress={() => shareReport('csv')}
        />
        <Button
          label={t('dashboard.report.sharePdf')}
          isLoading={runningFormat === 'pdf'}
          disabled={!canShare || runningFormat === 'csv'}
          onPress={() => shareReport('pdf')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} subtitle={scope && formatScopeName(scope)} footer={footer}>
      <StatsFilters filters={filters} periodChoice="month" />
      {hasTooManySchools && <Notice message={t('dashboard.report.tooManySchools')} />}
      <QueryView query={statsQuery} skeleton={<Skeleton variant="tiles" />}>
        {(stats) => <StatsSummary stats={stats} filters={filters} />}
      </QueryView>
      {!period.isEarlier && <Notice tone="info" message={t('dashboard.report.unfinishedMonth')} />}
      <SegmentedControl
        label={t('dashboard.report.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <MenuGroup
        rows={[
          {
            icon: 'file-chart-outline',
            title: t('dashboard.report.pdf'),
            subtitle: t('dashboard.report.pdfContents'),
          },
          {
            icon: 'file-table-outline',
            title: t('dashboard.report.csv'),
            subtitle: t('dashboard.report.csvContents'),
          },
        ]}
      />
    </Screen>
  );
}
