import { useRef } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTheme } from '../../../hooks/useTheme.js';

const FONT_SIZE_PER_SHORT_EDGE = 0.036;

/**
 * A photo and its stamp at their stored size, for a snapshot. It is rendered behind the screen, and calls
 * `onReady(view)` once the image is drawn.
 */
export default function StampView({ photo, text, onReady, onError }) {
  const { colors } = useTheme();
  const viewRef = useRef(null);
  const size = useServices().photoProcessor.getViewSize(photo);
  const fontSize = Math.min(size.width, size.height) * FONT_SIZE_PER_SHORT_EDGE;
  const bandStyle = {
    backgroundColor: colors.cameraOverlay,
    height: 2.2 * fontSize,
    paddingHorizontal: fontSize,
  };

  return (
    <View aria-hidden style={styles.clip}>
      <View ref={viewRef} collapsable={false} style={size}>
        <Image
          testID="stamp-image"
          source={{ uri: photo.uri }}
          // By default Android fades an image in and may decode it at a lower resolution.
          fadeDuration={0}
          resizeMethod="scale"
          style={size}
          onLoad={() => requestAnimationFrame(() => onReady(viewRef.current))}
          onError={() => onError(new Error(`The image at ${photo.uri} failed to load.`))}
        />
        <View style={[styles.band, bandStyle]}>
          <Text
            allowFontScaling={false}
            style={[styles.text, { color: colors.onCamera, fontSize }]}
          >
            {text}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  band: { position: 'absolute', left: 0, right: 0, bottom: 0, justifyContent: 'center' },
  text: { fontFamily: FONT_FAMILIES.semibold, includeFontPadding: false },
});
