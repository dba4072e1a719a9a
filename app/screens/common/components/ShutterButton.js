import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Touchable from '../../../components/Touchable.js';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../hooks/useTheme.js';

/** The round button that takes the photo. */
export default function ShutterButton({ isBusy, disabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('capture.camera.shutter')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onCamera }, disabled && styles.disabled]}
    >
      <View style={[styles.disc, { backgroundColor: colors.brand }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onBrand} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 84,
    height: 84,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 4,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  disabled: { opacity: 0.4 },
});
