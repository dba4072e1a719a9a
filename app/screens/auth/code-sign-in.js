import { useTranslation } from 'react-i18next';

import DiscardDialog from '../../components/DiscardDialog.js';
import { useCodeSignIn } from '../../hooks/accounts/useCodeSignIn.js';
import { useReturnAfterSignIn } from '../../hooks/accounts/useReturnAfterSignIn.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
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
      guard.allowLeaving();
      returnToApp();
    },
  });
  const guard = useDiscardGuard(flow.step !== 'phone');

  const Step = STEP_COMPONENTS[flow.step];
  const title = resetsPassword ? t('accounts.code.resetTitle') : t('accounts.code.title');
  // The key gives each new code an empty field and a new countdown.
  return (
    <>
      <Step key={flow.resendAtMs} title={title} flow={flow} />
      <DiscardDialog guard={guard} keyPrefix="accounts.code.discard" />
    </>
  );
}
