import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIZE_HEIGHT = 700;

/** Tells whether few lines fit on the screen, because the phone is small or its text is large. */
export function useIsScreenShort() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_SIZE_HEIGHT;
}
