import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import TabBarItem from './TabBarItem.js';

/** The floating tab bar. Each tab's options hold its `icon` and, optionally, `badgeCount`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const surfaceStyle = {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    boxShadow: `0 4px 20px ${colors.shadow}`,
  };

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.anchor, { paddingBottom: insets.bottom + ITEM_GAP }]}
    >
      {/* Rows fade out behind the bar instead of showing in the gap below it. */}
      <LinearGradient
        colors={[`${colors.page}00`, colors.page, colors.page]}
        style={StyleSheet.absoluteFill}
      />
      <View role="tablist" style={[styles.bar, surfaceStyle]}>
        {state.routes.map(({ key, name }, index) => (
          <TabBarItem
            key={key}
            name={name}
            icon={descriptors[key].options.icon}
            badgeCount={descriptors[key].options.badgeCount}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SPACING.md },
  bar: { flexDirection: 'row', borderRadius: RADIUS.xl, borderWidth: 1 },
});
