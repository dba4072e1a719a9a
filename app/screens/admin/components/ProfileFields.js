import { NAME_LIMITS } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import FormField from '../../../components/FormField.js';

/** A user's name, phone number and username. Autofill is off: they are not the admin's own. */
export default function ProfileFields({ editor }) {
  const { t } = useTranslation();
  const { control, setFocus } = editor.form;
  const sharedProps = {
    control,
    errorValues: editor.errorValues,
    autoComplete: 'off',
    autoCorrect: false,
  };

  return (
    <>
      <FormField
        {...sharedProps}
        name="name"
        label={t('admin.field.name')}
        icon="account-outline"
        maxLength={NAME_LIMITS.user}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        {...sharedProps}
        name="phone"
        label={t('admin.field.phone')}
        hint={t('admin.users.phoneHint')}
        icon="phone-outline"
        inputMode="tel"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormField
        {...sharedProps}
        name="username"
        label={t('common.optional', { label: t('admin.field.username') })}
        icon="at"
        autoCapitalize="none"
        enterKeyHint="done"
      />
    </>
  );
}
