import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuGroup from '../../../components/MenuGroup.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useSetSchoolClosedMutation } from '../../../store/admin-api.js';
import ConfirmationDialog from './ConfirmationDialog.js';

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
  const [pendingChange, setPendingChange] = useState(null);
  const name = getName(school);
  const change = school.isClosed ? REOPENING : CLOSING;
  const isClosing = pendingChange === CLOSING;

  const rows = [
    {
      icon: 'history',
      title: t('admin.audit.history'),
      onPress: () => navigation.navigate('AuditLog', { subjectId: school.id, subjectName: name }),
    },
    {
      icon: change.icon,
      tone: change.isDestructive ? 'danger' : 'success',
      title: t(`${change.textKey}.menu`),
      onPress: () => setPendingChange(change),
    },
  ];

  return (
    <>
      <MenuGroup title={t('admin.manage')} rows={rows} />
      {pendingChange && (
        <ConfirmationDialog
          {...pendingChange}
          name={name}
          warning={
            isClosing &&
            school.teacherCount > 0 &&
            t('admin.schools.teachersRemain', { count: school.teacherCount })
          }
          onConfirm={() => setSchoolClosed({ schoolId: school.id, isClosed: isClosing })}
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
