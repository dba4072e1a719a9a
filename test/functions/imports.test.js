import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { before, describe, test } from 'node:test';

import { chooseSuggestedAreas, IMPORT_BATCH_SIZES } from '@pathchitra/functions/domain';

import { createImportsService } from '../../app/services/firebase/imports.js';
import { writeImport } from '../../functions/src/imports/import-list.js';
import { fetchAuditEntries } from '../support/administration.js';
import { signInAs } from '../support/client.js';
import {
  createArea,
  createAreaTree,
  createEiin,
  createSchool,
  createUser,
  fetchMatchingRecords,
  fetchStoredRecord,
} from '../support/factories.js';
import { runListCommand } from '../support/import-commands.js';
import { buildCsv } from '../support/import-lists.js';
import {
  CSV_HEADERS,
  importLines,
  IMPORT_OPTIONS,
  planLines,
  IMPORT_REQUEST,
} from '../support/import-runs.js';
import { serverContext } from '../support/server.js';

let district;
let upazila;

before(async () => {
  ({ district, upazila } = await createAreaTree());
});

function buildSchoolLine({
  eiin = createEiin(),
  name = 'Padma School',
  districtName = district.name,
  upazilaName = upazila.name,
}) {
  return [eiin, name, districtName, upazilaName].join(',');
}

describe('the import functions', () => {
  test("store an admin's list only when its previewed rows are sent back", async () => {
    const imports = createImportsService(await signInAs(await createUser({ role: 'admin' })));
    const eiin = createEiin();
    const base64 = buildCsv(CSV_HEADERS.schools, buildSchoolLine({ eiin })).toString('base64');
    const request = { subject: 'schools', fileName: 'list.csv', options: IMPORT_OPTIONS };

    const { entries } = await imports.previewImport({ ...request, base64 });
    assert.deepEqual(await fetchMatchingRecords('schools', 'eiin', eiin), []);

    await imports.importEntries({ ...request, entries });
    const [storedSchool] = await fetchMatchingRecords('schools', 'eiin', eiin);
    assert.deepEqual(
      [storedSchool.name, storedSchool.areaPath],
      ['Padma School', upazila.areaPath],
    );
  });
});

describe('a school import', () => {
  test('creates and counts each school once when it is run again after an interruption', async () => {
    const areas = await createAreaTree();
    const schoolCount = IMPORT_BATCH_SIZES.schools + 2;
    // A block with a leading zero cannot collide with the EIINs of other tests.
    const prefix = `0${randomInt(10, 100)}`;
    const eiins = Array.from({ length: schoolCount }, (_, index) => `${prefix}${100 + index}`);
    const names = { districtName: areas.district.name, upazilaName: areas.upazila.name };
    const lines = eiins.map((eiin) => buildSchoolLine({ eiin, ...names }));
    const onProgress = () => assert.fail('Interrupted');

    const plan = await planLines('schools', lines);
    await assert.rejects(
      writeImport(serverContext, plan, { ...IMPORT_REQUEST, onProgress }),
      /Interrupted/,
    );
    const entries = await importLines('schools', lines);

    assert.equal(entries.filter(({ status }) => status === 'new').length, 2);
    assert.equal(
      (await fetchMatchingRecords('schools', 'areaId', areas.upazila.id)).length,
      schoolCount,
    );
    assert.equal(
      (await fetchStoredRecord('areas', areas.division.id)).schoolCount.combined,
      schoolCount,
    );
  });

  test('skips an EIIN that was registered after the plan was made', async () => {
    const eiin = createEiin();
    const plan = await planLines('schools', [buildSchoolLine({ eiin })], { updatesExisting: true });
    const otherSchool = await createSchool(upazila, { eiin });

    const [{ status }] = await writeImport(serverContext, plan, IMPORT_REQUEST);
    assert.equal(status, 'skipped');
    assert.deepEqual(await fetchMatchingRecords('schools', 'eiin', eiin), [otherSchool]);
  });

  describe('that updates a school', () => {
    let originalSchool;
    before(async () => {
      originalSchool = await createSchool(upazila);
      await importLines('schools', [buildSchoolLine({ eiin: originalSchool.eiin })], {
        updatesExisting: true,
      });
    });

    test('overwrites nothing with a default or an empty cell', async () => {
      const storedSchool = await fetchStoredRecord('schools', originalSchool.id);
      assert.equal(storedSchool.name, 'Padma School');
      for (const field of ['nameBn', 'level', 'mmcCount', 'lat', 'lng'])
        assert.equal(storedSchool[field], originalSchool[field]);
    });

    test('records the change in the audit log', async () => {
      const { changes } = (await fetchAuditEntries(originalSchool.id)).at(-1);
      assert.deepEqual(changes, [{ field: 'name', from: originalSchool.name, to: 'Padma School' }]);
    });
  });

  describe('that maps a Bangla name to an upazila', () => {
    let savar;
    before(async () => {
      savar = await createArea({ type: 'upazila', parent: district, name: 'Savar' });
      const lines = [buildSchoolLine({ upazilaName: 'সাভার উপজেলা' })];
      const { summary } = await planLines('schools', lines);
      await importLines('schools', lines, {
        areaChoices: chooseSuggestedAreas(summary.unmatchedAreas),
      });
    });

    test('applies the choice to the next list', async () => {
      const { entries } = await planLines('schools', [buildSchoolLine({ upazilaName: 'সাভার' })]);
      assert.equal(entries[0].upazila.id, savar.id);
    });

    test('gives the upazila its missing Bangla name', async () => {
      assert.equal((await fetchStoredRecord('areas', savar.id)).nameBn, 'সাভার');
    });
  });
});

test('an upazila created from a Bangla list gets its English name from a later mapping', async () => {
  const area = await createArea({
    type: 'upazila',
    parent: district,
    name: 'ধামরাই',
    nameBn: 'ধামরাই',
  });
  const areaChoices = [
    { type: 'upazila', parentId: district.id, name: 'DHAMRAI', targetName: area.name },
  ];
  await importLines('schools', [buildSchoolLine({ upazilaName: 'DHAMRAI' })], { areaChoices });

  const { name, nameBn } = await fetchStoredRecord('areas', area.id);
  assert.deepEqual([name, nameBn], ['Dhamrai', 'ধামরাই']);
});

describe('the commands', () => {
  const runSchoolCommand = (lines, args = []) =>
    runListCommand('import-schools', buildCsv(CSV_HEADERS.schools, ...lines), ['--write', ...args]);

  test('fail and name the missing options while a question is unanswered', async () => {
    const { stderr, exitCode } = await runSchoolCommand([
      buildSchoolLine({ upazilaName: 'Nawabganj' }),
    ]);
    assert.match(
      stderr,
      /Nawabganj \(1 row\).*--create-areas.*--mmc-count.*--level.*Nothing was written/s,
    );
    assert.equal(exitCode, 1);
  });

  test("write no valid row while another row's upazila is unmatched", async () => {
    const eiin = createEiin();
    const lines = [buildSchoolLine({ eiin }), buildSchoolLine({ upazilaName: 'Nawabganj' })];
    const { stderr } = await runSchoolCommand(lines, ['--mmc-count=1', '--level=primary']);
    assert.match(stderr, /Nothing was written/);
    assert.deepEqual(await fetchMatchingRecords('schools', 'eiin', eiin), []);
  });

  test('map a name to an upazila that --create-areas creates in the same run', async () => {
    const lines = ['DOHAR UPAZILA', 'Joypara'].map((upazilaName) =>
      buildSchoolLine({ upazilaName }),
    );
    const args = [
      '--mmc-count=2',
      '--level=primary',
      '--create-areas',
      `--map-area=${district.name}/Joypara=Dohar`,
    ];
    const { stdout } = await runSchoolCommand(lines, args);

    assert.match(stdout, /Imported 2 rows: 2 new/);
    const [dohar] = (await fetchMatchingRecords('areas', 'parentId', district.id)).filter(
      ({ name }) => name === 'Dohar',
    );
    assert.deepEqual([dohar.aliases, dohar.registeredMmcCount.primary], [['Joypara'], 4]);
  });
});
