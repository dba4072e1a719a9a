import { isInAreas } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Notice from '../../components/Notice.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import Skeleton from '../../components/Skeleton.js';
import { useSchoolEntry } from '../../hooks/schools/useSchoolEntry.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import LastVisitFindings from './components/LastVisitFindings.js';
import SchoolEntry from './components/SchoolEntry.js';
import UnfinishedVisits from './components/UnfinishedVisits.js';

/** A school, for officers and reviewers. Outside the user's areas it has only its register entry. */
export default function SchoolDetail({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, areaIds } = useCurrentUser();
  const { formatDate, formatEiin } = useFormatter();
  const query = useSchoolEntry(route.params.schoolId);
  const school = query.data;
  const isInOwnAreas = Boolean(school) && isInAreas(school, areaIds);

  const actions = isInOwnAreas && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('officer.school.archive')}
        onPress={() => navigation.navigate('SchoolArchive', { school })}
      />
      {role === 'officer' && !school.closedAtMs && (
        <Button
          label={t('officer.school.recordVisit')}
          onPress={() => navigation.navigate('Capture', { kind: 'visit', school })}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={t('officer.school.title')}
      subtitle={school && formatEiin(school.eiin)}
      footer={actions}
      onRefresh={query.refetch}
      isRefreshing={query.isRefreshing}
    >
      <QueryView query={query} skeleton={<Skeleton variant="block" height={240} />}>
        {({ closedAtMs, lastVisitAtMs }) => (
          <>
            <SchoolEntry school={school} />
            {closedAtMs !== null && (
              <Notice
                icon="lock-outline"
                message={t('officer.school.closed', { date: formatDate(closedAtMs) })}
              />
            )}
            {!isInOwnAreas && (
              <Notice
                tone="info"
                icon="map-marker-off-outline"
                message={t('officer.school.outsideAreas')}
              />
            )}
            <UnfinishedVisits schoolId={school.id} />
            {isInOwnAreas && lastVisitAtMs !== null && <LastVisitFindings school={school} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
