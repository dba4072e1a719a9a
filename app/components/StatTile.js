import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** One formatted figure, for a TileGrid. `gradient` is 'violet', 'blue', 'green' or 'pink'. */
export default function StatTile({ gradient, value, suffix, label, caption, icon, onPress }) {
  const tile = useTheme().colors.tiles[gradient];
  const Container = onPress ? Touchable : View;
  const textStyle = { color: tile.text };
  const isValueLong = String(value).length > 6;
  const accessibleValue = [value, suffix, caption].filter(Boolean).join(' ');

  return (
    <Container
      accessible
      aria-label={`${label}: ${accessibleValue}`}
      onPress={onPress}
      style={styles.tile}
    >
      <LinearGradient colors={tile.gradient} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      <View style={styles.line}>
        <View style={styles.figure}>
          <AppText variant="title" style={textStyle}>
            {value}
          </AppText>
          {Boolean(suffix) && (
            <AppText variant="caption" weight="semibold" style={textStyle}>
              {suffix}
            </AppText>
          )}
        </View>
        {!isValueLong && <Icon name={icon} color={tile.text} style={styles.icon} />}
      </View>
      <View style={styles.line}>
        <AppText variant="label" maxFontSizeMultiplier={1.6} style={[styles.label, textStyle]}>
          {label}
        </AppText>
        {isValueLong && <Icon name={icon} size={20} color={tile.text} />}
      </View>
      {Boolean(caption) && (
        <AppText variant="caption" maxFontSizeMultiplier={1.6} style={textStyle}>
          {caption}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: ITEM_GAP,
    paddingTop: SPACING.sm,
    paddingBottom: ITEM_GAP,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  label: { flex: 1 },
  line: { flexDirection: 'row', gap: SPACING.xs },
  figure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  icon: { marginTop: SPACING.xs },
});
