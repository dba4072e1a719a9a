import { StyleSheet, View } from 'react-native';

import Pill from '../../../components/Pill.js';
import { SPACING } from '../../../constants/theme.js';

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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
