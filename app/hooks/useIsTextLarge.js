import { useWindowDimensions } from 'react-native';

import { MAX_FIXED_TEXT_SCALE } from '../constants/theme.js';

/** Tells whether the phone's text size leaves no room for two columns of text. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > MAX_FIXED_TEXT_SCALE;
}
