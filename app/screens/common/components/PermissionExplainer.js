import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Card from '../../../components/Card.js';
import EmptyState from '../../../components/EmptyState.js';
import RowContent from '../../../components/RowContent.js';
import Screen from '../../../components/Screen.js';
import { useServices } from '../../../hooks/useServices.js';

const PERMISSION_ICONS = { camera: 'camera-off-outline', location: 'map-marker-off-outline' };

/** Blocks capture, and says which of the `states` of `useCapturePermissions` to change, and how. */
export default function PermissionExplainer({ states, onRequest }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('capture.permissions.askAgain')} onPress={onRequest} />
      <Button label={t('common.openSettings')} onPress={openSystemSettings} />
    </ButtonRow>
  );

  return (
    <Screen title={t('capture.permissions.screenTitle')} footer={footer}>
      <EmptyState
        drawing={states.camera === 'granted' ? 'location' : 'camera'}
        title={t('capture.permissions.title')}
      />
      <Card>
        {Object.entries(states).map(([name, state]) => (
          <RowContent
            key={name}
            icon={state === 'granted' ? 'check' : PERMISSION_ICONS[name]}
            tone={state === 'granted' ? 'success' : 'danger'}
            title={t(`capture.permissions.${name}.title`)}
            subtitle={t(`capture.permissions.${name}.${state}`)}
          />
        ))}
      </Card>
      <AppText variant="small" color="textSecondary" align="center">
        {t('capture.permissions.message')}
      </AppText>
    </Screen>
  );
}
