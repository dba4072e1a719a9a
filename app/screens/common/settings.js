import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import MenuGroup from '../../components/MenuGroup.js';
import OptionSheet from '../../components/OptionSheet.js';
import SignOutButton from '../../components/SignOutButton.js';
import TabScreen from '../../components/TabScreen.js';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../constants/languages.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useServices } from '../../hooks/useServices.js';
import ProfileCard from './components/ProfileCard.js';

const THEME_ICONS = {
  system: 'cellphone-cog',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

/** The Settings tab of every role. */
export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const { formatDigits } = useFormatter();
  const user = useCurrentUser();
  const { language, themeMode, setLanguage, setThemeMode } = usePreferences();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const appearanceRows = [
    {
      icon: 'translate',
      title: t('accounts.settings.language'),
      subtitle: LANGUAGE_NAMES[language],
      onPress: () => setOpenSheetName('language'),
    },
    {
      icon: 'theme-light-dark',
      title: t('accounts.settings.theme'),
      subtitle: t(`accounts.settings.themeMode.${themeMode}`),
      onPress: () => setOpenSheetName('theme'),
    },
  ];
  const accountRows = [
    {
      icon: 'lock-reset',
      title: t('accounts.password.change'),
      onPress: () => navigation.navigate('ChangePassword'),
    },
    {
      icon: 'help-circle-outline',
      title: t('accounts.help.title'),
      onPress: () => navigation.navigate('Help'),
    },
  ];

  return (
    <TabScreen title={t('tabs.Settings')}>
      <ProfileCard user={user} />
      <MenuGroup title={t('accounts.settings.appearance')} rows={appearanceRows} />
      <MenuGroup title={t('accounts.settings.account')} rows={accountRows} />
      <SignOutButton />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('accounts.settings.version', { version: formatDigits(appInfo.version) })}
      </AppText>

      <OptionSheet
        isVisible={openSheetName === 'language'}
        title={t('accounts.settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheetName === 'theme'}
        title={t('accounts.settings.theme')}
        options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`accounts.settings.themeMode.${value}`),
        }))}
        value={themeMode}
        onChange={setThemeMode}
        onClose={closeSheet}
      />
    </TabScreen>
  );
}
