import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { createNameSearch } from '../../../app/services/schools/name-search.js';
import { generateSchools } from '../../support/generated-schools.js';

const SCHOOLS = [
  { name: 'Jonaki Girls’ High School and College', nameBn: null },
  { name: 'Jonaki High School', nameBn: 'জোনাকি উচ্চ বিদ্যালয়' },
  { name: 'Meghdoot Secondary School', nameBn: null },
  { name: 'Z. Q. Memorial Academy', nameBn: null },
  { name: 'Doyel Academy', nameBn: 'দো\u09af\u09bcেল একাডেমি' },
  { name: '1204 No. Primary School', nameBn: null },
  { name: '1205 No. Primary School', nameBn: null },
  ...generateSchools(300),
];
const { searchNames } = createNameSearch(SCHOOLS);
const listNames = (queryText) => searchNames(queryText).map((school) => school.name);

const BEST_MATCH_CASES = [
  ['the start of a word', 'meghd', 'Meghdoot Secondary School'],
  ['words in another order', 'girls jonaki', 'Jonaki Girls’ High School and College'],
  ['another transliteration', 'Meghdut', 'Meghdoot Secondary School'],
  ['a wrong first letter', 'Zonaki High', 'Jonaki High School'],
  ['the wrong kind of school', 'Meghdoot High School', 'Meghdoot Secondary School'],
  ['initials without full stops', 'ZQ', 'Z. Q. Memorial Academy'],
  ['another letter case and outer spaces', '  jONAKI  ', 'Jonaki High School'],
  ['a Bangla name', 'জোনাকি', 'Jonaki High School'],
  ['a Bangla name with another vowel sign', 'জোনাকী', 'Jonaki High School'],
  ['the other Unicode form of য়', 'দো\u09dfেল', 'Doyel Academy'],
  ['Bangla digits', '১২০৫', '1205 No. Primary School'],
];
for (const [description, queryText, expectedName] of BEST_MATCH_CASES) {
  it(`finds a school by ${description}`, () => {
    assert.equal(listNames(queryText)[0], expectedName);
  });
}

it('does not match a similar number', () => {
  assert.deepEqual(listNames('1204'), ['1204 No. Primary School']);
});

it('does not list every high school for an unknown one', () => {
  assert.deepEqual(listNames('Xylophone High School'), []);
});

it('finds nothing for punctuation alone', () => {
  assert.deepEqual(listNames('.*(['), []);
});

it('ranks first the school whose full name is typed, in either language', () => {
  const nameArbitrary = fc.constantFrom(
    ...SCHOOLS.flatMap(({ name, nameBn }) => [name, nameBn ?? name]),
  );
  fc.assert(
    fc.property(nameArbitrary, (fullName) => {
      const [{ name, nameBn }] = searchNames(fullName);
      assert.ok([name, nameBn].includes(fullName));
    }),
    { seed: 1 },
  );
});

it('returns the same results after its index is built in batches', async () => {
  const batchedSearch = createNameSearch(SCHOOLS);
  await batchedSearch.buildIndex();
  assert.deepEqual(batchedSearch.searchNames('high school'), searchNames('high school'));
});
