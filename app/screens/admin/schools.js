import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton.js';
import TabScreen from '../../components/TabScreen.js';
import SchoolBrowser from './components/SchoolBrowser.js';

/** The admin's Schools tab. */
export default function SchoolsScreen({ navigation }) {
  const { t } = useTranslation();
  const addButton = (
    <IconButton
      icon="plus"
      label={t('admin.schools.add')}
      color="onBrand"
      fill="brand"
      onPress={() => navigation.navigate('SchoolForm')}
    />
  );

  return (
    <TabScreen title={t('tabs.Schools')} headerRight={addButton} isScrollable={false}>
      <SchoolBrowser />
    </TabScreen>
  );
}
