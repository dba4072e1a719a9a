import { LinearGradient } from 'expo-linear-gradient';
import { useImperativeHandle, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { BottomInsetContext } from '../contexts/BottomInsetContext.js';
import { useScrollProps } from '../hooks/useScrollProps.js';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput.js';
import { useTheme } from '../hooks/useTheme.js';
import OfflineBanner from './OfflineBanner.js';

function ScrollingContent({ scrollRef, onRefresh, isRefreshing, children }) {
  const scrollProps = useScrollProps({ onRefresh, isRefreshing });
  const scrollViewRef = useRef(null);
  const keyboardProps = useScrollToFocusedInput(scrollViewRef);
  useImperativeHandle(scrollRef, () => scrollViewRef.current, []);

  return (
    <ScrollView ref={scrollViewRef} {...scrollProps} {...keyboardProps}>
      {children}
    </ScrollView>
  );
}

/** What Screen and TabScreen share: a header, content and a footer that stay above the keyboard. */
export default function ScreenFrame({
  header,
  footer,
  bottomInset,
  fadesUnderHeader = false,
  isScrollable = true,
  ...content
}) {
  const { colors } = useTheme();

  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      {header}
      <OfflineBanner />
      <BottomInsetContext value={bottomInset}>
        <View style={styles.fill}>
          {isScrollable ? <ScrollingContent {...content} /> : content.children}
          {fadesUnderHeader && (
            <LinearGradient colors={[colors.page, `${colors.page}00`]} style={styles.fade} />
          )}
        </View>
      </BottomInsetContext>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: SPACING.md,
    pointerEvents: 'none',
  },
});
