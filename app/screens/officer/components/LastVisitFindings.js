import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice.js';
import Section from '../../../components/Section.js';
import Skeleton from '../../../components/Skeleton.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import { useGetLastVisitQuery } from '../../../store/officer-api.js';
import { toFindings } from '../../../utils/visit-schedule.js';
import FindingsCard from './FindingsCard.js';

/** The findings of a visited school's last visit, which may still be in this phone's outbox. */
export default function LastVisitFindings({ school: { localVisit, ...school } }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const {
    data: findings,
    error,
    refetch,
  } = useGetLastVisitQuery({ uid: user.id, school }, { skip: Boolean(localVisit) });

  function renderFindings() {
    if (localVisit) {
      return (
        <FindingsCard findings={toFindings(localVisit, user.name)} status={localVisit.status} />
      );
    }
    if (findings) return <FindingsCard findings={findings} />;
    if (!error) return <Skeleton variant="block" />;
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message={t('officer.findings.notSaved')}
        actionLabel={t('common.retry')}
        onPress={refetch}
      />
    );
  }

  return <Section title={t('officer.findings.title')}>{renderFindings()}</Section>;
}
