import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuGroup from '../../../components/MenuGroup.js';
import { RECENT_DIAGNOSTICS_DAY_COUNT } from '../../../store/admin-api.js';

const ROWS = [
  {
    name: 'withoutTeacher',
    icon: 'account-off-outline',
    routeName: 'FilteredSchools',
    params: { status: 'withoutTeacher' },
  },
  {
    name: 'withoutPosition',
    icon: 'map-marker-off-outline',
    routeName: 'FilteredSchools',
    params: { status: 'withoutPosition' },
  },
  { name: 'diagnostics', icon: 'stethoscope', routeName: 'Diagnostics' },
];

/** The admin's pending tasks: incomplete schools, and diagnostics that users sent. */
export default function FollowUpRows({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const rows = ROWS.map(({ name, icon, routeName, params }) => {
    const count = overview[`${name}Count`];
    return {
      icon,
      tone: count > 0 ? 'warning' : 'success',
      title: t(`admin.home.${name}`, { count }),
      subtitle: t(`admin.home.${name}Hint`, { dayCount: RECENT_DIAGNOSTICS_DAY_COUNT }),
      onPress: () => navigation.navigate(routeName, params),
    };
  });
  return <MenuGroup rows={rows} />;
}
