import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconDisc from '../../../components/IconDisc.js';
import { ITEM_GAP, SPACING } from '../../../constants/theme.js';

const SHORTCUTS = [
  { routeName: 'Ranking', icon: 'podium', labelKey: 'dashboard.ranking.shortcut' },
  { routeName: 'MonthlyReport', icon: 'file-chart-outline', labelKey: 'dashboard.report.title' },
  { routeName: 'FindSchool', icon: 'magnify', labelKey: 'dashboard.search.shortcut' },
];

/** Opens the reviewer's other screens, which start from the dashboard's `selection`. */
export default function DashboardShortcuts({ selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Card
          key={routeName}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(routeName, { selection })}
          style={styles.shortcut}
        >
          <IconDisc icon={icon} />
          <AppText variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.6}>
            {t(labelKey)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: ITEM_GAP,
  },
});
