import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '../constants/theme.js';
import { useIsOffline } from '../hooks/useIsOffline.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A strip below the header while the phone has no connection. */
export default function OfflineBanner() {
  const { t } = useTranslation();
  const { text, fill } = useTheme().colors.tones.warning;
  if (!useIsOffline()) return null;

  return (
    <View role="status" style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name="wifi-off" size={18} color={text} />
      <AppText variant="label" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} style={{ color: text }}>
        {t('outbox.offline.banner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.sm,
  },
});
