import { MAX_ACCURACY_M } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../hooks/useFormatter.js';
import BadgePills from './BadgePills.js';
import Pill from './Pill.js';

/** The accuracy of a position. A null `accuracyM` means none, or none yet while `isLocating`. */
export default function AccuracyPill({ accuracyM, isLocating = false }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  if (accuracyM === null && isLocating)
    return <Pill icon="crosshairs" label={t('capture.gps.locating')} />;
  if (accuracyM === null) return <BadgePills report={{ badges: ['no_location'] }} />;
  if (accuracyM > MAX_ACCURACY_M)
    return <BadgePills report={{ badges: ['weak_gps'], accuracyM }} />;
  return <Pill tone="success" icon="crosshairs-gps" label={`± ${formatDistance(accuracyM)}`} />;
}
