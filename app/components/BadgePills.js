import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useFormatter } from '../hooks/useFormatter.js';
import Pill from './Pill.js';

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
    <View style={styles.pills}>
      {report.badges.map((badge) => (
        <Pill key={badge} tone="warning" icon={BADGE_ICONS[badge]} label={formatLabel(badge)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
});
