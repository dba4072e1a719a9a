import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import IconDisc from '../../../components/IconDisc.js';
import MapCard from '../../../components/MapCard.js';
import Notice from '../../../components/Notice.js';
import RowContent from '../../../components/RowContent.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

const MAP_HEIGHT = 140;

/** A school's registered details and its position. */
export default function SchoolSummary({ school, onAddPosition }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatDate, formatNumber, getName } = useFormatter();
  const { formatArea } = useAssignmentText();
  const hasPosition = school.lat !== null;

  const rows = [
    { label: t('admin.field.level'), value: t(`level.${school.level}`) },
    { label: t('admin.field.areaId'), value: formatArea(school.areaId) },
    { label: t('admin.field.mmcCount'), value: formatNumber(school.mmcCount) },
    hasPosition && { label: t('admin.field.position'), value: formatCoordinates(school) },
    { label: t('admin.field.createdAt'), value: formatDate(school.createdAtMs) },
  ].filter(Boolean);

  return (
    <>
      {school.isClosed && (
        <Notice
          tone="danger"
          icon="lock-outline"
          title={t('admin.schools.closedOn', { date: formatDate(school.closedAtMs) })}
          message={t('admin.schools.closedHint')}
        />
      )}
      <Card isRaised>
        <RowContent
          leading={<IconDisc icon="school-outline" size={56} />}
          title={school.name}
          subtitle={school.nameBn}
        />
        <DetailRows rows={rows} />
      </Card>
      {hasPosition && (
        <MapCard
          height={MAP_HEIGHT}
          label={`${t('admin.field.position')}: ${formatCoordinates(school)}`}
          pins={[
            {
              id: school.id,
              lat: school.lat,
              lng: school.lng,
              kind: 'school',
              label: getName(school),
            },
          ]}
        />
      )}
      {!hasPosition && !school.isClosed && (
        <Notice
          icon="map-marker-off-outline"
          message={t('admin.schools.noPosition')}
          actionLabel={t('admin.schools.addPosition')}
          onPress={onAddPosition}
        />
      )}
    </>
  );
}
