import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive.js';

/** Returns false while another screen has the focus or the app is in the background. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
