import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSchoolCache } from '../../../app/services/schools/school-cache.js';
import { GENERATED_DIVISION_ID, generateSchools } from '../../support/generated-schools.js';
import { createMemoryFiles } from '../../support/memory-files.js';
import { createMemorySchools } from '../../support/memory-schools.js';

const SCHOOLS = generateSchools(222);
const VISIT = { capturedAtMs: 500, suggestions: 'Repair the projector' };
const VISITED_SCHOOL = { ...SCHOOLS[0], lastVisitAtMs: VISIT.capturedAtMs };

function createDevice() {
  const table = new Map();
  const files = createMemoryFiles({ table });
  const server = createMemorySchools([...SCHOOLS, { ...VISITED_SCHOOL, lastVisit: VISIT }]);
  const clock = { now: () => 1000 };

  /** Opens the cache as a newly started app would, with nothing in memory. */
  async function startApp({ uid = 'officer', areaIds = [GENERATED_DIVISION_ID] } = {}) {
    const cache = createSchoolCache({ schoolsService: server, files, clock }).getUserCache(uid);
    await cache.openAreas(areaIds);
    return cache;
  }

  return { table, files, server, clock, startApp };
}

async function createSyncedDevice() {
  const device = createDevice();
  const cache = await device.startApp();
  await cache.refreshSchools();
  device.server.usage.readCount = 0;
  return { ...device, cache };
}

const countSchools = (cache) => cache.getState().schools.length;
const listUpazilaIds = (cache) => [
  ...new Set(cache.getState().schools.map(({ areaId }) => areaId)),
];

describe('offline', () => {
  it('has every school after a restart', async () => {
    const { server, startApp } = await createSyncedDevice();
    server.usage.requestLimit = 0;
    assert.equal(countSchools(await startApp()), SCHOOLS.length);
  });

  it('has the last visit’s findings after a restart', async () => {
    const { server, startApp } = await createSyncedDevice();
    server.usage.requestLimit = 0;
    const cache = await startApp();
    assert.deepEqual(await cache.loadLastVisit(VISITED_SCHOOL), VISIT);
  });

  it('keeps its schools and their age when a refresh fails', async () => {
    const { cache, server, clock } = await createSyncedDevice();
    server.usage.requestLimit = 0;
    clock.now = () => 2000;
    await cache.refreshSchools();
    const { error, refreshedAtMs } = cache.getState();
    assert.deepEqual(
      [error.code, refreshedAtMs, countSchools(cache)],
      ['network_unavailable', 1000, SCHOOLS.length],
    );
  });

  it('shows another user of the phone none of the schools', async () => {
    const { startApp } = await createSyncedDevice();
    assert.equal(countSchools(await startApp({ uid: 'other-officer' })), 0);
  });
});

describe('refresh', () => {
  it('downloads nothing after a restart when nothing changed', async () => {
    const { server, startApp } = await createSyncedDevice();
    await (await startApp()).refreshSchools();
    assert.equal(server.usage.readCount, 0);
  });

  it('rewrites only the upazila of a changed school', async (t) => {
    const { cache, server, files } = await createSyncedDevice();
    const writeText = t.mock.method(files, 'writeText');
    server.writeSchool({ id: 'school-100', mmcCount: 9 });
    await cache.refreshSchools();
    assert.deepEqual(
      new Set(writeText.mock.calls.map((call) => call.arguments[0])),
      new Set(['schools/officer/upazila-1.schools.json', 'schools/officer/manifest.json']),
    );
  });

  it('continues an interrupted first download after its last page', async (t) => {
    const { server, startApp } = createDevice();
    server.usage.requestLimit = 2;
    await (await startApp()).refreshSchools();
    server.usage.requestLimit = Infinity;
    const fetchPage = t.mock.method(server, 'fetchSchoolChanges');
    const cache = await startApp();
    await cache.refreshSchools();
    assert.deepEqual([fetchPage.mock.callCount(), countSchools(cache)], [1, SCHOOLS.length]);
  });

  it('sets no refresh time after a partial download', async () => {
    const { server, startApp } = createDevice();
    server.usage.requestLimit = 2;
    const cache = await startApp();
    await cache.refreshSchools();
    assert.deepEqual([countSchools(cache), cache.getState().refreshedAtMs], [200, null]);
  });

  it('searches a renamed school by its new name', async () => {
    const { cache, server } = await createSyncedDevice();
    assert.deepEqual(cache.searchByName('Xylem'), []);
    server.writeSchool({ id: 'school-5', name: 'Xylem Academy' });
    await cache.refreshSchools();
    assert.equal(cache.searchByName('Xylem')[0].id, 'school-5');
  });
});

describe('a changed assignment', () => {
  it('hides the former area’s schools without a connection', async () => {
    const { cache } = await createSyncedDevice();
    await cache.openAreas(['upazila-1']);
    assert.deepEqual(listUpazilaIds(cache), ['upazila-1']);
  });

  it('deletes the former area’s schools and findings from the phone', async () => {
    const { cache, files } = await createSyncedDevice();
    await cache.openAreas(['upazila-1']);
    await cache.refreshSchools();
    assert.deepEqual((await files.listFileNames('schools/officer')).sort(), [
      'manifest.json',
      'upazila-1.schools.json',
    ]);
  });

  it('downloads an area in full when it is assigned again', async () => {
    const { cache } = await createSyncedDevice();
    await cache.openAreas(['upazila-1']);
    await cache.refreshSchools();
    await cache.openAreas([GENERATED_DIVISION_ID]);
    await cache.refreshSchools();
    assert.equal(countSchools(cache), SCHOOLS.length);
  });
});

describe('corrupt or failing storage', () => {
  const unusableTexts = {
    truncated: '{"formatVersion":1,"cont',
    'of another format version': '{"formatVersion":99,"content":[]}',
  };
  for (const [description, text] of Object.entries(unusableTexts)) {
    it(`downloads again a file that is ${description}`, async () => {
      const { files, startApp } = await createSyncedDevice();
      await files.writeText('schools/officer/upazila-1.schools.json', text);
      const cache = await startApp();
      assert.deepEqual(listUpazilaIds(cache), ['upazila-0', 'upazila-2']);
      await cache.refreshSchools();
      assert.equal(countSchools(cache), SCHOOLS.length);
    });
  }

  it('saves a missing findings file again at the next refresh', async () => {
    const { cache, files, server } = await createSyncedDevice();
    await files.removePath('schools/officer/upazila-0.visits.json');
    await cache.loadLastVisit(VISITED_SCHOOL);
    await cache.refreshSchools();
    server.usage.requestLimit = 0;
    assert.deepEqual(await cache.loadLastVisit(VISITED_SCHOOL), VISIT);
  });

  it('overwrites nothing when its reads fail while offline', async (t) => {
    const { files, server, table, startApp } = await createSyncedDevice();
    const expectedTable = new Map(table);
    server.usage.requestLimit = 0;
    t.mock.method(files, 'readText', () => Promise.reject(new Error('EIO')));
    await (await startApp()).refreshSchools();
    assert.deepEqual(table, expectedTable);
  });

  it('reports a full disk and still shows the downloaded schools', async (t) => {
    const { files, startApp } = createDevice();
    t.mock.method(files, 'writeText', () => Promise.reject(new Error('ENOSPC')));
    const cache = await startApp();
    await cache.refreshSchools();
    assert.deepEqual(
      [cache.getState().error.code, countSchools(cache)],
      ['storage_failed', SCHOOLS.length],
    );
  });

  it('saves the schools once a full disk has space', async (t) => {
    const { files, startApp } = createDevice();
    t.mock.method(files, 'writeText', () => Promise.reject(new Error('ENOSPC')), {
      times: 1,
    });
    const cache = await startApp();
    await cache.refreshSchools();
    await cache.refreshSchools();
    assert.equal(countSchools(await startApp()), SCHOOLS.length);
  });
});
