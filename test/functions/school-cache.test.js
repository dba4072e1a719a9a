import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { disableNetwork } from 'firebase/firestore';

import { createSchoolServices } from '../../app/services/schools/index.js';
import { buildSchoolDocuments } from '../../functions/src/schools/school-documents.js';
import { setSchoolClosed, updateSchool } from '../../functions/src/schools/schools.js';
import { signInAs } from '../support/client.js';
import {
  buildSchoolFields,
  createArea,
  createAreaTree,
  createSchool,
  createUser,
} from '../support/factories.js';
import { createMemoryFiles } from '../support/memory-files.js';
import { sendClassReport, sendVisitReport } from '../support/reports.js';
import { serverContext } from '../support/server.js';

let areas;
let otherAreas;
let officer;
let firebase;

function createServices(client = firebase, files = createMemoryFiles()) {
  return createSchoolServices({ firebase: client, device: { files, clock: { now: Date.now } } });
}

async function openCache({ schoolCache } = createServices()) {
  const cache = schoolCache.getUserCache(officer.id);
  await cache.openAreas(officer.areaIds);
  await cache.refreshSchools();
  return cache;
}

async function createOfflineClient() {
  const client = await signInAs(officer);
  await disableNetwork(client.db);
  return client;
}

async function listDownloadedIds(fetchMethod) {
  const pages = await Promise.all(fetchMethod.mock.calls.map((call) => call.result));
  return pages.flatMap((page) => page.items.map((item) => item.id));
}

before(async () => {
  [areas, otherAreas] = await Promise.all([createAreaTree(), createAreaTree()]);
  officer = await createUser({ role: 'officer', areaIds: [areas.district.id] });
  firebase = await signInAs(officer);
});

describe('EIIN look-up', () => {
  it('finds a school outside the officer’s areas', async () => {
    const school = await createSchool(otherAreas.upazila);
    assert.equal((await createServices().schools.fetchSchoolByEiin(school.eiin)).id, school.id);
  });

  it('finds no school for an unknown number', async () => {
    assert.equal(await createServices().schools.fetchSchoolByEiin('000001'), null);
  });

  it('fails offline, and does not report the school as unknown', async () => {
    const { schools } = createServices(await createOfflineClient());
    await assert.rejects(schools.fetchSchoolByEiin('000001'), { code: 'network_unavailable' });
  });
});

describe('school cache', () => {
  it('downloads only the school that changed', async (t) => {
    const [school] = await Promise.all([createSchool(areas.upazila), createSchool(areas.upazila)]);
    const services = createServices();
    const cache = await openCache(services);
    await updateSchool(serverContext, null, { schoolId: school.id, mmcCount: 7 });
    const fetchMethod = t.mock.method(services.schools, 'fetchSchoolChanges');
    await cache.refreshSchools();
    assert.deepEqual(await listDownloadedIds(fetchMethod), [school.id]);
    assert.equal((await cache.findByEiin(school.eiin)).mmcCount, 7);
  });

  it('downloads no findings because of a class report', async (t) => {
    const school = await createSchool(areas.upazila);
    const teacher = await createUser({ role: 'teacher', schoolId: school.id });
    const services = createServices();
    const cache = await openCache(services);
    await sendClassReport({ teacher, school });
    const fetchMethod = t.mock.method(services.schools, 'fetchActivityChanges');
    await cache.refreshSchools();
    assert.equal(cache.getState().error, null);
    assert.deepEqual(await listDownloadedIds(fetchMethod), []);
  });

  it('has a new visit’s suggestions offline after a restart', async () => {
    const school = await createSchool(areas.upazila);
    const files = createMemoryFiles();
    const cache = await openCache(createServices(firebase, files));
    await sendVisitReport({ officer, school });
    await cache.refreshSchools();

    const offlineCache = await openCache(createServices(await createOfflineClient(), files));
    const findings = await offlineCache.loadLastVisit(await offlineCache.findByEiin(school.eiin));
    assert.equal(findings.suggestions, 'Ask more questions');
  });

  it('removes a school that moved out of the officer’s district', async () => {
    const school = await createSchool(areas.upazila);
    const cache = await openCache();
    const expectedCount = cache.getState().schools.length - 1;
    await updateSchool(serverContext, null, { schoolId: school.id, areaId: otherAreas.upazila.id });
    await cache.refreshSchools();
    assert.equal(await cache.findByEiin(school.eiin), null);
    assert.equal(cache.getState().schools.length, expectedCount);
  });

  it('stores the closing time of a school that closed', async () => {
    const school = await createSchool(areas.upazila);
    const cache = await openCache();
    await setSchoolClosed(serverContext, null, { schoolId: school.id, isClosed: true });
    await cache.refreshSchools();
    assert.ok((await cache.findByEiin(school.eiin)).closedAtMs > 0);
  });

  it('reports an offline refresh as an error, not as an area without schools', async () => {
    const cache = await openCache(createServices(await createOfflineClient()));
    const { refreshedAtMs, error } = cache.getState();
    assert.deepEqual([refreshedAtMs, error.code], [null, 'network_unavailable']);
  });
});

it('pages through a batch of schools that share one update time', async () => {
  const upazila = await createArea({ type: 'upazila', parent: otherAreas.district });
  const batch = serverContext.db.batch();
  for (let index = 0; index < 105; index += 1) {
    const fields = buildSchoolFields(upazila, { eiin: `00${9000 + index}` });
    const { id, school } = buildSchoolDocuments({ fields, upazila, nowMs: Date.now() });
    batch.create(serverContext.db.collection('schools').doc(id), school);
  }
  await batch.commit();

  const { schools } = createServices();
  const firstPage = await schools.fetchSchoolChanges(upazila.id, null);
  const secondPage = await schools.fetchSchoolChanges(upazila.id, firstPage.cursor);
  assert.deepEqual(
    [firstPage.items.length, secondPage.items.length, secondPage.hasMore],
    [100, 5, false],
  );
});
