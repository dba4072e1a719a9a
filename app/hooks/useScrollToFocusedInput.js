import { use, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { OverlayCountContext } from '../contexts/OverlayCountContext.js';

// Keeps a field's counter and its error visible too.
const BOTTOM_MARGIN = 48;

/**
 * Scrolls `scrollRef` when the keyboard has opened over its focused input, which iOS does not do
 * for a multiline one. Returns the props that the ScrollView needs.
 */
export function useScrollToFocusedInput(scrollRef) {
  const overlayCount = use(OverlayCountContext);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  useEffect(() => {
    function scrollToBounds(x, y, width, height) {
      const minOffsetY = y + height + BOTTOM_MARGIN - viewportRef.current.height;
      if (minOffsetY > viewportRef.current.offsetY) scrollRef.current.scrollTo({ y: minOffsetY });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || overlayCount.getState() > 0) return;
      // An input of another screen is no descendant, so `scrollToBounds` is not called for it.
      input.measureLayout(scrollRef.current.getInnerViewRef(), scrollToBounds);
    });
    return () => subscription.remove();
  }, [overlayCount, scrollRef]);

  return {
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
