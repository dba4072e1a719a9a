import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { toBanglaDigits } from '@pathchitra/functions/domain';

import { createAdminService } from '../../app/services/firebase/admin.js';
import { signInAs } from '../support/client.js';
import { createAreaTree, createSchool, createUser } from '../support/factories.js';

let district, shaplaSchool, admin, teacher, service;
before(async () => {
  const tree = await createAreaTree();
  district = tree.district;
  shaplaSchool = await createSchool(tree.upazila, { name: 'Shapla High', nameBn: 'শাপলা বিদ্যালয়' });
  await createSchool(tree.upazila, { name: 'PADMA HIGH', nameBn: null, lat: null, lng: null });
  await createSchool(tree.upazila, { name: 'meghna model', nameBn: null, level: 'primary' });
  admin = await createUser({ role: 'admin' });
  teacher = await createUser({ role: 'teacher', schoolId: shaplaSchool.id, name: 'Rahima Khatun' });
  service = createAdminService(await signInAs(admin));
});

describe('the school list', () => {
  async function findSchoolNames(filter) {
    const { items } = await service.fetchSchoolPage({ areaId: district.id, ...filter });
    return items.map((school) => school.name).sort();
  }

  const cases = [
    ['the starts of words in any order', { text: ' hig SHAP' }, ['Shapla High']],
    ['a Bangla word', { text: 'বিদ্যাল\u09df' }, ['Shapla High']],
    ['level', { level: 'primary' }, ['meghna model']],
    ['a missing position', { status: 'withoutPosition' }, ['PADMA HIGH']],
    ['a missing teacher and a word', { status: 'withoutTeacher', text: 'high' }, ['PADMA HIGH']],
  ];
  for (const [title, filter, expectedNames] of cases) {
    it(`finds schools by ${title}`, async () => {
      assert.deepEqual(await findSchoolNames(filter), expectedNames);
    });
  }

  it('finds a school by its EIIN in Bangla digits', async () => {
    assert.deepEqual(await findSchoolNames({ text: toBanglaDigits(shaplaSchool.eiin) }), [
      'Shapla High',
    ]);
  });

  async function fetchTwoPages(filter, pageSize) {
    const firstPage = await service.fetchSchoolPage(filter, { pageSize });
    const cursor = firstPage.nextCursor;
    const secondPage = await service.fetchSchoolPage(filter, { pageSize, cursor });
    const names = [...firstPage.items, ...secondPage.items].map((school) => school.name);
    return { names, nextCursor: secondPage.nextCursor };
  }

  it('pages in name order, whatever the letter case', async () => {
    const { names } = await fetchTwoPages({ areaId: district.id }, 2);
    assert.deepEqual(names, ['meghna model', 'PADMA HIGH', 'Shapla High']);
  });

  it('gives no cursor after the last page', async () => {
    assert.equal((await fetchTwoPages({ areaId: district.id }, 2)).nextCursor, null);
  });

  it('pages through search results without repeating one', async () => {
    const { names } = await fetchTwoPages({ areaId: district.id, text: 'high' }, 1);
    assert.deepEqual(names.sort(), ['PADMA HIGH', 'Shapla High']);
  });
});

describe('the user list', () => {
  let otherTeacher;
  before(async () => {
    otherTeacher = await createUser({
      role: 'teacher',
      schoolId: shaplaSchool.id,
      name: 'Abdul Karim',
    });
  });

  async function findUserIds(filter) {
    return (await service.fetchUserPage(filter)).items.map((user) => user.id);
  }

  const searches = [
    ['words of the name', () => 'khat rahi'],
    ['the phone number', () => `0${teacher.phone.slice(4, 8)}-${teacher.phone.slice(8)}`],
    ['the start of the phone number', () => `+880 ${teacher.phone.slice(4, 11)}`],
  ];
  for (const [title, getText] of searches) {
    it(`finds a teacher by ${title}`, async () => {
      assert.deepEqual(await findUserIds({ text: getText(), schoolId: shaplaSchool.id }), [
        teacher.id,
      ]);
    });
  }

  it("finds a school's teachers by its EIIN", async () => {
    assert.deepEqual(await findUserIds({ text: shaplaSchool.eiin }), [otherTeacher.id, teacher.id]);
  });

  it('applies the role filter to a search', async () => {
    assert.deepEqual(await findUserIds({ text: teacher.phone, role: 'officer' }), []);
  });
});

describe('the audit log', () => {
  let entries;
  before(async () => {
    await service.updateSchool({ schoolId: shaplaSchool.id, mmcCount: '৪' });
    ({ items: entries } = await service.fetchAuditPage({ subjectId: shaplaSchool.id }));
  });

  it('lists the newest entry first', () => {
    assert.deepEqual(
      entries.map(({ action }) => action),
      ['updated', 'created'],
    );
  });

  it("has the admin's id only on the change made through the app", () => {
    assert.deepEqual(
      entries.map(({ actorId }) => actorId),
      [admin.id, null],
    );
  });
});
