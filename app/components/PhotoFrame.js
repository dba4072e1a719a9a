import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';

/** A classroom photo at a local `uri`, with a placeholder until it loads or when it `hasError`. */
export default function PhotoFrame({
  uri,
  hasError,
  size = 'thumbnail',
  resizeMode = 'cover',
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A thumbnail repeats nothing but "photo" in every row, so screen readers skip it.
  const accessibilityProps =
    size === 'thumbnail'
      ? { 'aria-hidden': true }
      : {
          accessible: true,
          role: 'img',
          'aria-label': t(hasError ? 'outbox.photo.unavailable' : 'outbox.photo.label'),
        };

  return (
    <View
      {...accessibilityProps}
      style={[styles.frame, styles[size], { backgroundColor: colors.track }, style]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode={resizeMode} style={styles.image} />
      ) : (
        <Icon
          name={hasError ? 'image-off-outline' : 'image-outline'}
          size={size === 'full' ? 48 : 24}
          color="textHint"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.sm },
  full: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.lg },
  image: { width: '100%', height: '100%' },
});
