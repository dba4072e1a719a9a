import { useTranslation } from 'react-i18next';

import { useFormatter } from '../hooks/useFormatter.js';
import PillRow from './PillRow.js';

export const BADGE_ICONS = {
  late_clock: 'clock-alert-outline',
  weak_gps: 'crosshairs-question',
  no_location: 'map-marker-off-outline',
  mock_location: 'map-marker-alert-outline',
  away_from_school: 'map-marker-distance',
};

/** A report's warnings, each with its distance where it has one; nothing without warnings. */
export default function BadgePills({ report }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  if (report.badges.length === 0) return null;

  function formatLabel(badge) {
    const name = t(`reports.badge.${badge}`);
    if (badge === 'away_from_school')
      return `${name} · ${formatDistance(report.distanceFromSchoolM)}`;
    if (badge === 'weak_gps') return `${name} · ± ${formatDistance(report.accuracyM)}`;
    return name;
  }

  return (
    <PillRow
      pills={report.badges.map((badge) => ({
        tone: 'warning',
        icon: BADGE_ICONS[badge],
        label: formatLabel(badge),
      }))}
    />
  );
}
