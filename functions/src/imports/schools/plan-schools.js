import { listChanges } from '../../../domain/index.js';
import { buildAreaCause } from '../areas/area-cells.js';
import { omitEmptyFields } from '../cells.js';
import { buildNameKey } from '../name-key.js';
import { fetchListedOwners } from '../owners.js';
import { planExistingRecord, planRejection } from '../outcomes.js';

const DEFAULTED_FIELDS = ['mmcCount', 'level'];

// Returns `{ upazila }` or `{ cause }`, and the `district` if that is known.
function locateSchool(cells, lookUpArea) {
  const districtQuery = { type: 'district', name: cells.district };
  const district = lookUpArea(districtQuery);
  if (!district) return { cause: buildAreaCause(districtQuery) };

  const upazilaQuery = { type: 'upazila', district, name: cells.upazila, nameBn: cells.upazilaBn };
  const upazila = lookUpArea(upazilaQuery);
  return upazila ? { district, upazila } : { district, cause: buildAreaCause(upazilaQuery) };
}

function planNewSchool({ cells, fields: listedFields }, areaResolver, { defaults }) {
  const { upazila, cause } = locateSchool(cells, areaResolver.resolveArea);
  const defaultedFields = DEFAULTED_FIELDS.filter((field) => listedFields[field] === null);
  const fields = { ...defaults, ...omitEmptyFields(listedFields) };
  const column = defaultedFields.find((field) => !fields[field]);

  if (cause) return { ...planRejection(cause), defaultedFields };
  if (column) return { ...planRejection({ code: 'missing_default', column }), defaultedFields };
  return { status: 'new', fields, upazila, defaultedFields };
}

// Primary schools have six-digit codes of their own, and many equal another institution's EIIN.
function isAnotherSchool(school, { name, level }, district) {
  const isElsewhere = district && district.id !== school.districtId;
  const isOtherKind = level && (level === 'primary') !== (school.level === 'primary');
  const storedNameKeys = [school.name, school.nameBn ?? ''].map(buildNameKey);
  return (isElsewhere || isOtherKind) && !storedNameKeys.includes(buildNameKey(name));
}

function planExistingSchool({ cells, fields: listedFields }, school, areaResolver, options) {
  // A row that will be skipped raises no question about its area, and creates none.
  const { district, upazila, cause } = locateSchool(cells, (query) =>
    options.updatesExisting
      ? areaResolver.resolveArea(query, school.areaId)
      : areaResolver.findArea(query, school.areaId),
  );
  const listedSchool = {
    name: listedFields.name,
    level: listedFields.level ?? options.defaults.level,
  };
  if (options.updatesExisting && isAnotherSchool(school, listedSchool, district)) {
    return planRejection({ code: 'another_school', value: school.name });
  }
  if (options.updatesExisting && cause) return planRejection(cause);

  const fields = omitEmptyFields({ ...listedFields, name: cells.name });
  const changes = listChanges(school, fields);
  if (upazila?.id !== school.areaId) {
    const from = areaResolver.getArea(school.areaId)?.name ?? null;
    changes.push({ field: 'upazila', from, to: upazila?.name ?? cells.upazila });
  }
  return { ...planExistingRecord(changes, options), fields, upazila, schoolId: school.id };
}

/** Fetches the stored schools that `rows` name. */
export async function fetchSchoolRecords({ db }, rows) {
  return { schoolsByEiin: await fetchListedOwners(db, 'eiin', rows) };
}

/** Adds to each parsed row its `status`, and what is needed to write it. */
export function planSchools(rows, { schoolsByEiin }, areaResolver, options) {
  function planRow(row) {
    if (row.cause) return planRejection(row.cause);
    const school = schoolsByEiin.get(row.fields.eiin);
    return school
      ? planExistingSchool(row, school, areaResolver, options)
      : planNewSchool(row, areaResolver, options);
  }
  return rows.map((row) => ({ ...row, ...planRow(row) }));
}
