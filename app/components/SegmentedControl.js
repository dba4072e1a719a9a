import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import RadioGroup from './RadioGroup.js';

/** One choice among a few short `options`, in a pill-shaped track. */
export default function SegmentedControl(props) {
  const { colors } = useTheme();

  function renderOption({ label }, isSelected) {
    return (
      <View style={[styles.segment, isSelected && { backgroundColor: colors.brand }]}>
        <AppText variant="label" color={isSelected ? 'onBrand' : 'text'} align="center">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <RadioGroup
      {...props}
      style={[styles.track, { backgroundColor: colors.track }]}
      optionStyle={styles.option}
      renderOption={renderOption}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.xl },
  option: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
});
