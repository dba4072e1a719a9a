import { passwordSchema, z } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import FormField from '../../../components/FormField.js';
import Screen from '../../../components/Screen.js';
import { useAccountForm } from '../../../hooks/accounts/useAccountForm.js';
import { useOnlineAction } from '../../../hooks/useOnlineAction.js';
import NewPasswordField from './NewPasswordField.js';
import StepIntro from './StepIntro.js';

const schema = z.object({ newPassword: passwordSchema });

/** Offers to set a password after a verified code. `flow` is the result of useCodeSignIn. */
export default function PasswordStep({ title, flow }) {
  const { t } = useTranslation();
  const skipAction = useOnlineAction(flow.signIn);
  const { getFieldProps, submitForm, isSubmitting, error } = useAccountForm({
    schema,
    defaultValues: { newPassword: '' },
    fieldsByErrorCode: { weak_password: 'newPassword' },
    onSubmit: flow.signIn,
  });

  const footer = (
    <Button
      label={t('accounts.password.save')}
      disabled={skipAction.isRunning}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <StepIntro
        icon="lock-plus-outline"
        title={t('accounts.password.setTitle')}
        message={t('accounts.password.setMessage')}
      />
      <FormField
        {...getFieldProps('newPassword')}
        as={NewPasswordField}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error ?? skipAction.error} />
      <Button
        label={t('accounts.password.skip')}
        size="small"
        variant="text"
        disabled={isSubmitting}
        isLoading={skipAction.isRunning}
        onPress={skipAction.runAction}
      />
    </Screen>
  );
}
