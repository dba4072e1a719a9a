import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { chooseNewAreas } from '@pathchitra/functions/domain';

import { findBuiltInDistrict } from '../../../functions/src/imports/areas/area-cells.js';
import { createAreaIndex } from '../../../functions/src/imports/areas/area-index.js';
import { listAreaNames } from '../../../functions/src/imports/areas/area-names.js';
import { createAreaResolver } from '../../../functions/src/imports/areas/area-resolver.js';
import { describeUnmatchedAreas } from '../../../functions/src/imports/areas/area-suggestions.js';
import { DISTRICTS, DIVISIONS } from '../../../functions/src/imports/geography.js';
import { buildDhakaUpazila } from '../../support/import-lists.js';

const areaIndex = createAreaIndex([
  buildDhakaUpazila('Savar'),
  buildDhakaUpazila('Dhamrai'),
  buildDhakaUpazila('Cantonment'),
  buildDhakaUpazila('Dhaka Sadar'),
  buildDhakaUpazila('Keraniganj', { nameBn: 'কেরানীগঞ্জ' }),
  buildDhakaUpazila('Kotwali', { nameBn: 'কোতোয\u09bcালী', aliases: ['Old Town'] }),
]);
const dhaka = areaIndex.getArea('dhaka');

const buildQuery = (name, district = dhaka) => ({ type: 'upazila', district, name });
const buildChoice = (name, targetName) => ({
  type: 'upazila',
  parentId: 'dhaka',
  name,
  targetName,
});

function resolveName(name, choices = []) {
  return createAreaResolver(areaIndex, choices).resolveArea(buildQuery(name));
}

function listUnmatchedAreas(names, registeredAreaId) {
  const resolver = createAreaResolver(areaIndex, []);
  for (const name of names) resolver.resolveArea(buildQuery(name), registeredAreaId);
  return describeUnmatchedAreas(resolver.listGroups(), areaIndex);
}

describe('the built-in geography', () => {
  test('has 8 divisions and 64 districts', () => {
    assert.deepEqual([DIVISIONS.length, DISTRICTS.length], [8, 64]);
  });

  test('finds each district under every one of its names', () => {
    for (const district of DISTRICTS) {
      for (const name of listAreaNames(district))
        assert.equal(findBuiltInDistrict(name)?.id, district.id);
    }
  });

  const DISTRICT_IDS_BY_NAME = {
    'DHAKA MAHANAGARI': 'dhaka',
    'Khulna City Corporation': 'khulna',
    'Comilla Zila': 'cumilla',
    'Dist. Bogra': 'bogura',
    'জেলাঃ ঢাকা': 'dhaka',
    'রাঙ্গামাটি পার্বত্য জেলা': 'rangamati',
    'Bandarban Hill District': 'bandarban',
    'যশোর (Jessore)': 'jashore',
  };
  for (const [name, expectedId] of Object.entries(DISTRICT_IDS_BY_NAME)) {
    test(`reads "${name}" as ${expectedId}`, () => {
      assert.equal(findBuiltInDistrict(name)?.id, expectedId);
    });
  }

  test('finds no district for a cell that names two', () => {
    assert.equal(findBuiltInDistrict('Dhaka (Gazipur)'), null);
  });
});

describe('an upazila matches', () => {
  const CASES = [
    ['with a suffix', 'SAVAR UPAZILA', 'savar'],
    ['with a truncated suffix', 'Savar Upaz', 'savar'],
    ['in another transliteration', 'Kerani Gonj', 'keraniganj'],
    ['in another Bangla spelling', 'কেরাণিগঞ্জ উপজেলা', 'keraniganj'],
    ['in the other Unicode form', 'কোতো\u09dfালী', 'kotwali'],
    ['by a stored alias', 'old town', 'kotwali'],
    ['as Sadar alone', 'সদর', 'dhaka sadar'],
    ["as Sadar under the district's older spelling", 'Dacca Sadar', 'dhaka sadar'],
  ];
  for (const [description, name, expectedId] of CASES) {
    test(description, () => assert.equal(resolveName(name).id, expectedId));
  }

  test('only within its own district', () => {
    assert.equal(areaIndex.findArea(buildQuery('Savar', areaIndex.getArea('gazipur'))), null);
  });

  test('never when a spelling fits two of them', () => {
    const ambiguousIndex = createAreaIndex([
      buildDhakaUpazila('Sonapur'),
      buildDhakaUpazila('Shonapur'),
    ]);
    assert.equal(ambiguousIndex.findArea(buildQuery('Sanapur')), null);
  });
});

describe('an unmatched name', () => {
  const SUGGESTIONS = {
    সাভার: 'Savar',
    Kotoali: 'Kotwali',
    Keranigang: 'Keraniganj',
    'Dhaka Cantonment': 'Cantonment',
  };
  for (const [name, suggestedName] of Object.entries(SUGGESTIONS)) {
    test(`"${name}" gets the suggestion ${suggestedName}`, () => {
      assert.equal(listUnmatchedAreas([name])[0].suggestedName, suggestedName);
    });

    test(`"${name}" is not resolved to its suggestion without a choice`, () => {
      assert.equal(resolveName(name), null);
    });
  }

  test('gets no suggestion from a name that merely has similar letters', () => {
    assert.equal(listUnmatchedAreas(['Demra'])[0].suggestedName, null);
  });

  test('gets the upazila of its registered schools as a suggestion', () => {
    assert.equal(listUnmatchedAreas(['Ashulia'], 'savar')[0].suggestedName, 'Savar');
  });

  test('is listed once for all its spellings', () => {
    const areas = listUnmatchedAreas(['Dohar', 'DOHAR UPAZILA', 'dohar']);
    assert.deepEqual(
      areas.map(({ name, rowCount }) => [name, rowCount]),
      [['Dohar', 3]],
    );
  });

  test('is excluded from "create all" when it resembles a stored or an earlier name', () => {
    const choices = chooseNewAreas(listUnmatchedAreas(['সাভার', 'Dohar', 'দোহার']));
    assert.deepEqual(choices, [buildChoice('Dohar', 'Dohar')]);
  });

  test('is created without its suffix and capitals', () => {
    const name = 'SHAH ALI THANA';
    assert.equal(resolveName(name, [buildChoice(name, name)]).name, 'Shah Ali');
  });

  test('can be mapped to an upazila that the same import creates', () => {
    const choices = [buildChoice('Dohar', 'Dohar'), buildChoice('দোহার', 'Dohar')];
    assert.equal(resolveName('দোহার', choices).id, resolveName('Dohar', choices).id);
  });

  test('stays unmatched when it is mapped to a mistyped name', () => {
    assert.equal(resolveName('Ashulia', [buildChoice('Ashulia', 'Sxvar')]), null);
  });
});
