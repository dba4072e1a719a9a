import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { usePermissionState } from '../../hooks/accounts/usePermissionState.js';
import { useSendDiagnostics } from '../../hooks/accounts/useSendDiagnostics.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import DiagnosticsButton from './components/DiagnosticsButton.js';
import GpsStatusNotice from './components/GpsStatusNotice.js';
import HelpTopic from './components/HelpTopic.js';
import PermissionHelp from './components/PermissionHelp.js';
import SchoolHelp from './components/SchoolHelp.js';
import UploadHelp from './components/UploadHelp.js';

/** Answers to common problems, each with the phone's state. It needs no network and no session. */
export default function Help({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const camera = usePermissionState('camera');
  const location = usePermissionState('location');
  const sendDiagnostics = useSendDiagnostics({ camera: camera.state, location: location.state });

  return (
    <Screen title={t('accounts.help.title')} subtitle={t('accounts.help.subtitle')}>
      {!user && (
        <HelpTopic topic="signIn" icon="account-key-outline">
          <Button
            label={t('accounts.signIn.useCode')}
            size="small"
            onPress={() => navigation.navigate('CodeSignIn', { resetsPassword: false })}
          />
        </HelpTopic>
      )}
      <PermissionHelp topic="location" icon="crosshairs-gps" permission={location}>
        {location.state === 'granted' && <GpsStatusNotice />}
      </PermissionHelp>
      <PermissionHelp topic="camera" icon="camera-outline" permission={camera} />
      <UploadHelp />
      <SchoolHelp onReport={() => sendDiagnostics('wrong_assignment')} />

      <Section title={t('accounts.diagnostics.title')}>
        <AppText variant="small" color="textSecondary">
          {t('accounts.diagnostics.message')}
        </AppText>
        <DiagnosticsButton
          label={t('accounts.diagnostics.send')}
          icon="stethoscope"
          size="medium"
          sentMessage={t('accounts.diagnostics.sent')}
          onSend={sendDiagnostics}
        />
      </Section>
    </Screen>
  );
}
