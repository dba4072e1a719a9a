import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import { useSetUserActiveMutation } from '../../../store/admin-api.js';
import ManageMenu from './ManageMenu.js';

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
  ].filter(Boolean);
  const statusChange = {
    ...(user.active ? DEACTIVATION : REACTIVATION),
    name: user.name,
    warning: isOwnAccount && t('admin.users.ownAccount'),
    onConfirm: () => setUserActive({ userId: user.id, active: !user.active }),
  };

  return <ManageMenu rows={rows} statusChange={statusChange} />;
}
