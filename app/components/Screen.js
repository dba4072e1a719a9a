import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Header from './Header.js';
import ScreenFrame from './ScreenFrame.js';

/**
 * A pushed screen: the yellow header, scrolling content and a fixed `footer` for the main action.
 * Other props: `isScrollable` (false around a list), `scrollRef`, `onRefresh`, `isRefreshing`.
 */
export default function Screen({ title, subtitle, headerRight, onBack, footer, ...frameProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const footerStyle = { borderTopColor: colors.divider, paddingBottom: insets.bottom + ITEM_GAP };

  return (
    <ScreenFrame
      header={<Header title={title} subtitle={subtitle} right={headerRight} onBack={onBack} />}
      footer={footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      bottomInset={footer ? 0 : insets.bottom}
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
