import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import { useServices } from '../../../hooks/useServices.js';
import HelpTopic from './HelpTopic.js';

// `requestKey` labels the action for the states in which the system can still show its own prompt.
const STATES = {
  granted: { tone: 'success' },
  undetermined: { tone: 'warning', requestKey: 'allow' },
  disabled: { tone: 'danger', requestKey: 'turnOn', offersSettings: true },
  approximate: { tone: 'danger', offersSettings: true },
  denied: { tone: 'danger', offersSettings: true },
};

/** The help `topic` 'camera' or 'location'. `permission` is the result of usePermissionState. */
export default function PermissionHelp({ topic, icon, permission, children }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { state, requestPermission } = permission;
  const { tone = 'neutral', requestKey, offersSettings } = STATES[state] ?? {};
  const label = state ? t(`accounts.help.${topic}.state.${state}`) : t('accounts.help.checking');

  return (
    <HelpTopic topic={topic} icon={icon} status={{ tone, label }}>
      {children}
      {requestKey && (
        <Button
          label={t(`accounts.help.${topic}.${requestKey}`)}
          size="small"
          onPress={requestPermission}
        />
      )}
      {offersSettings && (
        <Button
          label={t('common.openSettings')}
          icon="cog-outline"
          size="small"
          variant={requestKey ? 'secondary' : 'primary'}
          onPress={openSystemSettings}
        />
      )}
    </HelpTopic>
  );
}
