import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ITEM_GAP, MAX_FIXED_TEXT_SCALE, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import ProfileButton from './ProfileButton.js';
import ScreenFrame from './ScreenFrame.js';
import SessionNotice from './SessionNotice.js';

function renderSecondaryLine(line) {
  if (typeof line !== 'string') return line;
  return (
    <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
      {line}
    </AppText>
  );
}

/**
 * A screen of the tab bar, whose content scrolls clear of it. `eyebrow` and `subtitle` are text or
 * elements above and below the title. It takes the other props of Screen too.
 */
export default function TabScreen({
  eyebrow,
  title,
  subtitle,
  showsAvatar = false,
  headerRight,
  footer,
  ...frameProps
}) {
  const paddingTop = useSafeAreaInsets().top + ITEM_GAP;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const footerStyle = { marginBottom: tabBarHeight, borderTopColor: useTheme().colors.divider };

  const header = (
    <>
      <View style={[styles.header, { paddingTop }]}>
        <View style={styles.text}>
          {renderSecondaryLine(eyebrow)}
          <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.1}>
            {title}
          </AppText>
          {renderSecondaryLine(subtitle)}
        </View>
        {headerRight}
        {showsAvatar && <ProfileButton />}
      </View>
      <SessionNotice />
    </>
  );

  return (
    <ScreenFrame
      fadesUnderHeader
      header={header}
      footer={footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      bottomInset={footer ? 0 : tabBarHeight}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: ITEM_GAP,
    borderTopWidth: 1,
  },
});
