import { buildAreaCause, findBuiltInDistrict } from '../areas/area-cells.js';
import { removeTypeWord } from '../areas/area-names.js';
import { readTable } from '../files/read-table.js';
import { parseSchoolRows } from './parse-school-rows.js';
import { SCHOOL_COLUMNS } from './school-columns.js';

/**
 * Checks a school list as far as is possible without a database. Returns its valid `schools`,
 * each EIIN once, and its `rejectedRows`.
 */
export async function validateSchoolList(bytes, limits) {
  const rows = parseSchoolRows(await readTable(bytes, { columns: SCHOOL_COLUMNS, limits }));
  const schools = [];
  const rejectedRows = [];

  for (const row of rows) {
    const { cells, fields, cause } = row;
    const district = cause ? null : findBuiltInDistrict(cells.district);
    if (district) {
      const { eiin, name, level } = fields;
      const upazilaName = removeTypeWord(cells.upazila);
      schools.push({ eiin, name, level, districtId: district.id, upazilaName });
    } else {
      const districtCause = buildAreaCause({ type: 'district', name: cells.district });
      rejectedRows.push({ ...row, cause: cause ?? districtCause });
    }
  }
  return { schools, rejectedRows };
}
