import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Touchable from './Touchable.js';

/** A bordered surface, tappable when it has `onPress`. `isRaised` marks a screen's main card. */
export default function Card({ isRaised = false, style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const surfaceStyle = {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: isRaised ? RADIUS.lg : RADIUS.md,
    boxShadow: isRaised ? `0 6px 20px ${colors.shadow}` : `0 2px 6px -3px ${colors.shadow}`,
  };
  return <Container style={[styles.card, surfaceStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: ITEM_GAP, padding: SPACING.md, borderWidth: 1 },
});
