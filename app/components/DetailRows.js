import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useIsTextLarge } from '../hooks/useIsTextLarge.js';
import AppText from './AppText.js';

/** Facts as `{ label, value }` rows. A long value, or large text, moves below its label. */
export default function DetailRows({ rows }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.list}>
      {rows.map(({ label, value }) => (
        <View key={label} accessible style={!isTextLarge && styles.row}>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
