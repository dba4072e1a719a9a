import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

// Noto Sans Bengali sits high in its line, by about this share of the font size.
const BASELINE_SHIFT = 0.08;

// Body text doubles with the system setting; titles stop at the same size.
const MAX_SCALED_FONT_SIZE = 32;

/** All text. `color` is a palette key, and `weight` is 'regular', 'semibold' or 'bold'. */
export default function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const variantStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontSize,
    lineHeight,
    paddingTop: Math.round(2 * BASELINE_SHIFT * fontSize),
    textAlign: align,
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
      style={[styles.text, variantStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});
