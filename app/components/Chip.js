import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A small choice, yellow when selected. Its touch target is taller than it looks. */
export default function Chip({ label, icon, trailingIcon, isSelected = false, onPress, ...props }) {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onBrand' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.muted, borderColor: colors.divider };

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} size={16} color={textColor} />}
        <AppText variant="label" color={textColor}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 40,
    paddingHorizontal: ITEM_GAP,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
});
