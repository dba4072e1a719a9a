import { calculateDistanceMeters, getReportBadges } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AccuracyPill from '../../../components/AccuracyPill.js';
import BadgePills from '../../../components/BadgePills.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

// AccuracyPill shows the other location badges, and only the server can tell a late report.
const POSITION_BADGES = ['mock_location', 'away_from_school'];

/** The time and position that a photo will carry, with the warnings that its reviewer will see. */
export default function CaptureFacts({ capture, school, isLocating }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatDateTime } = useFormatter();
  const hasPosition = capture.lat !== null;
  const distanceFromSchoolM =
    hasPosition && school.lat !== null ? calculateDistanceMeters(capture, school) : null;
  const badges = getReportBadges({
    ...capture,
    receivedAtMs: capture.capturedAtMs,
    distanceFromSchoolM,
  }).filter((badge) => POSITION_BADGES.includes(badge));

  const rows = [{ label: t('capture.preview.time'), value: formatDateTime(capture.capturedAtMs) }];
  if (hasPosition)
    rows.push({ label: t('capture.preview.coordinates'), value: formatCoordinates(capture) });

  return (
    <Card>
      <DetailRows rows={rows} />
      <View style={styles.pills}>
        <AccuracyPill accuracyM={capture.accuracyM} isLocating={isLocating} />
        <BadgePills report={{ badges, distanceFromSchoolM }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { gap: SPACING.xs },
});
