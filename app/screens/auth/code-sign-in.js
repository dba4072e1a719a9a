import { useTranslation } from 'react-i18next';

import { useCodeSignIn } from '../../hooks/useCodeSignIn.js';
import { useReturnAfterSignIn } from '../../hooks/useReturnAfterSignIn.js';
import { showToast } from '../../utils/toast.js';
import CodeStep from './components/CodeStep.js';
import PasswordStep from './components/PasswordStep.js';
import PhoneStep from './components/PhoneStep.js';

const STEP_COMPONENTS = { phone: PhoneStep, code: CodeStep, password: PasswordStep };

/** Signs in by SMS code. With the parameter `resetsPassword`, it also sets a new password. */
export default function CodeSignIn({ route }) {
  const { t } = useTranslation();
  const { phone, resetsPassword } = route.params;
  const returnToApp = useReturnAfterSignIn();
  const flow = useCodeSignIn({
    initialPhone: phone,
    resetsPassword,
    onSignedIn({ hasNewPassword }) {
      if (hasNewPassword) showToast(t('accounts.password.saved'));
      returnToApp();
    },
  });

  const Step = STEP_COMPONENTS[flow.step];
  const title = resetsPassword ? t('accounts.code.resetTitle') : t('accounts.code.title');
  // The key gives each new code an empty field and a new countdown.
  return <Step key={flow.resendAtMs} title={title} flow={flow} />;
}
