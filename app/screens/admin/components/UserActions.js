import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuGroup from '../../../components/MenuGroup.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import { useSetUserActiveMutation } from '../../../store/admin-api.js';
import ConfirmationDialog from './ConfirmationDialog.js';

const DEACTIVATION = {
  textKey: 'admin.users.deactivate',
  icon: 'account-cancel-outline',
  isDestructive: true,
};
const REACTIVATION = {
  textKey: 'admin.users.reactivate',
  icon: 'account-check-outline',
  isDestructive: false,
};

/** Everything that an admin can do to a user. */
export default function UserActions({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnAccount = useCurrentUser().id === user.id;
  const [setUserActive] = useSetUserActiveMutation();
  const [pendingChange, setPendingChange] = useState(null);
  const change = user.active ? DEACTIVATION : REACTIVATION;

  function createLinkRow(icon, titleKey, routeName, params = { user }) {
    return { icon, title: t(titleKey), onPress: () => navigation.navigate(routeName, params) };
  }

  const rows = [
    createLinkRow('pencil-outline', 'admin.users.editProfile', 'UserProfile'),
    createLinkRow('swap-horizontal', 'admin.users.transfer', 'UserTransfer'),
    // A reset would end the admin's own session; Settings changes their password without that.
    !isOwnAccount && createLinkRow('lock-reset', 'admin.users.resetPassword', 'PasswordReset'),
    createLinkRow('stethoscope', 'admin.diagnostics.title', 'Diagnostics'),
    createLinkRow('history', 'admin.audit.history', 'AuditLog', {
      subjectId: user.id,
      subjectName: user.name,
    }),
    {
      icon: change.icon,
      tone: change.isDestructive ? 'danger' : 'success',
      title: t(`${change.textKey}.menu`),
      onPress: () => setPendingChange(change),
    },
  ].filter(Boolean);

  return (
    <>
      <MenuGroup title={t('admin.manage')} rows={rows} />
      {pendingChange && (
        <ConfirmationDialog
          {...pendingChange}
          name={user.name}
          warning={isOwnAccount && t('admin.users.ownAccount')}
          onConfirm={() =>
            setUserActive({ userId: user.id, active: pendingChange === REACTIVATION })
          }
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
