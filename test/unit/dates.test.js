import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDaysToDateKey,
  DAY_MS,
  formatDateKey,
  getDateKeyStartMs,
  getPeriodKey,
  listPeriodDateKeys,
} from '@pathchitra/functions/domain';
import fc from 'fast-check';

test('counts 18:30 UTC as the next day in Bangladesh', () => {
  assert.equal(formatDateKey(Date.parse('2027-01-10T18:30:00Z')), '2027-01-11');
});

test('keeps the last millisecond before Bangladesh midnight on its day', () => {
  assert.equal(formatDateKey(Date.parse('2027-01-10T17:59:59.999Z')), '2027-01-10');
});

test('starts the day of any instant less than 24 hours before it', () => {
  const property = fc.property(fc.integer({ min: 0, max: 4e12 }), (epochMs) => {
    const elapsedMs = epochMs - getDateKeyStartMs(formatDateKey(epochMs));
    assert.ok(elapsedMs >= 0 && elapsedMs < DAY_MS);
  });
  fc.assert(property, { seed: 2027 });
});

test('adds days across the end of a year', () => {
  assert.equal(addDaysToDateKey('2026-12-30', 3), '2027-01-02');
});

test('starts the week on Sunday', () => {
  const periodKeys = ['2027-01-09', '2027-01-10', '2027-01-16'].map((dateKey) =>
    getPeriodKey('week', dateKey),
  );

  assert.deepEqual(periodKeys, ['W2027-01-03', 'W2027-01-10', 'W2027-01-10']);
});

test('lists a week that spans two months', () => {
  const dateKeys = listPeriodDateKeys('week', '2027-02-02');

  assert.deepEqual(
    [dateKeys[0], dateKeys.at(-1), dateKeys.length],
    ['2027-01-31', '2027-02-06', 7],
  );
});

test('lists 29 days for February of a leap year', () => {
  assert.equal(listPeriodDateKeys('month', '2028-02-15').length, 29);
});
