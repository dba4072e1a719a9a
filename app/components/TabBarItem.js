import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme.js';
import { useFormatter } from '../hooks/useFormatter.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** One tab: its icon, in a yellow disc when selected, above its name. */
export default function TabBarItem({ name, icon, badgeCount = 0, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const label = t(`tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.withCount', { label, waitingCount: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.disc, { backgroundColor: isSelected ? colors.brand : colors.card }]}>
        <Icon name={icon} color={isSelected ? 'onBrand' : 'textSecondary'} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <AppText variant="caption" weight="bold" color="page" maxFontSizeMultiplier={1}>
              {formatNumber(badgeCount)}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'text' : 'textSecondary'}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
  },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.sm,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
