import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import Skeleton from '../../components/Skeleton.js';
import { useReport } from '../../hooks/reports/useReport.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import ReportEvidence from './components/ReportEvidence.js';
import ReviewActions from './components/ReviewActions.js';

/** One received report, live. A reviewer also gets Accept and Flag. */
export default function ReportDetail({ route }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const isReviewer = useCurrentUser().role === 'reviewer';
  const query = useReport(route.params);
  const { kind, queueFilter } = route.params;
  const report = query.data;

  const skeleton = (
    <>
      <Skeleton variant="block" height={260} />
      <Skeleton count={3} />
    </>
  );

  return (
    <Screen
      title={t(`reports.kind.${kind}`)}
      subtitle={report && getName(report.schoolSnapshot)}
      footer={isReviewer && report && <ReviewActions report={report} queueFilter={queueFilter} />}
    >
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          report ? (
            <ReportEvidence report={report} isReviewer={isReviewer} />
          ) : (
            <EmptyState drawing="queued" title={t('review.detail.notReceived')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
