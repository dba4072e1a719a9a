import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors.js';
import { usePreferences } from '../hooks/usePreferences.js';
import { createI18n } from '../locales/index.js';
import { ThemeContext } from './ThemeContext.js';

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener.remove();
  }, []);
  return isMotionReduced;
}

/** Provides the theme and the language that the user and the system have chosen. */
export default function AppearanceProvider({ children }) {
  const { language, themeMode } = usePreferences();
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();

  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
