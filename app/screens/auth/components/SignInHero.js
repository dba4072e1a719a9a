import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import FadeIn from '../../../components/FadeIn.js';
import Logo from '../../../components/Logo.js';
import { LANGUAGE_NAMES } from '../../../constants/languages.js';
import { ITEM_GAP, RADIUS, SPACING } from '../../../constants/theme.js';
import { usePreferences } from '../../../hooks/usePreferences.js';
import { useTheme } from '../../../hooks/useTheme.js';

// Below this window height the full hero would push the Sign in button off the screen.
const MIN_FULL_HERO_WINDOW_HEIGHT = 740;

/** The brand above the sign-in form, with Help and the language switch. */
export default function SignInHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { language, setLanguage } = usePreferences();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_HERO_WINDOW_HEIGHT;
  const otherLanguage = language === 'bn' ? 'en' : 'bn';

  return (
    <LinearGradient colors={colors.heroGradient} style={styles.hero}>
      <View style={styles.buttons}>
        <Chip
          icon="help-circle-outline"
          label={t('accounts.help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <Chip
          icon="translate"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => setLanguage(otherLanguage)}
        />
      </View>
      <FadeIn style={styles.brand}>
        <View style={[styles.name, isCompact && styles.compactName]}>
          <Logo size={isCompact ? 52 : 100} />
          <AppText variant="display" color="onBrand">
            {t('common.appName')}
          </AppText>
        </View>
        {!isCompact && (
          <AppText
            variant="heading"
            color="onBrandSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t('accounts.signIn.tagline')}
          </AppText>
        )}
      </FadeIn>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // The gradient continues behind the rounded corners of the sheet.
  hero: { flexGrow: 1, marginBottom: -RADIUS.xxl, paddingBottom: RADIUS.xxl },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingTop: ITEM_GAP,
  },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  name: { alignItems: 'center', gap: ITEM_GAP },
  compactName: { flexDirection: 'row' },
});
