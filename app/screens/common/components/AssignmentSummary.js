import { useTranslation } from 'react-i18next';

import RowContent from '../../../components/RowContent.js';
import { useOwnSchool } from '../../../hooks/schools/useOwnSchool.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

function SchoolSummary() {
  const { t } = useTranslation();
  const { formatEiin, getName } = useFormatter();
  const { data: school, error } = useOwnSchool();
  const placeholder = error ? t('query.failedTitle') : t('common.loading');

  return (
    <RowContent
      icon="school-outline"
      title={school ? getName(school) : t('accounts.settings.school')}
      subtitle={school ? formatEiin(school.eiin) : placeholder}
    />
  );
}

function AreasSummary({ areaIds }) {
  const { t } = useTranslation();
  const { query, describeArea } = useAreas();
  const placeholder = query.error ? t('query.failedTitle') : t('common.loading');

  return (
    <RowContent
      icon="map-marker-radius-outline"
      title={t('accounts.settings.areas')}
      subtitle={query.data ? areaIds.map(describeArea).join(' · ') : placeholder}
    />
  );
}

/** The school or the areas of the signed-in `user`. An admin has neither. */
export default function AssignmentSummary({ user }) {
  if (user.schoolId) return <SchoolSummary />;
  return user.areaIds.length > 0 ? <AreasSummary areaIds={user.areaIds} /> : null;
}
