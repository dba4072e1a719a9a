import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen.js';
import { useTheme } from '../hooks/useTheme.js';
import Header from './Header.js';
import ScreenFrame from './ScreenFrame.js';

/**
 * A pushed screen: the yellow header, scrolling content and a fixed `footer` for the main action.
 * Other props: `isScrollable` (false around a list), `scrollRef`, `onRefresh`, `isRefreshing`.
 */
export default function Screen({ title, subtitle, headerRight, footer, ...frameProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The keyboard covers the home indicator, and a small phone needs that height for the form.
  const bottomInset = useIsKeyboardOpen() ? 0 : insets.bottom;
  const footerStyle = { borderTopColor: colors.divider, paddingBottom: bottomInset + ITEM_GAP };

  return (
    <ScreenFrame
      header={<Header title={title} subtitle={subtitle} right={headerRight} />}
      footer={footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      bottomInset={footer ? 0 : bottomInset}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: ITEM_GAP,
    borderTopWidth: 1,
  },
});
