import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  assignmentSchema,
  buildSearchTokens,
  diagnosticsRecordSchema,
  listChanges,
  listQueryTokens,
  newUserSchema,
  removeContainedAreas,
  schoolSchema,
} from '@pathchitra/functions/domain';
import fc from 'fast-check';

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('search tokens', () => {
  const matchesName = (name, text) =>
    listQueryTokens(text).every((token) => buildSearchTokens([name])[token]);

  it('match the start of any word of a name, in any letter case', () => {
    const wordsArbitrary = fc.array(fc.stringMatching(/^[a-zকখগমলস]{2,14}$/), { minLength: 1 });
    fc.assert(
      fc.property(
        wordsArbitrary,
        fc.nat(),
        fc.integer({ min: 2, max: 14 }),
        (nameWords, index, length) => {
          const prefix = nameWords[index % nameWords.length].slice(0, length);
          return matchesName(nameWords.join(' '), prefix.toUpperCase());
        },
      ),
      { seed: 1 },
    );
  });

  it('match both Unicode forms of য়', () => {
    assert.ok(matchesName('ন\u09dfাপাড়া', 'ন\u09af\u09bcা'));
  });

  it('ignore punctuation', () => {
    assert.ok(matchesName("GOVT.GIRL'S HIGH SCHOOL", 'girls govt'));
  });

  it('require every word of the search', () => {
    assert.equal(matchesName('Shapla High School', 'shapla college'), false);
  });
});

describe('schoolSchema', () => {
  const school = { eiin: '108472', name: 'Shapla', level: 'secondary', mmcCount: 2, areaId: 'a' };

  it('normalizes Bangla digits and outer spaces', () => {
    const typedFields = {
      eiin: ' ১০৮৪৭২ ',
      name: ' Shapla ',
      mmcCount: '২',
      lat: '২৩.৮৫',
      lng: '90.2 ',
    };
    const expected = { ...school, nameBn: null, lat: 23.85, lng: 90.2 };
    assert.deepEqual(schoolSchema.parse({ ...school, ...typedFields }), expected);
  });

  it('reads blank coordinates as no position', () => {
    const { lat, lng } = schoolSchema.parse({ ...school, lat: '', lng: ' ' });
    assert.deepEqual([lat, lng], [null, null]);
  });

  const invalidCases = [
    ['an EIIN of five digits', { eiin: '12345' }, ['eiin']],
    ['zero classrooms', { mmcCount: '0' }, ['mmcCount']],
    ['a latitude without a longitude', { lat: 23.8 }, ['lng']],
    ['swapped coordinates', { lat: 90.2, lng: 23.8 }, ['lat', 'lng']],
    ['a coordinate that is not a number', { lat: 'north', lng: 90.2 }, ['lat']],
  ];
  for (const [title, overrides, expectedFields] of invalidCases) {
    it(`rejects ${title}`, () => {
      assert.deepEqual(
        listInvalidFields(schoolSchema, { ...school, ...overrides }),
        expectedFields,
      );
    });
  }
});

describe('newUserSchema', () => {
  const user = { name: 'Rahima', phone: '01712345678', role: 'admin' };
  const elevenAreaIds = Array.from({ length: 11 }, (_, index) => `area-${index}`);
  const invalidCases = [
    ['a user with neither phone nor username', { phone: ' ' }, ['phone']],
    ['a user with neither phone nor password', { phone: '', username: 'rahima' }, ['password']],
    ['a teacher without a school', { role: 'teacher' }, ['schoolId']],
    ['an officer without an area', { role: 'officer' }, ['areaIds']],
    ['eleven areas', { role: 'reviewer', areaIds: elevenAreaIds }, ['areaIds']],
  ];
  for (const [title, overrides, expectedFields] of invalidCases) {
    it(`rejects ${title}`, () => {
      assert.deepEqual(listInvalidFields(newUserSchema, { ...user, ...overrides }), expectedFields);
    });
  }

  it('reads a blank password as null', () => {
    assert.equal(newUserSchema.parse({ ...user, password: '' }).password, null);
  });
});

describe('assignments', () => {
  it('drop the school of a role that has areas', () => {
    const assignment = assignmentSchema.parse({ role: 'officer', schoolId: 's', areaIds: ['a'] });
    assert.equal(assignment.schoolId, null);
  });

  it('drop an area that lies inside another', () => {
    const dhaka = { id: 'dhaka', areaPath: ['division', 'dhaka'] };
    const savar = { id: 'savar', areaPath: ['division', 'dhaka', 'savar'] };
    const tongi = { id: 'tongi', areaPath: ['division', 'gazipur', 'tongi'] };
    assert.deepEqual(removeContainedAreas([savar, dhaka, tongi]), [dhaka, tongi]);
  });
});

describe('diagnosticsRecordSchema', () => {
  it('replaces malformed values with defaults', () => {
    const record = diagnosticsRecordSchema.parse({
      userName: 7,
      permissions: null,
      errorCodes: [{}],
    });
    assert.deepEqual(
      [record.userName, record.permissions.camera, record.errorCodes],
      ['?', 'unknown', ['server_error']],
    );
  });
});

describe('listChanges', () => {
  it('lists only the given fields whose values differ', () => {
    const previous = { name: 'Old', areaIds: ['a'], phone: '1' };
    const next = { name: 'New', areaIds: ['a'], phone: undefined, username: null };
    assert.deepEqual(listChanges(previous, next), [{ field: 'name', from: 'Old', to: 'New' }]);
  });
});
