import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import { useReviewDecision } from '../../../hooks/review/useReviewDecision.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import FlagSheet from './FlagSheet.js';

/** A reviewer's Flag and Accept, with a notice when a colleague decides while the report is open. */
export default function ReviewActions({ report, queueFilter }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { runAction: runDecision, isRunning, error } = useReviewDecision(queueFilter);
  const [seenDecisionCount] = useState(report.reviewHistory.length);
  const [requestedStatus, setRequestedStatus] = useState(null);
  // The report as it was when the sheet opened, so that a decision made meanwhile is a conflict.
  const [reportToFlag, setReportToFlag] = useState(null);

  const ownDecisions = report.reviewHistory.filter(({ reviewerId }) => reviewerId === userId);
  const newDecision = report.reviewHistory.slice(seenDecisionCount).at(-1);
  const conflictMessage =
    newDecision && newDecision.reviewerId !== userId
      ? t(`review.conflict.${newDecision.status}`, { name: newDecision.reviewerName })
      : null;
  useAnnouncement(conflictMessage);

  function submitDecision(decision) {
    setReportToFlag(null);
    setRequestedStatus(decision.status);
    runDecision(decision);
  }

  function getButtonState(status) {
    const isLoading = isRunning && requestedStatus === status;
    return { isLoading, disabled: !isLoading && (isRunning || report.status === status) };
  }

  return (
    <>
      {conflictMessage && (
        <Notice role="alert" icon="account-check-outline" message={conflictMessage} />
      )}
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="danger"
          icon="flag-outline"
          label={t('review.flag.action')}
          onPress={() => setReportToFlag(report)}
          {...getButtonState('flagged')}
        />
        <Button
          icon="check"
          label={t('review.accept')}
          onPress={() => submitDecision({ report, status: 'accepted' })}
          {...getButtonState('accepted')}
        />
      </ButtonRow>
      {/* The key clears the typed reason once this reviewer's decision is stored. */}
      <FlagSheet
        key={ownDecisions.length}
        isVisible={reportToFlag !== null}
        isSubmitting={isRunning}
        onFlag={(reason) => submitDecision({ report: reportToFlag, status: 'flagged', reason })}
        onClose={() => setReportToFlag(null)}
      />
    </>
  );
}
