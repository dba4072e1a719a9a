import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';

/** A district without upazilas. `onAdd` adds the button that creates the first one. */
export default function NoUpazilas({ onAdd }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="location"
      title={t('admin.areas.emptyTitle')}
      message={t('admin.areas.emptyMessage')}
      actionLabel={onAdd && t('admin.areas.add')}
      actionIcon="plus"
      onAction={onAdd}
    />
  );
}
