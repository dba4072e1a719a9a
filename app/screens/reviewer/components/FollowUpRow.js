import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import Pill from '../../../components/Pill.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** A school that needs attention, with its last report and broken equipment. It opens the school. */
export default function FollowUpRow({ school, areaName }) {
  const { id, eiin, lastReportAtMs, lastVisit } = school;
  const { t } = useTranslation();
  const { formatDate, formatEiin, getName } = useFormatter();
  const navigation = useNavigation();

  const lastReportLabel =
    lastReportAtMs === null
      ? t('dashboard.followUp.neverReported')
      : t('dashboard.followUp.lastReport', { date: formatDate(lastReportAtMs) });

  return (
    <ListRow
      title={getName(school)}
      subtitle={`${formatEiin(eiin)} · ${areaName}`}
      onPress={() => navigation.navigate('SchoolDetail', { schoolId: id })}
    >
      <Pill tone="warning" icon="clock-outline" label={lastReportLabel} />
      {lastVisit?.equipmentStatus === 'not_working' && (
        <Pill
          tone="danger"
          icon="projector-off"
          label={t('dashboard.followUp.notWorking', { date: formatDate(lastVisit.capturedAtMs) })}
        />
      )}
    </ListRow>
  );
}
