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
  const { formatDigits, getName } = useFormatter();
  const eiinText = t('common.eiin', { eiin: formatDigits(school.eiin) });

  return (
    <ListRow
      icon="school-outline"
      title={getName(school)}
      subtitle={`${eiinText} · ${t(`level.${school.level}`)}`}
      onPress={() => navigation.navigate('SchoolDetail', { schoolId: school.id })}
    >
      <LastVisitPill school={school} todayKey={todayKey} />
    </ListRow>
  );
});
