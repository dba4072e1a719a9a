import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';

/** The outline that text fields, pickers and date fields share. */
export default function FieldBox({ icon, hasError, isFocused, children, ...props }) {
  const { colors } = useTheme();
  const stateColor = isFocused ? colors.brandIcon : colors.inputBorder;
  const borderColor = hasError ? colors.danger : stateColor;
  const focusStyle = isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` };

  return (
    <View
      style={[styles.box, { borderColor, backgroundColor: colors.card }, focusStyle]}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color="textSecondary" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
