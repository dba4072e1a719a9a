import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** react-native-web always reports a `fontScale` of 1. This takes it from the page's font size. */
export function trackBrowserFontScale() {
  Dimensions.addEventListener('change', (dimensions) => {
    const { fontSize } = getComputedStyle(document.documentElement);
    dimensions.window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE;
  });
}
