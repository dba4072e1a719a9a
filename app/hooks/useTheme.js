import { use } from 'react';

import { ThemeContext } from '../contexts/ThemeContext.js';

/** Returns `{ colors, isDark, isMotionReduced }`. */
export function useTheme() {
  return use(ThemeContext);
}
