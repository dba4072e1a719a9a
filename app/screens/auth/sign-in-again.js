import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen.js';
import { useReturnAfterSignIn } from '../../hooks/accounts/useReturnAfterSignIn.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import SignInForm from './components/SignInForm.js';
import StepIntro from './components/StepIntro.js';

/** Renews a session that the server ended, without leaving the user's data. */
export default function SignInAgain() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const returnToApp = useReturnAfterSignIn();

  return (
    <Screen title={t('accounts.signInAgain.title')}>
      <StepIntro
        icon="account-key-outline"
        title={user.name}
        message={t('accounts.signInAgain.message')}
      />
      <SignInForm user={user} onSignedIn={returnToApp} />
    </Screen>
  );
}
