import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../hooks/useTheme.js';

/** A decorative icon. `color` is a palette key, or a colour taken from the palette. */
export default function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
