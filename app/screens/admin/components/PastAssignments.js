import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import Section from '../../../components/Section.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** A user's earlier assignments, the latest first. */
export default function PastAssignments({ assignments }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAssignment } = useAssignmentText();
  if (assignments.length === 0) return null;

  return (
    <Section title={t('admin.users.pastAssignments')}>
      {[...assignments].reverse().map((assignment) => (
        <ListRow
          key={assignment.endedAtMs}
          icon="briefcase-clock-outline"
          tone="neutral"
          title={t(`role.${assignment.role}`)}
          subtitle={formatAssignment(assignment)}
          note={`${formatDate(assignment.startedAtMs)} – ${formatDate(assignment.endedAtMs)}`}
        />
      ))}
    </Section>
  );
}
