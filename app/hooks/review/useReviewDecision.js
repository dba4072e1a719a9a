import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFindNextReportMutation, useReviewReportsMutation } from '../../store/review-api.js';
import { showToast } from '../../utils/toast.js';
import { useOnlineAction } from '../useOnlineAction.js';
import { useServices } from '../useServices.js';

/**
 * Returns the online action that decides `{ report, status, reason }`. With a `queueFilter`, the
 * next report that matches it then replaces the screen.
 */
export function useReviewDecision(queueFilter) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [reviewReports] = useReviewReportsMutation();
  const [findNextReport] = useFindNextReportMutation();

  async function openNextReport(report) {
    const { data: nextReport } = await findNextReport({ filter: queueFilter, report });
    if (!navigation.isFocused()) return;
    if (!nextReport) return navigation.goBack();

    const { kind, id: reportId } = nextReport;
    navigation.replace('ReportDetail', { kind, reportId, report: nextReport, queueFilter });
  }

  return useOnlineAction(async ({ report, status, reason }) => {
    const { results } = await reviewReports({ reports: [report], status, reason }).unwrap();
    const [result] = results;
    if (result.outcome === 'conflict') {
      showToast(t(`review.conflict.${result.status}`, { name: result.reviewerName }), 'warning');
      return;
    }

    haptics.playSuccess();
    showToast(t(`review.result.${status}`));
    if (queueFilter) await openNextReport(report);
  });
}
