import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ITEM_GAP, MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import FocusedStatusBar from './FocusedStatusBar.js';
import IconButton from './IconButton.js';

const FIXED_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE };

/** The yellow header of a pushed screen. */
export default function Header({ title, subtitle, right }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + ITEM_GAP;

  return (
    <LinearGradient colors={colors.brandGradient} style={[styles.header, { paddingTop }]}>
      <FocusedStatusBar style="dark" />
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        color="onBrand"
        fill="brandOverlay"
        onPress={navigation.goBack}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="section" color="onBrand" {...FIXED_TEXT_PROPS}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="onBrandSecondary" {...FIXED_TEXT_PROPS}>
            {subtitle}
          </AppText>
        )}
      </View>
      {right}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ITEM_GAP,
    padding: SPACING.md,
    borderBottomLeftRadius: RADIUS.xxl,
    borderBottomRightRadius: RADIUS.xxl,
  },
  text: { flex: 1 },
});
