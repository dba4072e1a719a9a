import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button.js';
import SignOutDialog from './SignOutDialog.js';

/** A Button that signs out after a confirmation. */
export default function SignOutButton(props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('accounts.signOut.action')}
        icon="logout"
        variant="danger"
        onPress={() => setIsConfirming(true)}
        {...props}
      />
      <SignOutDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
