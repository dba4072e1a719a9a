import { use } from 'react';
import { RefreshControl } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { BottomInsetContext } from '../contexts/BottomInsetContext.js';
import { useTheme } from './useTheme.js';

/** Returns the props that every screen's ScrollView or list shares: padding, taps and refresh. */
export function useScrollProps({ gap = SPACING.md, onRefresh, isRefreshing = false } = {}) {
  const { colors } = useTheme();
  const bottomInset = use(BottomInsetContext);

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      padding: SPACING.md,
      paddingBottom: SPACING.md + bottomInset,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.brandIcon}
        colors={[colors.onBrand]}
        progressBackgroundColor={colors.brand}
      />
    ),
  };
}
