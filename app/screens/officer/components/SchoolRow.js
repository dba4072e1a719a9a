import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import LastVisitPill from './LastVisitPill.js';

/** One of the officer's schools, which opens its detail. */
export default memo(function SchoolRow({ school, todayKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEiin, getName } = useFormatter();

  return (
    <ListRow
      icon="school-outline"
      title={getName(school)}
      subtitle={`${formatEiin(school.eiin)} · ${t(`level.${school.level}`)}`}
      onPress={() => navigation.navigate('SchoolDetail', { schoolId: school.id })}
    >
      <LastVisitPill school={school} todayKey={todayKey} />
    </ListRow>
  );
});
