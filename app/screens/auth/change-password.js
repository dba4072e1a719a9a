import { currentPasswordSchema, passwordSchema, z } from '@pathchitra/functions/domain';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import DiscardDialog from '../../components/DiscardDialog.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import PasswordField from '../../components/PasswordField.js';
import Screen from '../../components/Screen.js';
import { useAccountForm } from '../../hooks/accounts/useAccountForm.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useServices } from '../../hooks/useServices.js';
import { showToast } from '../../utils/toast.js';
import NewPasswordField from './components/NewPasswordField.js';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: passwordSchema });

/** Replaces the signed-in user's password, after checking the current one or an SMS code. */
export default function ChangePassword({ navigation }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { name, phone } = useCurrentUser();
  const { form, getFieldProps, submitForm, isSubmitting, error } = useAccountForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { incorrect_password: 'currentPassword', weak_password: 'newPassword' },
    async onSubmit(passwords) {
      await account.changePassword(passwords);
      showToast(t('accounts.password.saved'));
      guard.allowLeaving();
      // The user may have left during a slow request.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  // A reset by SMS code closes this screen from above, which needs no confirmation.
  const isFocused = useIsFocused();
  const guard = useDiscardGuard(form.formState.isDirty && isFocused);

  const footer = (
    <Button label={t('accounts.password.save')} isLoading={isSubmitting} onPress={submitForm} />
  );
  return (
    <Screen title={t('accounts.password.change')} subtitle={name} footer={footer}>
      <FormField
        {...getFieldProps('currentPassword')}
        as={PasswordField}
        label={t('accounts.password.current')}
        enterKeyHint="next"

        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        {...getFieldProps('newPassword')}
        as={NewPasswordField}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      {phone && (
        <Notice
          icon="message-text-outline"
          title={t('accounts.password.forgotTitle')}
          message={t('accounts.password.forgotMessage')}
          onPress={() => navigation.navigate('CodeSignIn', { phone, resetsPassword: true })}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
