import { useTranslation } from 'react-i18next';

import TabScreen from '../../components/TabScreen.js';
import AddButton from './components/AddButton.js';
import SchoolBrowser from './components/SchoolBrowser.js';

/** The admin's Schools tab. */
export default function SchoolsScreen() {
  const { t } = useTranslation();
  const addButton = <AddButton label={t('admin.schools.add')} routeName="SchoolForm" />;

  return (
    <TabScreen title={t('tabs.Schools')} headerRight={addButton} isScrollable={false}>
      <SchoolBrowser />
    </TabScreen>
  );
}
