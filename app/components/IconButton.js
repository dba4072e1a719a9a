import { StyleSheet } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A round button. `label` is what a screen reader says; `color` and `fill` are palette keys. */
export default function IconButton({ icon, label, color, fill, disabled, onPress, style }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }, disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  disabled: { opacity: 0.35 },
});
