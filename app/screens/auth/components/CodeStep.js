import { LOGIN_CODE_LENGTH, loginCodeSchema, z } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import FormField from '../../../components/FormField.js';
import Screen from '../../../components/Screen.js';
import TextLink from '../../../components/TextLink.js';
import { useAccountForm } from '../../../hooks/accounts/useAccountForm.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import CodeField from './CodeField.js';
import ResendControl from './ResendControl.js';
import StepIntro from './StepIntro.js';

const schema = z.object({ code: loginCodeSchema });

/** Takes the code and checks it once it is complete. `flow` is the result of useCodeSignIn. */
export default function CodeStep({ title, flow }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const { getFieldProps, submitForm, isSubmitting, error, clearError } = useAccountForm({
    schema,
    defaultValues: { code: '' },
    fieldsByErrorCode: { login_code_incorrect: 'code', login_code_expired: 'code' },
    onSubmit: ({ code }) => flow.verifyCode(code),
  });

  function handleCodeChange(code) {
    clearError();
    if (code.length === LOGIN_CODE_LENGTH) submitForm();
  }

  const footer = (
    <Button label={t('common.continue')} isLoading={isSubmitting} onPress={submitForm} />
  );
  return (
    <Screen title={title} footer={footer}>
      <StepIntro
        icon="message-text-lock-outline"
        title={t('accounts.code.codeTitle')}
        message={t('accounts.code.codeMessage', { phone: formatPhone(flow.phone) })}
      />
      <FormField
        {...getFieldProps('code')}
        as={CodeField}
        label={t('accounts.code.code')}
        autoFocus
        onChange={handleCodeChange}
      />
      <ErrorNotice error={error} />
      <ResendControl resendAtMs={flow.resendAtMs} onResend={() => flow.requestCode(flow.phone)} />
      <TextLink label={t('accounts.code.changePhone')} onPress={flow.editPhone} />
    </Screen>
  );
}
