import { use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { OverlayCountContext } from '../contexts/OverlayCountContext.js';

// Keeps a field's counter and its error visible too.
const BOTTOM_MARGIN = 48;

/**
 * Scrolls `scrollRef` when the keyboard or the footer covers its focused input, which iOS does not
 * do for a multiline one. Returns the props that the ScrollView needs.
 */
export function useScrollToFocusedInput(scrollRef) {
  const overlayCount = use(OverlayCountContext);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  const scrollToInput = useCallback(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || overlayCount.getState() > 0) return;

    // An input of another screen is no descendant, so the callback is not called for it.
    input.measureLayout(scrollRef.current.getInnerViewRef(), (x, y, width, height) => {
      const viewport = viewportRef.current;
      // The input's first line stays visible in a viewport that is shorter than the input.
      const minOffsetY = Math.min(y, y + height + BOTTOM_MARGIN - viewport.height);
      if (minOffsetY > viewport.offsetY) scrollRef.current.scrollTo({ y: minOffsetY });
    });
  }, [overlayCount, scrollRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToInput);
    return () => subscription.remove();
  }, [scrollToInput]);

  return {
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      // The viewport shrinks before `keyboardDidShow` on iOS, but after it on Android.
      if (Keyboard.isVisible()) scrollToInput();
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
