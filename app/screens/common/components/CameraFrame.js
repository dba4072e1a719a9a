import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/theme.js';

// iOS crops a picture to the shape of its preview, so the preview has the sensor's shape.
const SENSOR_ASPECT_RATIO = 3 / 4;

/** Fits the live picture into the space that is left, with `overlay` across its top. */
export default function CameraFrame({ overlay, children }) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const fitWidth = ({ nativeEvent: { layout } }) =>
    setWidth(Math.min(layout.width, layout.height * SENSOR_ASPECT_RATIO));

  return (
    <View style={styles.container} onLayout={fitWidth}>
      <View style={[styles.frame, { width }]}>{children}</View>
      <View style={styles.overlay}>{overlay}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { aspectRatio: SENSOR_ASPECT_RATIO, borderRadius: RADIUS.lg, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
  },
});
