import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText.js';
import FocusedStatusBar from '../../components/FocusedStatusBar.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import { ITEM_GAP, RADIUS, SPACING } from '../../constants/theme.js';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen.js';
import { useTheme } from '../../hooks/useTheme.js';
import SignInForm from './components/SignInForm.js';
import SignInHero from './components/SignInHero.js';

/** The first screen of a signed-out phone. The hero is hidden while the keyboard is open. */
export default function SignIn() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const screenStyle = { backgroundColor: colors.heroGradient[0], paddingTop: insets.top };
  const sheetStyle = { backgroundColor: colors.page, paddingBottom: insets.bottom + SPACING.sm };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, screenStyle]}>
      <FocusedStatusBar style="dark" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        {!isKeyboardOpen && <SignInHero />}
        <View style={[styles.sheet, sheetStyle, isKeyboardOpen && styles.grow]}>
          <OfflineBanner />
          <View style={styles.content}>
            <AppText role="heading" variant="title">
              {t('accounts.signIn.title')}
            </AppText>
            <SignInForm />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  sheet: { padding: SPACING.sm, borderTopLeftRadius: RADIUS.xxl, borderTopRightRadius: RADIUS.xxl },
  content: { gap: ITEM_GAP, padding: SPACING.md },
});
