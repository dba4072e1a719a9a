import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { createOutbox } from '../../../app/services/outbox/outbox.js';
import { createSchoolServices } from '../../../app/services/schools/index.js';
import { createObservable } from '../../../app/utils/observable.js';
import { GENERATED_DIVISION_ID, generateSchools } from '../../support/generated-schools.js';
import { createMemoryFiles } from '../../support/memory-files.js';
import { createMemorySchools } from '../../support/memory-schools.js';
import { createMemoryStorage } from '../../support/memory-storage.js';

it('leaves all of AsyncStorage to the outbox with 6,500 schools and long findings cached', async () => {
  const device = {
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    network: createObservable(false),
    clock: { now: Date.now },
    createId: randomUUID,
  };
  const lastVisit = { capturedAtMs: 1, suggestions: 'ক'.repeat(1000) };
  const register = generateSchools(6500).map((school) => ({ ...school, lastVisit }));
  const { schools, schoolCache } = createSchoolServices({ firebase: {}, device });
  Object.assign(schools, createMemorySchools(register));
  const cache = schoolCache.getUserCache('officer');
  await cache.open([GENERATED_DIVISION_ID]);
  await cache.refresh();
  await cache.addRecentSchool(register[0].id);

  const outbox = createOutbox({ device, session: createObservable({}) }).getUserOutbox('officer');
  const capture = { capturedAtMs: Date.now() };
  const draft = await outbox.createDraft({
    kind: 'visit',
    photoUri: 'photo',
    school: register[0],
    capture,
  });

  assert.deepEqual([cache.getState().schools.length, cache.getState().error], [6500, null]);
  assert.deepEqual(await device.storage.getAllKeys(), [`outbox:v1:officer:item:${draft.id}`]);
});
