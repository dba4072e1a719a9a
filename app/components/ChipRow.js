import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';

/** Chips on as many lines as they need or, when `isScrollable`, on one line from edge to edge. */
export default function ChipRow({ isScrollable = false, children }) {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
