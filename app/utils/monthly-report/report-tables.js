import { NO_VALUE } from '../dashboard/stats-text.js';
import { html } from './markup.js';

// A column is `{ title, getCell(row, index), width, className }`. `width` is a percentage, and the
// column without one takes the rest.
function createNumberColumn(title, width, getCell) {
  return { title, width, getCell, className: 'number' };
}

// Android repeats a table's head, with its `groupTitle`, on every page. iOS prints it once.
function renderTable({ columns, rows, groupTitle, footer }) {
  const renderColumn = ({ width }) => html`<col style="width: ${width ? `${width}%` : 'auto'}" />`;
  const renderTitle = ({ title, className }) => html`<th class="${className}">${title}</th>`;
  return html`<table>
    <colgroup>
      ${columns.map(renderColumn)}
    </colgroup>
    <thead>
      ${
        groupTitle &&
        html`<tr>
          <th class="group" colspan="${columns.length}">${groupTitle}</th>
        </tr>`
      }
      <tr>
        ${columns.map(renderTitle)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row, index) =>
          html`<tr>
            ${renderCells(columns, row, index)}
          </tr>`,
      )}
      ${footer}
    </tbody>
  </table>`;
}

function renderCells(columns, row, index) {
  return columns.map(
    ({ getCell, className }) => html`<td class="${className}">${getCell(row, index)}</td>`,
  );
}

/** Returns the table of a report's sub-areas, or of an upazila's schools, with their total. */
export function renderRankingTable({ ranking, rankedType, total }, text) {
  const { t, formatDigits, formatNumber, formatRank, formatScore, formatShare, getName } = text;
  const isSchoolRanking = rankedType === 'school';
  const createCountColumn = (titleKey, width, getCount) =>
    createNumberColumn(t(`dashboard.${titleKey}`), width, (row) => formatNumber(getCount(row)));

  const nameColumns = [
    { title: t('dashboard.column.rank'), width: 6, getCell: (row) => formatRank(row.rank) },
    { title: t('dashboard.column.name'), getCell: getName },
    isSchoolRanking && {
      title: t('dashboard.column.eiin'),
      width: 11,
      getCell: (row) => formatDigits(row.eiin),
    },
  ].filter(Boolean);
  const numberColumns = [
    !isSchoolRanking && createCountColumn('column.schoolCount', 9, (row) => row.schoolCount),
    createCountColumn('column.mmcCount', 11, (row) => row.mmcCount),
    createCountColumn('stat.activeMmc', 11, (row) => row.values.activeMmc),
    createNumberColumn(t('dashboard.column.activeShare'), 8, (row) => formatShare(row.activeShare)),
    createCountColumn('stat.classReports', 10, (row) => row.values.classReports),
    createCountColumn('stat.visits', 9, (row) => row.values.visits),
    createNumberColumn(t('dashboard.stat.averageScore'), 9, (row) => formatScore(row.values)),
  ].filter(Boolean);

  const footer = html`<tr class="total">
    <td colspan="${nameColumns.length}">${t('dashboard.column.total')}</td>
    ${renderCells(numberColumns, total)}
  </tr>`;
  return renderTable({ columns: [...nameColumns, ...numberColumns], rows: ranking, footer });
}

/** Returns one table of `schools` for each upazila, so that each can be passed on to its officer. */
export function renderSchoolTables(schools, text) {
  const { t, formatAreaName, formatDate, formatDigits, formatNumber, getName } = text;
  const formatLastReport = ({ lastReportAtMs }) =>
    lastReportAtMs === null ? t('dashboard.followUp.list.never') : formatDate(lastReportAtMs);
  const formatEquipment = ({ equipmentStatus }) =>
    equipmentStatus ? t(`reports.equipment.${equipmentStatus}`) : NO_VALUE;

  const columns = [
    {
      title: t('dashboard.column.serial'),
      width: 6,
      getCell: (_, index) => formatNumber(index + 1),
    },
    { title: t('dashboard.column.school'), getCell: getName },
    { title: t('dashboard.column.eiin'), width: 11, getCell: ({ eiin }) => formatDigits(eiin) },
    { title: t('dashboard.filter.level'), width: 17, getCell: ({ level }) => t(`level.${level}`) },
    { title: t('dashboard.column.lastReport'), width: 17, getCell: formatLastReport },
    { title: t('dashboard.column.equipment'), width: 15, getCell: formatEquipment },
  ];

  return [...new Set(schools.map((school) => school.upazila))].map((upazila) => {
    const rows = schools.filter((school) => school.upazila === upazila);
    const groupTitle = `${formatAreaName(upazila)}, ${getName(rows[0].district)}`;
    return renderTable({ columns, rows, groupTitle });
  });
}
