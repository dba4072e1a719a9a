import { MIN_PASSWORD_LENGTH, passwordSchema, z } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import PasswordField from '../../components/PasswordField.js';
import { useRecordEditor } from '../../hooks/admin/useRecordEditor.js';
import { useResetUserPasswordMutation } from '../../store/admin-api.js';
import EditorScreen from './components/EditorScreen.js';

const formSchema = z.object({ password: passwordSchema });

/** Sets a new password for the route's `user`. */
export default function PasswordResetScreen({ route }) {
  const { user } = route.params;
  const { t } = useTranslation();
  const [resetUserPassword] = useResetUserPasswordMutation();

  const editor = useRecordEditor({
    schema: formSchema,
    defaultValues: { password: '' },
    saveValues: ({ password }) => resetUserPassword({ userId: user.id, password }),
    successMessage: t('admin.users.passwordWasReset'),
  });

  return (
    <EditorScreen
      editor={editor}
      title={t('admin.users.resetPassword')}
      subtitle={user.name}
      submitLabel={t('admin.users.confirmReset')}
    >
      <FormField
        control={editor.form.control}
        name="password"
        as={PasswordField}
        label={t('admin.field.newPassword')}
        hint={t('admin.users.passwordLength', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={editor.submitForm}
      />
      <Notice message={t('admin.users.resetHint', { name: user.name })} />
      {Boolean(user.phone) && (
        <Notice tone="neutral" icon="message-text-outline" message={t('admin.users.codeHint')} />
      )}
    </EditorScreen>
  );
}
