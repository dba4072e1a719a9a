import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar.js';
import ListRow from '../../../components/ListRow.js';
import PillRow from '../../../components/PillRow.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** A user in the admin's lists. `assignmentLabel` is their school or areas in words. */
export default function UserRow({ user, assignmentLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  const identifier = user.phone ? formatPhone(user.phone) : user.username;
  const deactivatedPill = {
    tone: 'danger',
    icon: 'account-cancel-outline',
    label: t('admin.users.status.deactivated'),
  };

  return (
    <ListRow
      leading={<Avatar name={user.name} size={44} />}
      title={user.name}
      subtitle={`${t(`role.${user.role}`)} · ${identifier}`}
      note={assignmentLabel}
      onPress={() => navigation.navigate('UserRecord', { userId: user.id })}
    >
      <PillRow pills={user.active ? [] : [deactivatedPill]} />
    </ListRow>
  );
}
