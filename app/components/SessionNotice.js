import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useIsTextLarge } from '../hooks/useIsTextLarge.js';
import { useSession } from '../hooks/useSession.js';
import Notice from './Notice.js';

/** Offers a new sign-in when the server no longer accepts the session. The app stays usable. */
export default function SessionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsSignIn } = useSession();
  // The notice does not scroll, so with large text it keeps only its title.
  const isTextLarge = useIsTextLarge();
  if (!needsSignIn) return null;

  return (
    <View style={styles.container}>
      <Notice
        icon="account-key-outline"
        title={t('accounts.signInAgain.title')}
        message={!isTextLarge && t('accounts.signInAgain.notice')}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
