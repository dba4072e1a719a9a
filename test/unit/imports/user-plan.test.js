import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAreaIndex } from '../../../functions/src/imports/areas/area-index.js';
import { createAreaResolver } from '../../../functions/src/imports/areas/area-resolver.js';
import { parseUserRows } from '../../../functions/src/imports/users/parse-user-rows.js';
import { planUsers } from '../../../functions/src/imports/users/plan-users.js';
import { USER_COLUMNS } from '../../../functions/src/imports/users/user-columns.js';
import { buildCsv, buildDhakaUpazila, readRows } from '../../support/import-lists.js';

const HEADER = 'Name,Mobile,EIIN,Role,District,Upazila,Username';
const OFFICER = {
  id: 'nasir',
  name: 'Nasir',
  username: 'nasir',
  phone: '+8801700000001',
  role: 'officer',
  schoolId: null,
  areaIds: ['savar'],
};
const ADMIN = { id: 'admin', name: 'Admin', phone: '+8801700000002', role: 'admin' };
const RECORDS = {
  usersByPhone: new Map([OFFICER, ADMIN].map((user) => [user.phone, user])),
  usersByUsername: new Map([['nasir', OFFICER]]),
  schoolsByEiin: new Map([
    ['900100', { id: 'shapla', name: 'Shapla School', isClosed: false }],
    ['900200', { id: 'padma', name: 'Padma School', isClosed: true }],
  ]),
};

async function planLines(...lines) {
  const rows = parseUserRows(await readRows(buildCsv(HEADER, ...lines), USER_COLUMNS));
  const areaIndex = createAreaIndex([buildDhakaUpazila('Savar'), buildDhakaUpazila('Dohar')]);
  return planUsers(rows, RECORDS, createAreaResolver(areaIndex, []), { updatesExisting: true });
}

for (const cell of ['1712345678', '০১৭১২-৩৪৫৬৭৮', '8801712345678.0']) {
  test(`reads the phone number ${cell}`, async () => {
    const [{ fields }] = await planLines(`Rahima,${cell},900100`);
    assert.equal(fields.phone, '+8801712345678');
  });
}

test('assigns the teacher role to a row that has an EIIN and no role', async () => {
  const [{ fields }] = await planLines('Rahima,01712345678,900100');
  assert.deepEqual([fields.role, fields.schoolId], ['teacher', 'shapla']);
});

test('assigns the narrowest areas that a row names', async () => {
  const entries = await planLines(
    'Karim,01712345678,,Field officer,Dhaka,"Savar; Dohar"',
    'Farida,01712345679,,পর্যালোচক,ঢাকা',
  );
  assert.deepEqual(
    entries.map(({ areas }) => areas.map(({ id }) => id)),
    [['savar', 'dohar'], ['dhaka']],
  );
});

test('keeps the stored role, areas and username when their cells are empty', async () => {
  const [{ status }] = await planLines('Nasir,01700000001');
  assert.equal(status, 'unchanged');
});

test('lists a transfer as a change of areas', async () => {
  const [{ changes }] = await planLines('Nasir,01700000001,,,Dhaka,Dohar');
  assert.deepEqual(changes, [{ field: 'areas', from: 'Savar', to: 'Dohar' }]);
});

test('rejects the second of two rows that share a username', async () => {
  const entries = await planLines(
    'Rahima,01712345678,900100,,,,rahima',
    'Rahima B,01712345679,900100,,,,Rahima',
  );
  assert.deepEqual(
    entries.map(({ cause }) => cause),
    [undefined, { code: 'repeated_username', otherRowNumber: 2 }],
  );
});

test('rejects two rows that share a phone number', async () => {
  const entries = await planLines('Rahima,01712345678,900100', 'Karim,1712345678,900100');
  assert.deepEqual(
    entries.map(({ cause }) => cause.code),
    ['phone_conflict', 'phone_conflict'],
  );
});

const REJECTIONS = [
  ['a phone number that a spreadsheet has rounded', 'Rahima,1.71235E+09,900100', 'invalid_value'],
  ['an unknown school', 'Rahima,01712345678,900999', 'unknown_school'],
  ['a closed school', 'Rahima,01712345678,900200', 'assigned_school_closed'],
  ['a teacher without an EIIN', 'Rahima,01712345678,,teacher', 'missing_value'],
  ['a row with neither role nor EIIN', 'Rahima,01712345678', 'missing_role'],
  ['an officer without an area', 'Karim,01712345678,,officer', 'missing_area'],
  ['an upazila without its district', 'Karim,01712345678,,officer,,Savar', 'missing_value'],
  [
    'an unknown upazila instead of assigning its district',
    'Karim,01712345678,,officer,Dhaka,Demra',
    'unknown_area',
  ],
  ["another user's username", 'Karim,01712345678,900100,,,,nasir', 'username_taken'],
  ['the admin role', 'Karim,01712345678,,admin', 'invalid_value'],
  ['a change to an admin', 'Admin,01700000002,900100,teacher', 'admin_account'],
];
for (const [description, line, expectedCode] of REJECTIONS) {
  test(`rejects ${description}`, async () => {
    const [{ status, cause }] = await planLines(line);
    assert.deepEqual([status, cause.code], ['rejected', expectedCode]);
  });
}
