import { MAX_REVIEW_BATCH_SIZE } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewReportsMutation } from '../../store/review-api.js';
import { showToast } from '../../utils/toast.js';
import { useOnlineAction } from '../useOnlineAction.js';

/** Holds which of `reports` are selected, and the action that accepts them together. */
export function useReportSelection(reports, onAccepted) {
  const { t } = useTranslation();
  const [reviewReports] = useReviewReportsMutation();
  const [selectedIds, setSelectedIds] = useState([]);
  const isSelected = ({ id }) => selectedIds.includes(id);
  const selectedReports = reports.filter(isSelected);

  function selectReports(nextReports) {
    if (nextReports.length > MAX_REVIEW_BATCH_SIZE) {
      showToast(t('review.grid.limit', { maxCount: MAX_REVIEW_BATCH_SIZE }), 'info');
    }
    setSelectedIds(nextReports.slice(0, MAX_REVIEW_BATCH_SIZE).map(({ id }) => id));
  }

  function toggleReport(report) {
    const otherReports = selectedReports.filter(({ id }) => id !== report.id);
    selectReports(isSelected(report) ? otherReports : [...otherReports, report]);
  }

  const acceptance = useOnlineAction(async () => {
    const { results } = await reviewReports({
      reports: selectedReports,
      status: 'accepted',
    }).unwrap();
    const conflictCount = results.filter(({ outcome }) => outcome === 'conflict').length;
    const summary = t('review.grid.accepted', { count: results.length - conflictCount });
    if (conflictCount === 0) showToast(summary);
    else showToast(`${summary} ${t('review.grid.conflicts', { conflictCount })}`, 'warning');

    await onAccepted();
    setSelectedIds([]);
  });

  return {
    acceptance,
    isSelected,
    selectedCount: selectedReports.length,
    toggleReport,
    clearSelection: () => setSelectedIds([]),
    selectWithoutBadges: () => selectReports(reports.filter(({ badges }) => badges.length === 0)),
  };
}
