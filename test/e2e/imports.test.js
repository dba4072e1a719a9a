import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fetchSchoolsByEiin } from '../../functions/src/schools/school-store.js';
import { openApp } from '../support/browser.js';
import { createAreaTree, createEiin, createUser, fetchStoredRecord } from '../support/factories.js';
import { serverContext } from '../support/server.js';
import { pressButton } from './pages/controls.js';
import { chooseList, submitDefaults } from './pages/imports.js';

test('an admin imports a list that needs defaults and a new upazila', async () => {
  const { district } = await createAreaTree();
  const eiin = createEiin();
  const { page } = await openApp({ user: await createUser({ role: 'admin' }) });

  await pressButton(page, 'Import schools');
  await chooseList(page, [
    'EIIN;Institute Name;District;Thana',
    `${eiin};Padma High School;${district.name};DOHAR`,
    `12345;Short Number School;${district.name};DOHAR`,
  ]);
  await submitDefaults(page, { mmcCount: '2', level: 'Secondary' });
  await pressButton(page, /^Create all/);
  await pressButton(page, 'Continue');
  await page.getByText('EIIN "12345" is not valid.').waitFor();
  await pressButton(page, 'Import 1 row');
  await page.getByText('1 added, 0 updated').waitFor();

  const school = (await fetchSchoolsByEiin(serverContext.db, [eiin])).get(eiin);
  const upazila = await fetchStoredRecord('areas', school.areaId);
  assert.deepEqual(
    [school.mmcCount, school.level, upazila.name, upazila.parentId],
    [2, 'secondary', 'Dohar', district.id],
  );
});
