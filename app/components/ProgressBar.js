import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

/** A bar filled to `fraction`. Without a `label` it is hidden from screen readers. */
export default function ProgressBar({ fraction, label }) {
  const { colors } = useTheme();
  const percentage = Math.round(100 * Math.min(1, fraction));

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <LinearGradient
        colors={colors.brandGradient}
        style={[styles.bar, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.full },
});
