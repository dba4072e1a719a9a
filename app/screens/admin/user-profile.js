import { pickChangedFields, userProfileSchema } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '../../hooks/admin/useRecordEditor.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useUpdateUserMutation } from '../../store/admin-api.js';
import EditorScreen from './components/EditorScreen.js';
import ProfileFields from './components/ProfileFields.js';

/** Edits the name, phone number and username of the route's `user`. */
export default function UserProfileScreen({ route }) {
  const { user } = route.params;
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const [updateUser] = useUpdateUserMutation();

  const editor = useRecordEditor({
    schema: userProfileSchema,
    defaultValues: {
      name: user.name,
      phone: user.phone ? formatPhone(user.phone) : '',
      username: user.username ?? '',
    },
    saveValues: (values) => updateUser({ userId: user.id, ...pickChangedFields(user, values) }),
    successMessage: t('admin.users.saved'),
  });

  return (
    <EditorScreen editor={editor} title={t('admin.users.editProfile')} subtitle={user.name}>
      <ProfileFields editor={editor} />
    </EditorScreen>
  );
}
