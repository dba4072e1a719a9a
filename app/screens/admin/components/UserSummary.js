import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import RowContent from '../../../components/RowContent.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** A user's identifiers and current assignment. */
export default function UserSummary({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatEiin, formatPhone } = useFormatter();
  const { formatAssignment } = useAssignmentText();

  const rows = [
    user.phone && { label: t('admin.field.phone'), value: formatPhone(user.phone) },
    user.username && { label: t('admin.field.username'), value: user.username },
    user.areaIds.length > 0 && { label: t('admin.field.areaIds'), value: formatAssignment(user) },
    { label: t('admin.field.createdAt'), value: formatDate(user.createdAtMs) },
  ].filter(Boolean);

  return (
    <>
      {!user.active && (
        <Notice
          tone="danger"
          icon="account-cancel-outline"
          title={t('admin.users.status.deactivated')}
          message={t('admin.users.deactivatedHint')}
        />
      )}
      <Card isRaised>
        <RowContent
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={t(`role.${user.role}`)}
        />
        <DetailRows rows={rows} />
      </Card>
      {user.school && (
        <ListRow
          icon="school-outline"
          title={formatAssignment(user)}
          subtitle={formatEiin(user.school.eiin)}
          onPress={() => navigation.navigate('SchoolRecord', { schoolId: user.school.id })}
        />
      )}
    </>
  );
}
