import { StyleSheet } from 'react-native';

import { ITEM_GAP } from '../constants/theme.js';
import FadeIn from './FadeIn.js';

/** StatTiles in two columns. */
export default function TileGrid({ children }) {
  return <FadeIn style={styles.grid}>{children}</FadeIn>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: ITEM_GAP },
});
