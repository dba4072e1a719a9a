import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import Pill from './Pill.js';

/** Pills on as many lines as they need. Each of `pills` holds the props of a Pill. */
export default function PillRow({ pills }) {
  if (pills.length === 0) return null;

  return (
    <View style={styles.row}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.xs, maxWidth: '100%' },
});
