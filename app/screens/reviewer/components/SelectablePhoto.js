import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import BadgePills from '../../../components/BadgePills.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import ReportPhoto from '../../../components/ReportPhoto.js';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useReportTitle } from '../../../hooks/reports/useReportTitle.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTheme } from '../../../hooks/useTheme.js';

/** One report of the two-column photo grid, as a checkbox. */
export default function SelectablePhoto({ report, isSelected, onToggle }) {
  const { colors } = useTheme();
  const { formatRelativeDateTime, getName } = useFormatter();
  const getReportTitle = useReportTitle();
  const selectedStyle = { backgroundColor: colors.tintedPanel, borderColor: colors.brandIcon };
  const checkStyle = {
    backgroundColor: isSelected ? colors.brand : colors.card,
    borderColor: isSelected ? colors.onBrand : colors.inputBorder,
  };

  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.card, isSelected && selectedStyle]}
    >
      <ReportPhoto photoKey={report.photoKey} style={styles.photo} />
      <View style={[styles.check, checkStyle]}>
        {isSelected && <Icon name="check-bold" size={18} color="onBrand" />}
      </View>
      <View>
        <AppText variant="label">{getName(report.schoolSnapshot)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${getReportTitle(report)}\n${formatRelativeDateTime(report.capturedAtMs)}`}
        </AppText>
      </View>
      <BadgePills report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '48.5%', gap: SPACING.xs, padding: SPACING.sm },
  photo: { width: '100%', height: 'auto', aspectRatio: 4 / 3 },
  check: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
});
