import { phoneSchema, z } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import FormField from '../../../components/FormField.js';
import Screen from '../../../components/Screen.js';
import { useAccountForm } from '../../../hooks/accounts/useAccountForm.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import StepIntro from './StepIntro.js';

const schema = z.object({ phone: phoneSchema });

/** Asks for the number that gets the code. `flow` is the result of useCodeSignIn. */
export default function PhoneStep({ title, flow }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const { getFieldProps, submitForm, isSubmitting, error } = useAccountForm({
    schema,
    defaultValues: { phone: formatPhone(flow.phone ?? '') },
    onSubmit: ({ phone }) => flow.requestCode(phone),
  });

  const footer = (
    <Button label={t('accounts.code.send')} isLoading={isSubmitting} onPress={submitForm} />
  );
  return (
    <Screen title={title} footer={footer}>
      <StepIntro
        icon="cellphone-message"
        title={t('accounts.code.phoneTitle')}
        message={t('accounts.code.phoneMessage')}
      />
      <ErrorNotice error={error} />
      <FormField
        {...getFieldProps('phone')}
        label={t('accounts.code.phone')}
        placeholder={t('accounts.code.phoneExample')}
        icon="phone-outline"
        autoComplete="tel"
        autoFocus={!flow.phone}
        enterKeyHint="send"
        inputMode="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
