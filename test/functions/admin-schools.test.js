import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { createContextAt } from '../../dev/seed/send-report.js';
import { getCountChange, writeCountChanges } from '../../functions/src/schools/area-counts.js';
import { buildSchoolDocuments } from '../../functions/src/schools/school-documents.js';
import { writeNewSchool } from '../../functions/src/schools/school-store.js';
import { setSchoolClosed, updateSchool } from '../../functions/src/schools/schools.js';
import { createUpazila, renameUpazila } from '../../functions/src/schools/upazilas.js';
import { collectOutcomes, fetchAuditEntries } from '../support/administration.js';
import {
  buildSchoolFields,
  createAreaTree,
  createEiin,
  createSchool,
  fetchMatchingRecords,
  fetchStoredRecord,
} from '../support/factories.js';

const NOW_MS = Date.parse('2099-01-10T04:00:00Z');
const context = createContextAt(NOW_MS);
const actor = { id: 'admin-1', name: 'Nasrin Akter' };

let division, district, upazila;
beforeEach(async () => {
  ({ division, district, upazila } = await createAreaTree());
});

function editSchool(school, fields) {
  return updateSchool(context, actor, { schoolId: school.id, ...fields });
}

function setClosedState(school, isClosed) {
  return setSchoolClosed(context, actor, { schoolId: school.id, isClosed });
}

function writeSchoolInBulk(overrides) {
  const batch = context.db.batch();
  const fields = buildSchoolFields(upazila, overrides);
  const documents = buildSchoolDocuments({ fields, upazila, nowMs: NOW_MS });
  writeNewSchool(context.db, batch, documents);
  writeCountChanges(context.db, batch, [getCountChange(documents.school, 1)]);
  return batch.commit();
}

async function fetchCounts(area, level = 'secondary') {
  const { schoolCount, registeredMmcCount } = await fetchStoredRecord('areas', area.id);
  return { schools: schoolCount[level], classrooms: registeredMmcCount[level] };
}

describe('an EIIN', () => {
  it('is assigned to only one of several concurrent registrations', async () => {
    const eiin = createEiin();
    const outcomes = await collectOutcomes([1, 2, 3].map(() => createSchool(upazila, { eiin })));
    assert.deepEqual(outcomes, ['eiin_taken', 'eiin_taken', 'success']);
  });

  it('is stored once when a bulk write and a form use it at the same time', async () => {
    const eiin = createEiin();
    await collectOutcomes([createSchool(upazila, { eiin }), writeSchoolInBulk({ eiin })]);
    assert.equal((await fetchMatchingRecords('schools', 'eiin', eiin)).length, 1);
  });

  it("cannot be changed to another school's", async () => {
    const { eiin } = await createSchool(upazila);
    await assert.rejects(editSchool(await createSchool(upazila), { eiin }), { code: 'eiin_taken' });
  });

  it('is available again after its school is given another', async () => {
    const school = await createSchool(upazila);
    await editSchool(school, { eiin: createEiin() });
    assert.equal((await createSchool(upazila, { eiin: school.eiin })).eiin, school.eiin);
  });
});

describe('editing a school', () => {
  it('rejects an area that is not an upazila', async () => {
    const school = await createSchool(upazila);
    await assert.rejects(editSchool(school, { areaId: district.id }), { code: 'not_found' });
  });

  it('rejects an invalid field', async () => {
    const school = await createSchool(upazila);
    await assert.rejects(editSchool(school, { mmcCount: 0 }), { code: 'invalid_input' });
  });

  it('keeps the former classroom count with the time that it ended', async () => {
    const school = await createSchool(upazila, { mmcCount: 3 });
    await editSchool(school, { mmcCount: 1 });
    const { mmcCountHistory } = await fetchStoredRecord('schools', school.id);
    assert.deepEqual(mmcCountHistory, [{ mmcCount: 3, endedAtMs: NOW_MS }]);
  });

  it('copies the name and the area to its activity document', async () => {
    const school = await createSchool(upazila);
    const { upazila: newUpazila } = await createAreaTree();
    await editSchool(school, { name: 'Padma School', areaId: newUpazila.id });
    const { name, areaPath } = await fetchStoredRecord('schoolActivity', school.id);
    assert.deepEqual({ name, areaPath }, { name: 'Padma School', areaPath: newUpazila.areaPath });
  });

  it('logs who changed what, when, and from which value', async () => {
    const school = await createSchool(upazila, { mmcCount: 3 });
    await editSchool(school, { mmcCount: 5 });
    const { actorName, createdAtMs, changes } = (await fetchAuditEntries(school.id)).at(-1);
    assert.deepEqual(
      [actorName, createdAtMs, changes],
      ['Nasrin Akter', NOW_MS, [{ field: 'mmcCount', from: 3, to: 5 }]],
    );
  });

  it('logs nothing when nothing differs', async () => {
    const school = await createSchool(upazila);
    await editSchool(school, { name: ` ${school.name} ` });
    assert.equal((await fetchAuditEntries(school.id)).length, 1);
  });
});

describe('closing a school', () => {
  it('records the time', async () => {
    const school = await createSchool(upazila);
    await setClosedState(school, true);
    assert.equal((await fetchStoredRecord('schools', school.id)).closedAtMs, NOW_MS);
  });

  it('removes it from the counts once, even when repeated', async () => {
    const school = await createSchool(upazila);
    await setClosedState(school, true);
    await setClosedState(school, true);
    assert.deepEqual(await fetchCounts(division), { schools: 0, classrooms: 0 });
  });

  it('is undone by reopening', async () => {
    const school = await createSchool(upazila);
    await setClosedState(school, true);
    await setClosedState(school, false);
    assert.equal((await fetchStoredRecord('schools', school.id)).closedAtMs, null);
    assert.deepEqual(await fetchCounts(division), { schools: 1, classrooms: 3 });
  });
});

describe('area counts', () => {
  it('are exact on every level after concurrent saves and a bulk write', async () => {
    await Promise.all([
      ...[1, 2, 3, 4].map((mmcCount) => createSchool(upazila, { mmcCount })),
      writeSchoolInBulk({ mmcCount: 5 }),
    ]);
    for (const area of [upazila, district, division]) {
      assert.deepEqual(await fetchCounts(area), { schools: 5, classrooms: 15 });
    }
  });

  it('move with a school to its new area and level', async () => {
    const school = await createSchool(upazila);
    const newTree = await createAreaTree();
    await editSchool(school, { areaId: newTree.upazila.id, level: 'combined' });
    assert.deepEqual(await fetchCounts(division), { schools: 0, classrooms: 0 });
    assert.deepEqual(await fetchCounts(newTree.division, 'combined'), {
      schools: 1,
      classrooms: 3,
    });
  });
});

describe('an upazila', () => {
  const addUpazila = (name, parent = district) =>
    createUpazila(context, actor, { districtId: parent.id, name });

  it('is added once when its name is sent concurrently in different notations', async () => {
    const outcomes = await collectOutcomes([addUpazila('Tejgaon'), addUpazila('TEJ-GAON')]);
    assert.deepEqual(outcomes, ['area_name_taken', 'success']);
  });

  it('may share its name with one in another district', async () => {
    const otherTree = await createAreaTree();
    const { id } = await addUpazila(upazila.name, otherTree.district);
    assert.equal((await fetchStoredRecord('areas', id)).parentId, otherTree.district.id);
  });

  it('cannot be renamed to another in its district', async () => {
    const { id } = await addUpazila('Savar');
    const input = { areaId: id, name: upazila.name, nameBn: null };
    await assert.rejects(renameUpazila(context, actor, input), { code: 'area_name_taken' });
  });

  it('keeps its former name as an alias', async () => {
    await renameUpazila(context, actor, { areaId: upazila.id, name: 'Savar', nameBn: 'সাভার' });
    const { name, aliases } = await fetchStoredRecord('areas', upazila.id);
    assert.deepEqual({ name, aliases }, { name: 'Savar', aliases: [upazila.name] });
  });

  it('is the only type of area that can be renamed', async () => {
    const input = { areaId: district.id, name: 'Renamed', nameBn: null };
    await assert.rejects(renameUpazila(context, actor, input), { code: 'not_found' });
  });
});
