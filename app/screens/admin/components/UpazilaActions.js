import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import MenuGroup from '../../../components/MenuGroup.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** What an admin can do with one upazila, and the other spellings that imports accept for it. */
export default function UpazilaActions({ upazila }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useFormatter();
  const { id: areaId, aliases } = upazila;

  const rows = [
    {
      icon: 'format-list-bulleted',
      title: t('admin.areas.seeSchools'),
      onPress: () => navigation.navigate('FilteredSchools', { areaId }),
    },
    {
      icon: 'plus',
      title: t('admin.schools.add'),
      onPress: () => navigation.navigate('SchoolForm', { areaId }),
    },
    {
      icon: 'history',
      title: t('admin.audit.history'),
      onPress: () =>
        navigation.navigate('AuditLog', { subjectId: areaId, subjectName: getName(upazila) }),
    },
  ];
  const names = [
    { label: t('admin.field.nameEn'), value: upazila.name },
    { label: t('admin.field.nameBn'), value: upazila.nameBn ?? t('admin.audit.noValue') },
    aliases.length > 0 && { label: t('admin.field.aliases'), value: aliases.join(', ') },
  ].filter(Boolean);

  return (
    <>
      <Card>
        <DetailRows rows={names} />
      </Card>
      <MenuGroup rows={rows} />
    </>
  );
}
