import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_GAP } from '../constants/theme.js';

/** Buttons or fields side by side. They stack when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: ITEM_GAP },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
