import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createAreaIndex } from '../../../functions/src/imports/areas/area-index.js';
import { createAreaResolver } from '../../../functions/src/imports/areas/area-resolver.js';
import { parseSchoolRows } from '../../../functions/src/imports/schools/parse-school-rows.js';
import { planSchools } from '../../../functions/src/imports/schools/plan-schools.js';
import { SCHOOL_COLUMNS } from '../../../functions/src/imports/schools/school-columns.js';
import { deriveSchoolLevel } from '../../../functions/src/imports/schools/school-level.js';
import { buildCsv, buildDhakaUpazila, readRows } from '../../support/import-lists.js';

const HEADER = 'EIIN,Name,District,Upazila,Level,MMC,Lat,Lng';
const DEFAULTS = { mmcCount: 1, level: 'combined' };
const UPDATE = { updatesExisting: true };
const STORED_SCHOOL = {
  id: 'shapla',
  eiin: '900100',
  name: 'Shapla School',
  nameBn: null,
  level: 'secondary',
  mmcCount: 3,
  lat: 23.85,
  lng: 90.26,
  areaId: 'savar',
  districtId: 'dhaka',
};

async function planLines(lines, options) {
  const rows = parseSchoolRows(await readRows(buildCsv(HEADER, ...lines), SCHOOL_COLUMNS));
  const records = { schoolsByEiin: new Map([[STORED_SCHOOL.eiin, STORED_SCHOOL]]) };
  const areaResolver = createAreaResolver(createAreaIndex([buildDhakaUpazila('Savar')]), []);
  const entries = planSchools(rows, records, areaResolver, { defaults: DEFAULTS, ...options });
  return { entries, areaGroups: areaResolver.listGroups() };
}

const planLine = async (line, options) => (await planLines([line], options)).entries[0];

describe('the level', () => {
  const CASES = [
    ['SCHOOL', 'Junior Secondary', 'secondary'],
    ['SCHOOL', 'Govt. Primary', 'primary'],
    ['SCHOOL & COLLEGE', 'Higher Secondary', 'combined'],
    ['COLLEGE', 'Degree (Pass)', 'higher_secondary'],
    ['Madrasa', 'Dakhil', 'secondary'],
    ['Madrasa', 'Alim', 'combined'],
    ['Technical', 'H.S.C. (Vocational)', 'higher_secondary'],
    ['Technical', 'Diploma', null],
    ['School', '', null],
    ['Govt. College', '', 'higher_secondary'],
    ['ডিগ্রী কলেজ', '', 'higher_secondary'],
    ['উচ্চ বিদ্যালয় ও কলেজ', '', 'combined'],
    ['', 'উচ্চ মাধ্যমিক', 'higher_secondary'],
    ['স্কুল অ্যান্ড কলেজ', '', 'combined'],
  ];
  for (const [type, level, expected] of CASES) {
    test(`of type "${type}" and level "${level}" is ${expected}`, () => {
      assert.equal(deriveSchoolLevel({ type, level }), expected);
    });
  }
});

describe('a new school', () => {
  for (const cell of ['৯০০১০১', '900101.0', '"9,00,101"', "'900101", '9.00101E+05']) {
    test(`takes ${cell} as its EIIN`, async () => {
      assert.equal((await planLine(`${cell},Padma,Dhaka,Savar`)).fields.eiin, '900101');
    });
  }

  test('takes a default only for a value that its row lacks', async () => {
    const { fields } = await planLine('900101,Padma,Dhaka,Savar,,৪');
    assert.deepEqual([fields.mmcCount, fields.level], [4, 'combined']);
  });

  test('is rejected while a default that it needs is missing', async () => {
    const { cause } = await planLine('900101,Padma,Dhaka,Savar,,4', { defaults: {} });
    assert.deepEqual(cause, { code: 'missing_default', column: 'level' });
  });

  test('reads a position with decimal commas', async () => {
    const { fields } = await planLine('900101,Padma,Dhaka,Savar,,,"23,5","90,25"');
    assert.deepEqual([fields.lat, fields.lng], [23.5, 90.25]);
  });

  test('has no position for the coordinates 0, 0', async () => {
    const { status, fields } = await planLine('900101,Padma,Dhaka,Savar,,,0,0');
    assert.deepEqual([status, fields.lat], ['new', undefined]);
  });

  const REJECTIONS = [
    ['a five-digit EIIN', '90010,Padma,Dhaka,Savar', 'invalid_value eiin'],
    ['no name', '900101,,Dhaka,Savar', 'missing_value name'],
    ['a name saved as question marks', '900101,???? ???,Dhaka,Savar', 'lost_text name'],
    ['an unknown district', '900101,Padma,Atlantis,Savar', 'unknown_area district'],
    ['an unknown upazila', '900101,Padma,Dhaka,Dohar', 'unknown_area upazila'],
    ['a code for an upazila', '900101,Padma,Dhaka,2672', 'invalid_value upazila'],
    ['no classrooms', '900101,Padma,Dhaka,Savar,,0', 'invalid_value mmcCount'],
    ['swapped coordinates', '900101,Padma,Dhaka,Savar,,,90.2,23.8', 'invalid_value lat'],
  ];
  for (const [description, line, expected] of REJECTIONS) {
    test(`is rejected for ${description}`, async () => {
      const { status, cause } = await planLine(line);
      assert.equal(`${status} ${cause.code} ${cause.column}`, `rejected ${expected}`);
    });
  }
});

describe('rows that repeat an EIIN', () => {
  test("are merged when they agree, and fill each other's empty cells", async () => {
    const { entries } = await planLines([
      '900101,Padma School,Dhaka,Savar',
      '900101,PADMA SCHOOL,Dacca,Savar Upazila,,7',
    ]);
    assert.deepEqual(
      entries.map(({ fields }) => [fields.name, fields.mmcCount]),
      [['Padma School', 7]],
    );
  });

  test('are all rejected when they conflict, each naming the other', async () => {
    const { entries } = await planLines(['900101,Padma,Dhaka,Savar', '900101,Meghna,Dhaka,Savar']);
    assert.deepEqual(
      entries.map(({ cause }) => cause),
      [3, 2].map((otherRowNumber) => ({ code: 'eiin_conflict', column: 'name', otherRowNumber })),
    );
  });
});

describe('a registered school', () => {
  test('is skipped, with its differences, unless the admin chooses to update', async () => {
    const { status, changes } = await planLine('900100,Shapla School,Dhaka,Savar,,5');
    assert.equal(status, 'skipped');
    assert.deepEqual(changes, [{ field: 'mmcCount', from: 3, to: 5 }]);
  });

  test('is not changed by a default or an empty cell', async () => {
    assert.equal((await planLine('900100,Shapla School,Dhaka,Savar', UPDATE)).status, 'unchanged');
  });

  test('keeps its English name when a Bangla list updates it', async () => {
    const { changes } = await planLine('900100,শাপলা স্কুল,ঢাকা,Savar', UPDATE);
    assert.deepEqual(changes, [{ field: 'nameBn', from: null, to: 'শাপলা স্কুল' }]);
  });

  test('adds no unmatched area while it is skipped', async () => {
    assert.deepEqual((await planLines(['900100,Shapla School,Dhaka,Ashulia'])).areaGroups, []);
  });

  test('is not overwritten by a primary school that has the same number', async () => {
    const { cause } = await planLine('900100,Kadam Primary School,Dhaka,Savar,Primary', UPDATE);
    assert.deepEqual(cause, { code: 'another_school', value: 'Shapla School' });
  });

  test('is not overwritten by a school that is primary by default', async () => {
    const options = { ...UPDATE, defaults: { mmcCount: 1, level: 'primary' } };
    const { cause } = await planLine('900100,Padma School,Dhaka,Savar', options);
    assert.equal(cause.code, 'another_school');
  });

  test('is not overwritten by a school of another name and district', async () => {
    const { cause } = await planLine('900100,Surma School,Sylhet,Sadar', UPDATE);
    assert.equal(cause.code, 'another_school');
  });
});
