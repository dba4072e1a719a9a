import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../components/ChipGroup.js';
import EmptyState from '../../components/EmptyState.js';
import QueryList from '../../components/QueryList.js';
import Screen from '../../components/Screen.js';
import { useAuditPages } from '../../hooks/admin/useAdminLists.js';
import { useAssignmentText } from '../../hooks/admin/useAssignmentText.js';
import AuditRow from './components/AuditRow.js';

const SUBJECT_TYPES = ['user', 'school', 'area'];

/** The audit log, or with a `subjectId` in the route, the history of one user, school or area. */
export default function AuditLogScreen({ route }) {
  const { subjectId = null, subjectName } = route.params ?? {};
  const { t } = useTranslation();
  const assignmentText = useAssignmentText();
  const [subjectType, setSubjectType] = useState(null);
  const query = useAuditPages({ subjectType, subjectId });

  const options = [
    { value: null, label: t('common.all') },
    ...SUBJECT_TYPES.map((value) => ({ value, label: t(`admin.audit.${value}.filter`) })),
  ];

  return (
    <Screen
      title={t(subjectId ? 'admin.audit.history' : 'admin.audit.title')}
      subtitle={subjectName ?? t('admin.audit.subtitle')}
      isScrollable={false}
    >
      <QueryList
        query={query}
        header={
          !subjectId && (
            <ChipGroup
              isScrollable
              options={options}
              value={subjectType}
              onChange={setSubjectType}
            />
          )
        }
        empty={
          <EmptyState
            drawing="archive"
            title={t('admin.audit.emptyTitle')}
            message={t('admin.audit.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <AuditRow
            showsChanges
            entry={item}
            assignmentText={assignmentText}
            opensSubject={!subjectId}
          />
        )}
      />
    </Screen>
  );
}
