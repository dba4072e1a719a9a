import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { toBanglaDigits } from '@pathchitra/functions/domain';

import { createAdminService } from '../../app/services/firebase/admin.js';
import { signInAs } from '../support/client.js';
import { createAreaTree, createSchool, createUser } from '../support/factories.js';

let district, shapla, admin, teacher, service;
before(async () => {
  const tree = await createAreaTree();
  district = tree.district;
  shapla = await createSchool(tree.upazila, { name: 'Shapla High', nameBn: 'শাপলা বিদ্যালয়' });
  await createSchool(tree.upazila, { name: 'PADMA HIGH', nameBn: null, lat: null, lng: null });
  await createSchool(tree.upazila, { name: 'meghna model', nameBn: null, level: 'primary' });
  admin = await createUser({ role: 'admin' });
  teacher = await createUser({ role: 'teacher', schoolId: shapla.id, name: 'Rahima Khatun' });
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
    assert.deepEqual(await findSchoolNames({ text: toBanglaDigits(shapla.eiin) }), ['Shapla High']);
  });

  it('pages in name order, whatever the letter case', async () => {
    const filter = { areaId: district.id };
    const first = await service.fetchSchoolPage(filter, { pageSize: 2 });
    const second = await service.fetchSchoolPage(filter, { pageSize: 2, cursor: first.nextCursor });
    const names = [...first.items, ...second.items].map((school) => school.name);
    assert.deepEqual(names, ['meghna model', 'PADMA HIGH', 'Shapla High']);
    assert.equal(second.nextCursor, null);
  });

  it('pages through search results without repeating one', async () => {
    const filter = { areaId: district.id, text: 'high' };
    const first = await service.fetchSchoolPage(filter, { pageSize: 1 });
    const second = await service.fetchSchoolPage(filter, { pageSize: 1, cursor: first.nextCursor });
    const names = [...first.items, ...second.items].map((school) => school.name);
    assert.deepEqual(names.sort(), ['PADMA HIGH', 'Shapla High']);
  });
});

describe('the user list', () => {
  let colleague;
  before(async () => {
    colleague = await createUser({ role: 'teacher', schoolId: shapla.id, name: 'Abdul Karim' });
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
      assert.deepEqual(await findUserIds({ text: getText(), schoolId: shapla.id }), [teacher.id]);
    });
  }

  it("finds a school's teachers by its EIIN", async () => {
    assert.deepEqual(await findUserIds({ text: shapla.eiin }), [colleague.id, teacher.id]);
  });

  it('applies the role filter to a search', async () => {
    assert.deepEqual(await findUserIds({ text: teacher.phone, role: 'officer' }), []);
  });
});

describe('the audit log', () => {
  it("lists a change made through the app first, under the admin's id", async () => {
    await service.updateSchool({ schoolId: shapla.id, mmcCount: '৪' });
    const { items } = await service.fetchAuditPage({ subjectId: shapla.id });
    assert.deepEqual(
      items.map(({ action, actorId }) => [action, actorId]),
      [
        ['updated', admin.id],
        ['created', null],
      ],
    );
  });
});
