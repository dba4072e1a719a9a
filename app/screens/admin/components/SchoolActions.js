import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter.js';
import { useSetSchoolClosedMutation } from '../../../store/admin-api.js';
import ManageMenu from './ManageMenu.js';

const CLOSING = { textKey: 'admin.schools.close', icon: 'lock-outline', isDestructive: true };
const REOPENING = {
  textKey: 'admin.schools.reopen',
  icon: 'lock-open-variant-outline',
  isDestructive: false,
};

/** A school's change history, and closing or reopening it. */
export default function SchoolActions({ school }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useFormatter();
  const [setSchoolClosed] = useSetSchoolClosedMutation();
  const name = getName(school);

  const rows = [
    {
      icon: 'history',
      title: t('admin.audit.history'),
      onPress: () => navigation.navigate('AuditLog', { subjectId: school.id, subjectName: name }),
    },
  ];
  const hasTeachers = !school.isClosed && school.teacherCount > 0;
  const statusChange = {
    ...(school.isClosed ? REOPENING : CLOSING),
    name,
    warning: hasTeachers && t('admin.schools.teachersRemain', { count: school.teacherCount }),
    onConfirm: () => setSchoolClosed({ schoolId: school.id, isClosed: !school.isClosed }),
  };

  return <ManageMenu rows={rows} statusChange={statusChange} />;
}
