import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RowContent from '../../../components/RowContent.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { formatAuditChanges } from '../../../utils/audit-changes.js';
import AuditChanges from './AuditChanges.js';

const ACTION_STYLES = {
  created: { icon: 'plus', tone: 'success' },
  updated: { icon: 'pencil-outline', tone: 'info' },
  imported: { icon: 'file-upload-outline', tone: 'success' },
  transferred: { icon: 'swap-horizontal', tone: 'info' },
  passwordReset: { icon: 'lock-reset', tone: 'warning' },
  closed: { icon: 'lock-outline', tone: 'danger' },
  reopened: { icon: 'lock-open-variant-outline', tone: 'success' },
  deactivated: { icon: 'account-cancel-outline', tone: 'danger' },
  reactivated: { icon: 'account-check-outline', tone: 'success' },
};

const SUBJECT_ROUTES = {
  area: { routeName: 'Areas', idParameter: 'areaId' },
  school: { routeName: 'SchoolRecord', idParameter: 'schoolId' },
  user: { routeName: 'UserRecord', idParameter: 'userId' },
};

/** One audit entry in words. With `opensSubject`, a tap opens the user, school or area. */
export default function AuditRow({ entry, assignmentText, opensSubject, showsChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { action, details, subjectId, subjectType } = entry;
  const { routeName, idParameter } = SUBJECT_ROUTES[subjectType];
  const openSubject = () => navigation.navigate(routeName, { [idParameter]: subjectId });
  const actorName = entry.actorName ?? t('admin.audit.commandLine');

  return (
    <Card onPress={opensSubject && subjectId ? openSubject : undefined}>
      <RowContent
        {...ACTION_STYLES[action]}
        title={entry.subjectName}
        subtitle={t(`admin.audit.${subjectType}.${action}`, { replace: details ?? {} })}
      />
      {showsChanges && (
        <AuditChanges changes={formatAuditChanges(entry, { t, formatter, assignmentText })} />
      )}
      <AppText variant="caption" color="textSecondary">
        {`${actorName} · ${formatter.formatRelativeDateTime(entry.createdAtMs)}`}
      </AppText>
    </Card>
  );
}
