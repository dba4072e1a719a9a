import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill.js';
import { countDaysSinceVisit, VISIT_INTERVAL_DAYS } from '../../../utils/visit-schedule.js';

const DUE_STYLE = { tone: 'warning', icon: 'calendar-clock-outline' };
const VISITED_STYLE = { tone: 'success', icon: 'calendar-check-outline' };

/** How long ago a school was visited; amber once it is due. */
export default function LastVisitPill({ school, todayKey }) {
  const { t } = useTranslation();
  const dayCount = countDaysSinceVisit(school, todayKey);

  function getLabel() {
    if (dayCount === Infinity) return t('officer.school.neverVisited');
    if (dayCount === 0) return t('officer.school.visitedToday');
    return t('officer.school.visitedDaysAgo', { count: dayCount });
  }

  return (
    <Pill {...(dayCount >= VISIT_INTERVAL_DAYS ? DUE_STYLE : VISITED_STYLE)} label={getLabel()} />
  );
}
