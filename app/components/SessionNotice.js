import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useSession } from '../hooks/useSession.js';
import Notice from './Notice.js';

// The notice does not scroll, so with larger text it keeps only its title.
const MAX_MESSAGE_FONT_SCALE = 1.3;

/** Offers a new sign-in when the server no longer accepts the session. The app stays usable. */
export default function SessionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsSignIn } = useSession();
  const { fontScale } = useWindowDimensions();
  if (!needsSignIn) return null;

  return (
    <View style={styles.container}>
      <Notice
        icon="account-key-outline"
        title={t('accounts.signInAgain.title')}
        message={fontScale <= MAX_MESSAGE_FONT_SCALE && t('accounts.signInAgain.notice')}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
