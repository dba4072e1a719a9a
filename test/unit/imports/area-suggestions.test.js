import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createAreaIndex } from '../../../functions/src/imports/areas/area-index.js';
import { planImport } from '../../../functions/src/imports/import-list.js';
import { parseSchoolRows } from '../../../functions/src/imports/schools/parse-school-rows.js';
import { SCHOOL_COLUMNS } from '../../../functions/src/imports/schools/school-columns.js';
import { buildCsv, buildDhakaUpazila, NO_ANSWERS, readRows } from '../../support/import-lists.js';

const STORED_SCHOOL = {
  id: 'shapla',
  eiin: '900100',
  name: 'Shapla School',
  level: 'secondary',
  areaId: 'savar',
  districtId: 'dhaka',
};

/** Returns the suggestion for each unmatched name, with the default options. */
async function listSuggestions(storedNames, lines) {
  const bytes = buildCsv('EIIN,Name,District,Upazila', ...lines);
  const list = {
    subject: 'schools',
    rowCount: lines.length,
    rows: parseSchoolRows(await readRows(bytes, SCHOOL_COLUMNS)),
    records: { schoolsByEiin: new Map([[STORED_SCHOOL.eiin, STORED_SCHOOL]]) },
    areaIndex: createAreaIndex(storedNames.map((name) => buildDhakaUpazila(name))),
  };
  const { unmatchedAreas } = planImport(list, NO_ANSWERS).summary;
  return unmatchedAreas.map(({ suggestedName }) => suggestedName);
}

const buildNewSchoolLine = (upazilaName) => `900200,Padma School,Dhaka,${upazilaName}`;

describe('a stored upazila is suggested', () => {
  for (const [difference, storedName, listedName] of [
    ['ছ written as s', 'Nasirabad', 'নাছিরাবাদ'],
    ['ং before ক', 'Shankarpur', 'শংকরপুর'],
    ['the silent m of Lakshmi', 'Lakshmiganj', 'লক্ষীগঞ্জ'],
    ['the aspiration of the first consonant', 'Dhulipara', 'দুলিপাড়া'],
    ['a leading "Char"', 'Gopalpur', 'চর গোপালপুর'],
    ['the name Kotwali for the Sadar', 'Kotwali', 'ঢাকা সদর'],
  ]) {
    test(`despite ${difference}`, async () => {
      const suggestions = await listSuggestions([storedName], [buildNewSchoolLine(listedName)]);
      assert.deepEqual(suggestions, [storedName]);
    });
  }

  test('when the skipped rows of the same name are registered there', async () => {
    const lines = ['900100,Shapla School,Dhaka,Ashulia', buildNewSchoolLine('Ashulia')];
    assert.deepEqual(await listSuggestions(['Savar'], lines), ['Savar']);
  });
});

describe('a stored upazila is not suggested', () => {
  test('when both the first aspiration and the first vowel differ', async () => {
    assert.deepEqual(await listSuggestions(['Dhamrai'], [buildNewSchoolLine('ডেমরা')]), [null]);
  });

  test('for a Kotwali thana beside the Sadar', async () => {
    const suggestions = await listSuggestions(['Dhaka Sadar'], [buildNewSchoolLine('Kotwali')]);
    assert.deepEqual(suggestions, [null]);
  });
});
