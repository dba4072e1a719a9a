import { createContext } from 'react';

import { LIGHT_COLORS } from '../constants/colors.js';

export const ThemeContext = createContext({
  colors: LIGHT_COLORS,
  isDark: false,
  isMotionReduced: true,
});
