import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import Notice from '../../../components/Notice.js';
import PillRow from '../../../components/PillRow.js';
import RowContent from '../../../components/RowContent.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

const PERMISSION_ICONS = { camera: 'camera-outline', location: 'crosshairs-gps' };
const PERMISSION_TONES = { granted: 'success', undetermined: 'neutral', unknown: 'neutral' };
const PLATFORM_NAMES = { android: 'Android', ios: 'iOS' };

/** The state of one user's phone in words. With `opensUser`, a tap opens that user. */
export default function DiagnosticsCard({ diagnostics, opensUser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDigits, formatNumber, formatRelativeDateTime } = useFormatter();
  const {
    appVersion,
    createdAtMs,
    errorCodes,
    permissions,
    platform,
    queueCounts,
    role,
    userId,
    userName,
  } = diagnostics;

  const pills = Object.entries(permissions).map(([name, state]) => ({
    tone: PERMISSION_TONES[state] ?? 'danger',
    icon: PERMISSION_ICONS[name],
    label: t(`admin.diagnostics.${name}`, { state: t(`admin.diagnostics.state.${state}`) }),
  }));
  const rows = [
    ...Object.entries(queueCounts).map(([status, count]) => ({
      label: t(`admin.diagnostics.queue.${status}`),
      value: formatNumber(count),
    })),
    {
      label: t('admin.diagnostics.appVersion'),
      value: `${formatDigits(appVersion)} · ${PLATFORM_NAMES[platform] ?? platform}`,
    },
  ];
  // Only the codes are sent, so the values that a message names are unknown.
  const errorMessages = new Set(
    errorCodes.map((code) =>
      t([`errors.${code}`, 'errors.server_error'], { missingInterpolationHandler: () => '…' }),
    ),
  );

  return (
    <Card onPress={opensUser ? () => navigation.navigate('UserRecord', { userId }) : undefined}>
      <RowContent
        leading={<Avatar name={userName} size={44} />}
        title={userName}
        subtitle={[role && t(`role.${role}`), formatRelativeDateTime(createdAtMs)]
          .filter(Boolean)
          .join(' · ')}
        showsChevron={opensUser}
      />
      <PillRow pills={pills} />
      <DetailRows rows={rows} />
      {errorMessages.size > 0 && (
        <Notice
          title={t('admin.diagnostics.recentErrors')}
          message={[...errorMessages].map((message) => `• ${message}`).join('\n')}
        />
      )}
    </Card>
  );
}
