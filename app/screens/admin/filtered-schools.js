import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen.js';
import SchoolBrowser from './components/SchoolBrowser.js';

/** The school list, opened with the `status` or `areaId` filter of the route. */
export default function FilteredSchoolsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Schools')} isScrollable={false}>
      <SchoolBrowser initialFilter={route.params} />
    </Screen>
  );
}
