import { schoolFieldsSchema } from '../../../domain/index.js';
import { getAreaSignature, isAreaName } from '../areas/area-cells.js';
import { buildCellCause, cleanNumberCell, parseFields } from '../cells.js';
import { buildNameKey, isBangla } from '../name-key.js';
import { parseRows } from '../parse-rows.js';
import { deriveSchoolLevel } from './school-level.js';

// A list may leave these two to the admin's defaults.
const listedSchoolSchema = schoolFieldsSchema.safeExtend({
  level: schoolFieldsSchema.shape.level.nullable(),
  mmcCount: schoolFieldsSchema.shape.mmcCount.nullable(),
});

// Lists write 0 for an unknown position. A comma in a coordinate can only be a decimal comma.
function cleanCoordinateCell(cell = '') {
  const text = cell.replace(',', '.');
  return Number(text) === 0 ? null : text;
}

// The script decides which name a cell holds, so a Bangla list never replaces an English name.
function sortNamesByScript({ name, nameBn, ...otherCells }) {
  if (name && isBangla(name)) return { ...otherCells, nameBn: name };
  return { ...otherCells, ...(name && { name }), ...(nameBn && { nameBn }) };
}

function parseCells(listedCells) {
  const cells = sortNamesByScript(listedCells);
  const input = {
    eiin: cleanNumberCell(cells.eiin),
    name: cells.name ?? cells.nameBn,
    nameBn: cells.nameBn,
    level: deriveSchoolLevel(cells),
    mmcCount: cleanNumberCell(cells.mmcCount) ?? null,
    lat: cleanCoordinateCell(cells.lat),
    lng: cleanCoordinateCell(cells.lng),
  };
  const { fields, cause } = parseFields(listedSchoolSchema, input, listedCells);
  if (cause) return { cause };

  const invalidColumn = ['district', 'upazila'].find((column) => !isAreaName(cells[column]));
  return invalidColumn ? { cause: buildCellCause(cells, invalidColumn) } : { cells, fields };
}

function getSignature({ cells, fields: { level, mmcCount, lat, lng } }) {
  const [name, nameBn] = [cells.name ?? '', cells.nameBn ?? ''].map(buildNameKey);
  return { name, nameBn, ...getAreaSignature(cells), level, mmcCount, lat, lng };
}

/** Parses the table rows of a school list, as `parseRows` describes. */
export function parseSchoolRows(tableRows) {
  return parseRows(tableRows, { parseCells, keyField: 'eiin', getSignature });
}
