import { newUserSchema } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormField from '../../components/FormField.js';
import PasswordField from '../../components/PasswordField.js';
import { useRecordEditor } from '../../hooks/admin/useRecordEditor.js';
import { useServices } from '../../hooks/useServices.js';
import { useCreateUserMutation } from '../../store/admin-api.js';
import AssignmentFields from './components/AssignmentFields.js';
import EditorScreen from './components/EditorScreen.js';
import ProfileFields from './components/ProfileFields.js';

const DEFAULT_VALUES = {
  name: '',
  phone: '',
  username: '',
  password: '',
  role: 'teacher',
  areaIds: [],
};

/** Creates a user, by default a teacher of the route's `school`. */
export default function NewUserScreen({ navigation, route }) {
  const school = route.params?.school;
  const { t } = useTranslation();
  const { createId } = useServices();
  const [createUser] = useCreateUserMutation();
  // Every try sends the same id, so a retry after a lost reply creates no second user.
  const [userId] = useState(createId);

  const editor = useRecordEditor({
    schema: newUserSchema,
    defaultValues: { ...DEFAULT_VALUES, schoolId: school?.id ?? null },
    saveValues: (values) => createUser({ userId, ...values }),
    successMessage: t('admin.users.created'),
    onSaved: () => navigation.replace('UserRecord', { userId }),
  });
  const { control } = editor.form;

  return (
    <EditorScreen editor={editor} title={t('admin.users.add')}>
      <ProfileFields editor={editor} />
      <AssignmentFields control={control} initialSchool={school} />
      <FormField
        control={control}
        name="password"
        as={PasswordField}
        label={t('common.optional', { label: t('admin.field.password') })}
        hint={t('admin.users.passwordHint')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={editor.submitForm}
      />
    </EditorScreen>
  );
}
