import { getLateReason, MAX_ACCURACY_M, MAX_SCHOOL_DISTANCE_M } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { BADGE_ICONS } from '../../../components/BadgePills.js';
import Notice from '../../../components/Notice.js';
import Section from '../../../components/Section.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** Each of a report's badges as a sentence with the value that caused it. */
export default function BadgeExplanations({ report }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();

  function explainLateness() {
    const reason = getLateReason(report);
    const deviceTimeMs = reason === 'clock_skew' ? report.deviceSentAtMs : report.capturedAtMs;
    const duration = formatDuration(Math.abs(report.receivedAtMs - deviceTimeMs));
    return t(`review.warning.${reason}`, { duration });
  }

  function explainDistance(badge, distanceM, limitM) {
    const values = { distance: formatDistance(distanceM), limit: formatDistance(limitM) };
    return t(`review.warning.${badge}`, values);
  }

  function explainBadge(badge) {
    if (badge === 'late_clock') return explainLateness();
    if (badge === 'weak_gps') return explainDistance(badge, report.accuracyM, MAX_ACCURACY_M);
    if (badge === 'away_from_school') {
      return explainDistance(badge, report.distanceFromSchoolM, MAX_SCHOOL_DISTANCE_M);
    }
    return t(`review.warning.${badge}`);
  }

  return (
    <Section title={t('review.warning.title')}>
      {report.badges.map((badge) => (
        <Notice key={badge} icon={BADGE_ICONS[badge]} message={explainBadge(badge)} />
      ))}
    </Section>
  );
}
