import {
  BANGLADESH_OFFSET_MS,
  calculateAverageScore,
  formatDateKey,
} from '@pathchitra/functions/domain';
import Papa from 'papaparse';

import { toPercentage } from '../dashboard/ranking.js';
import { createReportText } from './report-text.js';

// Without it, Excel reads the file in the system's legacy code page and Bangla is unreadable.
const BYTE_ORDER_MARK = '\uFEFF';

// The default pattern of papaparse misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

function formatIsoDateTime(epochMs) {
  return new Date(epochMs + BANGLADESH_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}

// Numbers and dates keep ASCII digits in both languages, or a spreadsheet would take them as text.
// The month and the creation time are columns, so that the file stays one sortable table.
function listColumns({ period, createdAtMs }, { t, getName }) {
  const createdAt = formatIsoDateTime(createdAtMs);
  return [
    ['dashboard.column.eiin', (school) => school.eiin],
    ['dashboard.column.school', getName],
    ['areaType.district', (school) => getName(school.district)],
    ['areaType.upazila', (school) => getName(school.upazila)],
    ['dashboard.filter.level', (school) => t(`level.${school.level}`)],
    ['dashboard.column.mmcCount', (school) => school.mmcCount],
    ['dashboard.stat.activeMmc', ({ values }) => values.activeMmc],
    [
      'dashboard.column.activePercentage',
      ({ activeShare }) => activeShare && toPercentage(activeShare),
    ],
    ['dashboard.column.activeMmcDaySum', ({ values }) => values.activeMmcDaySum],
    ['dashboard.stat.classReports', ({ values }) => values.classReports],
    ['dashboard.column.flaggedClassReports', ({ values }) => values.flaggedClassReports],
    ['dashboard.stat.visits', ({ values }) => values.visits],
    ['dashboard.column.flaggedVisits', ({ values }) => values.flaggedVisits],
    ['dashboard.column.evaluationCount', ({ values }) => values.evaluationCount],
    ['dashboard.stat.averageScore', ({ values }) => calculateAverageScore(values)],
    [
      'dashboard.column.lastReport',
      ({ lastReportAtMs }) => lastReportAtMs && formatDateKey(lastReportAtMs),
    ],
    [
      'dashboard.column.equipment',
      ({ equipmentStatus }) => equipmentStatus && t(`reports.equipment.${equipmentStatus}`),
    ],
    ['dashboard.filter.month', () => period.key],
    ['dashboard.column.createdAt', () => createdAt],
  ];
}

/** Returns the CSV text of a result of `fetchMonthlyReport`, with one row for each school. */
export function buildReportCsv(report, { language }) {
  const text = createReportText(report, language);
  const columns = listColumns(report, text);
  const rows = [
    columns.map(([titleKey]) => text.t(titleKey)),
    ...report.schools.map((school) => columns.map(([, getCell]) => getCell(school))),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA_START });
}
