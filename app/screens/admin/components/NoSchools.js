import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';

/** The first step in a project that has no schools yet. */
export default function NoSchools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      drawing="school"
      title={t('admin.schools.emptyTitle')}
      message={t('admin.schools.emptyMessage')}
      actionLabel={t('admin.schools.importList')}
      actionIcon="file-upload-outline"
      onAction={() => navigation.navigate('Import', { subject: 'schools' })}
    />
  );
}
