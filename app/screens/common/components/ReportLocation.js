import { LOCATION_BADGES } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import MapCard from '../../../components/MapCard.js';
import Notice from '../../../components/Notice.js';
import Section from '../../../components/Section.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import AdoptLocationButton from './AdoptLocationButton.js';

/** Where the photo was taken, beside the school, on the map and in figures. */
export default function ReportLocation({ report, isReviewer }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatDistance, getName } = useFormatter();
  const { lat, lng, accuracyM, distanceFromSchoolM, schoolSnapshot: school } = report;
  if (lat === null) return null;

  const coordinates = formatCoordinates(report);
  const pins = [
    { id: 'capture', kind: 'report', lat, lng, accuracyM, label: t('review.location.pin') },
  ];
  const rows = [
    { label: t('review.location.coordinates'), value: coordinates },
    { label: t('review.location.accuracy'), value: `± ${formatDistance(accuracyM)}` },
  ];
  const isChecked = distanceFromSchoolM !== null;
  if (isChecked) {
    pins.push({
      id: 'school',
      kind: 'school',
      lat: school.lat,
      lng: school.lng,
      label: getName(school),
    });
    rows.push({ label: t('review.location.distance'), value: formatDistance(distanceFromSchoolM) });
  }

  const hasLocationBadge = report.badges.some((badge) => LOCATION_BADGES.includes(badge));
  const canAdopt = isReviewer && report.kind === 'visit' && !isChecked && !hasLocationBadge;

  return (
    <Section title={t('review.location.title')}>
      <MapCard pins={pins} label={t('review.location.map', { coordinates })} height={180} />
      <Card>
        <DetailRows rows={rows} />
      </Card>
      {!isChecked && (
        <Notice
          tone="neutral"
          icon="map-marker-question-outline"
          title={t('review.location.notChecked')}
          message={t('review.location.notCheckedReason')}
        />
      )}
      {canAdopt && <AdoptLocationButton report={report} />}
    </Section>
  );
}
