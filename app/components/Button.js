import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { textColor: 'onBrand' },
  secondary: { textColor: 'text', borderColor: 'inputBorder' },
  danger: { textColor: 'danger', borderColor: 'danger' },
  text: { textColor: 'brandText' },
};

const SIZES = {
  small: { minHeight: MIN_TOUCH_SIZE, textVariant: 'label', iconSize: 18 },
  medium: { minHeight: CONTROL_HEIGHT, textVariant: 'heading', iconSize: 22 },
  large: { minHeight: 76, textVariant: 'section', iconSize: 28 },
};

/** A labelled button. While `isLoading` it shows a spinner and ignores taps. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { textColor, borderColor } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  const borderStyle = borderColor && [styles.outlined, { borderColor: colors[borderColor] }];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { minHeight }, borderStyle, disabled && styles.disabled, style]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient colors={colors.brandGradient} style={StyleSheet.absoluteFill} />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={textColor} />}
      <AppText variant={textVariant} color={textColor} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1, paddingVertical: SPACING.xs - 1 },
  disabled: { opacity: 0.45 },
});
