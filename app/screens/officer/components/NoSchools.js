import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';

/** The state of an officer whose areas have no open school. */
export default function NoSchools() {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="school"
      title={t('officer.list.emptyTitle')}
      message={t('officer.list.emptyMessage')}
    />
  );
}
