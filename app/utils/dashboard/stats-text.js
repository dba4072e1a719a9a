import { calculateAverageScore, SCORE_RANGE } from '@pathchitra/functions/domain';

import { getCommonAreaType } from './area-scope.js';
import { toPercentage } from './ranking.js';

/** The placeholder for a share or an average whose denominator is zero. */
export const NO_VALUE = '–';

const DIVISION_COUNT = 8;
const DEFINITION_KEYS = ['activeMmc', 'period', 'dailyAverage', 'flagged', 'registered'];

/** Returns the wording of areas, periods and statistics that the screens and the PDF share. */
export function createStatsText(
  t,
  { formatLongDate, formatMonth, formatNumber, formatShortDate, getName },
) {
  const formatAreaName = (area) => t(`dashboard.areaName.${area.type}`, { name: getName(area) });

  function formatScopeName({ area, areas }) {
    if (area) return formatAreaName(area);
    const type = getCommonAreaType(areas);
    if (type === 'division' && areas.length === DIVISION_COUNT) return t('dashboard.wholeCountry');
    return t(`dashboard.areaCount.${type}`, { areaCount: areas.length });
  }

  function formatPeriod({ type, fromMs, toMs }) {
    if (type === 'day') return formatLongDate(fromMs);
    if (type === 'month') return formatMonth(fromMs);
    return `${formatShortDate(fromMs)} – ${formatShortDate(toMs - 1)}`;
  }

  function formatScore(values) {
    const averageScore = calculateAverageScore(values);
    return averageScore === null ? NO_VALUE : formatNumber(averageScore, 1);
  }

  function formatFlagged(kind, count, flaggedCount) {
    return flaggedCount > 0 ? t(`dashboard.stat.flagged.${kind}`, { count, flaggedCount }) : null;
  }

  /** Lists the four statistics as the props of StatTile. `dailyAverage` is null for a single day. */
  function listStatistics({ values, mmcCount, dailyAverage }) {
    const { activeMmc, classReports, visits, evaluationCount } = values;
    const isEmpty = classReports + visits + evaluationCount === 0;
    const showsDetails = dailyAverage !== null;
    return [
      {
        gradient: 'violet',
        icon: 'projector-screen-outline',
        label: t('dashboard.stat.activeMmc'),
        value: formatNumber(activeMmc),
        suffix: t('dashboard.stat.outOf', { total: mmcCount }),
        caption:
          showsDetails &&
          t('dashboard.stat.dailyAverage', { average: formatNumber(dailyAverage, 1) }),
      },
      {
        gradient: 'blue',
        icon: 'camera-outline',
        label: t('dashboard.stat.classReports'),
        value: formatNumber(classReports),
        caption: formatFlagged('class', classReports, values.flaggedClassReports),
      },
      {
        gradient: 'green',
        icon: 'clipboard-check-outline',
        label: t('dashboard.stat.visits'),
        value: formatNumber(visits),
        caption: formatFlagged('visit', visits, values.flaggedVisits),
      },
      {
        gradient: 'pink',
        icon: 'star-outline',
        label: t('dashboard.stat.averageScore'),
        value: isEmpty ? formatNumber(0) : formatScore(values),
        suffix: evaluationCount > 0 && t('dashboard.stat.outOf', { total: SCORE_RANGE.max }),
        caption: showsDetails && t('dashboard.stat.evaluations', { count: evaluationCount }),
      },
    ];
  }

  return {
    formatAreaName,
    formatLevel: (level) => (level ? t(`level.${level}`) : t('dashboard.filter.allLevels')),
    formatPeriod,
    formatRank: (rank) => (rank === null ? NO_VALUE : formatNumber(rank)),
    formatScopeName,
    formatScore,
    formatShare: (share) => (share === null ? NO_VALUE : `${formatNumber(toPercentage(share))}%`),
    listDefinitions: () => DEFINITION_KEYS.map((key) => t(`dashboard.definitions.${key}`)),
    listStatistics,
  };
}
