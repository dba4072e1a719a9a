import { MIN_PASSWORD_LENGTH } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import PasswordField from '../../../components/PasswordField.js';

/** A PasswordField that states the length rule and lets a password manager suggest a value. */
export default function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('accounts.password.new')}
      hint={t('accounts.password.hint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
