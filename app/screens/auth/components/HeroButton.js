import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../hooks/useTheme.js';

/** A translucent pill on the yellow hero. */
export default function HeroButton({ icon, label, onPress }) {
  const { brandOverlay: backgroundColor } = useTheme().colors;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Icon name={icon} size={18} color="onBrand" />
      <AppText variant="label" color="onBrand" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
