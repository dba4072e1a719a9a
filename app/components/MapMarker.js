import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme.js';
import { useFormatter } from '../hooks/useFormatter.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A marker of `kind` 'school' or 'report', or a cluster when `pinCount` is above 1. */
export default function MapMarker({ kind, pinCount = 1 }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const isDot = kind === 'report' && pinCount === 1;
  const colorStyle = {
    backgroundColor: isDot ? colors.chartHighlight : colors.brand,
    borderColor: colors.logoBackground,
  };

  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.disc, isDot && styles.dot, colorStyle]}>
        {kind === 'school' && <Icon name="school-outline" size={18} color="onBrand" />}
        {pinCount > 1 && (
          <AppText variant="label" weight="bold" color="onBrand" maxFontSizeMultiplier={1}>
            {formatNumber(pinCount)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
  dot: { width: 20, height: 20 },
});
