import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import RowContent from '../../../components/RowContent.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTodayKey } from '../../../hooks/useTodayKey.js';
import LastVisitPill from './LastVisitPill.js';

/** A school's entry in the register. */
export default function SchoolEntry({ school }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const { describeArea } = useAreas(school.areaPath);
  const { formatDate, formatDigits, formatNumber, getName } = useFormatter();
  const hasVisit = school.lastVisitAtMs !== null;

  const rows = [
    { label: t('officer.school.eiin'), value: formatDigits(school.eiin) },
    { label: t('officer.school.level'), value: t(`level.${school.level}`) },
    { label: t('officer.school.area'), value: describeArea(school.areaId) || '–' },
    { label: t('officer.school.mmcCount'), value: formatNumber(school.mmcCount) },
    {
      label: t('officer.school.lastVisit'),
      value: hasVisit ? formatDate(school.lastVisitAtMs) : t('officer.school.neverVisited'),
    },
  ];

  return (
    <Card isRaised>
      <RowContent icon="school-outline" title={getName(school)}>
        {hasVisit && <LastVisitPill school={school} todayKey={todayKey} />}
      </RowContent>
      <DetailRows rows={rows} />
    </Card>
  );
}
