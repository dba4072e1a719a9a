import { createI18n } from '../../app/locales/index.js';
import { describeCause, describeChange, describeRowPosition } from '../../app/utils/import-text.js';
import { CodedError, countImportStatuses } from '../../functions/domain/index.js';

// The commands word each problem as the English app does.
const { t } = createI18n('en');

/** Returns the message of an error, with the remedy when it concerns the file. */
export function formatError(error) {
  const isFileError = error instanceof CodedError && error.code.startsWith('import_');
  return isFileError ? t(`errors.${error.code}`, error.details) : error.message;
}

/** Returns the cause of a rejected row, after its sheet's name when there are several sheets. */
export function formatCause({ sheetName, cause }) {
  return [sheetName, describeCause(t, cause)].filter(Boolean).join(': ');
}

/** Returns one line for an entry: its position, status, identifier, and cause or differences. */
export function formatEntry(entry) {
  const { status, cells, cause, changes = [] } = entry;
  const details = cause
    ? [describeCause(t, cause)]
    : changes.map((change) => describeChange(t, change));
  const parts = [describeRowPosition(t, entry), status, cells.phone ?? cells.eiin, ...details];
  return parts.filter(Boolean).join(' | ');
}

/** Returns one line for an unmatched area name, which it spells as `--map-area` expects. */
export function formatUnmatchedArea({ type, parentId, name, rowCount, suggestedName }) {
  const suggestion = suggestedName ? `, suggestion: ${suggestedName}` : '';
  return `  ${parentId ?? type}/${name} (${t('imports.file.rowCount', { count: rowCount })}${suggestion})`;
}

/** Returns the line that accounts for every row of a file. */
export function formatCounts(entries, { rowCount, mergedRowCount }) {
  const counts = Object.entries(countImportStatuses(entries)).map(
    ([status, count]) => `${count} ${status}`,
  );
  return `${rowCount} rows: ${counts.join(', ')}, ${mergedRowCount} merged repeats.`;
}
