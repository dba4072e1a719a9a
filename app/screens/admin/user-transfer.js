import { assignmentSchema } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import { useAssignmentText } from '../../hooks/admin/useAssignmentText.js';
import { useRecordEditor } from '../../hooks/admin/useRecordEditor.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useUpdateUserMutation } from '../../store/admin-api.js';
import AssignmentFields from './components/AssignmentFields.js';
import EditorScreen from './components/EditorScreen.js';

/** Changes the role, school or areas of the route's `user`. */
export default function UserTransferScreen({ route }) {
  const { user } = route.params;
  const { t } = useTranslation();
  const { formatAssignment } = useAssignmentText();
  const isOwnAccount = useCurrentUser().id === user.id;
  const [updateUser] = useUpdateUserMutation();

  const editor = useRecordEditor({
    schema: assignmentSchema,
    defaultValues: { role: user.role, schoolId: user.schoolId, areaIds: user.areaIds },
    saveValues: (assignment) => updateUser({ userId: user.id, ...assignment }),
    successMessage: t('admin.users.transferred'),
  });

  return (
    <EditorScreen
      editor={editor}
      title={t('admin.users.transfer')}
      subtitle={user.name}
      submitLabel={t('admin.users.confirmTransfer')}
    >
      <ListRow
        icon="briefcase-outline"
        title={t('admin.users.currentRole', { role: t(`role.${user.role}`) })}
        subtitle={formatAssignment(user)}
      />
      <AssignmentFields control={editor.form.control} initialSchool={user.school} />
      <Notice message={t(isOwnAccount ? 'admin.users.ownAccount' : 'admin.users.transferHint')} />
    </EditorScreen>
  );
}
