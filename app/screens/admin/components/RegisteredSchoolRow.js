import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import PillRow from '../../../components/PillRow.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

function listPills({ isClosed, teacherCount, lat }, t) {
  if (isClosed)
    return [{ tone: 'danger', icon: 'lock-outline', label: t('admin.schools.status.closed') }];
  return [
    teacherCount === 0 && {
      tone: 'warning',
      icon: 'account-off-outline',
      label: t('admin.schools.status.withoutTeacher'),
    },
    lat === null && {
      icon: 'map-marker-off-outline',
      label: t('admin.schools.status.withoutPosition'),
    },
  ].filter(Boolean);
}

/** A school in the admin's lists, with what it still lacks. */
export default function RegisteredSchoolRow({ school, areaName, onPress }) {
  const { t } = useTranslation();
  const { formatEiin, getName } = useFormatter();

  return (
    <ListRow
      icon="school-outline"
      tone={school.isClosed ? 'neutral' : 'brand'}
      title={getName(school)}
      subtitle={[formatEiin(school.eiin), areaName].filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <PillRow pills={listPills(school, t)} />
    </ListRow>
  );
}
