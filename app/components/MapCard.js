import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';
import ClusteredMap from './ClusteredMap.js';

/**
 * A map of `pins`: `{ id, lat, lng, kind, label, accuracyM, onPress }`. `label` is its text
 * alternative, and the `fallback` element shows in a build without a map.
 */
export default function MapCard({ pins, label, fallback = null, height = 220 }) {
  const { MapView } = useServices();
  const { colors } = useTheme();
  if (!MapView || pins.length === 0) return fallback;

  return (
    <View style={[styles.card, { height, backgroundColor: colors.muted }]}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />
      <ClusteredMap pins={pins} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.md, overflow: 'hidden' },
});
