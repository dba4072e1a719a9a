import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/theme.js';

/** A touch target of at least MIN_TOUCH_SIZE in each dimension, dimmed while pressed. */
export default function Touchable({ role = 'button', disabled = false, style, ...props }) {
  const getStyle = ({ pressed }) => [styles.target, style, pressed && styles.pressed];
  return <Pressable role={role} disabled={disabled} style={getStyle} {...props} />;
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
