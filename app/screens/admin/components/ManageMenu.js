import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuGroup from '../../../components/MenuGroup.js';
import ConfirmationDialog from './ConfirmationDialog.js';

/**
 * The actions on a school or user: `rows`, and last a `statusChange`, which holds the props of its
 * ConfirmationDialog and whose `textKey` also names the string `menu`.
 */
export default function ManageMenu({ rows, statusChange }) {
  const { t } = useTranslation();
  // A copy, so that the open dialog does not turn into its opposite when the record is refetched.
  const [pendingChange, setPendingChange] = useState(null);
  const statusRow = {
    icon: statusChange.icon,
    tone: statusChange.isDestructive ? 'danger' : 'success',
    title: t(`${statusChange.textKey}.menu`),
    onPress: () => setPendingChange(statusChange),
  };

  return (
    <>
      <MenuGroup title={t('admin.manage')} rows={[...rows, statusRow]} />
      {pendingChange && (
        <ConfirmationDialog {...pendingChange} onClose={() => setPendingChange(null)} />
      )}
    </>
  );
}
