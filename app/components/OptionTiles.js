import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { useIsTextLarge } from '../hooks/useIsTextLarge.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import RadioGroup from './RadioGroup.js';

/** One choice among a few `options`, each a tile with an icon. */
export default function OptionTiles({ columnCount, ...props }) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const minWidth = `${Math.floor(88 / (columnCount ?? props.options.length))}%`;
  // Columns line up only if the widths ignore the labels, which large text does not allow.
  const flexBasis = columnCount && !isTextLarge ? minWidth : 'auto';

  function renderOption({ label, icon }, isSelected) {
    const surfaceStyle = isSelected
      ? { backgroundColor: colors.tintedCard, borderColor: colors.brandIcon }
      : { backgroundColor: colors.muted, borderColor: colors.muted };
    return (
      <View style={[styles.tile, surfaceStyle]}>
        {icon && <Icon name={icon} />}
        <AppText variant="label" align="center">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <RadioGroup
      {...props}
      style={styles.tiles}
      optionStyle={[styles.option, { minWidth, flexBasis }]}
      renderOption={renderOption}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: ITEM_GAP,
    borderRadius: RADIUS.md,
    borderWidth: 2,
  },
});
