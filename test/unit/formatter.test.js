import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@pathchitra/functions/domain';

import { createI18n } from '../../app/locales/index.js';
import { createFormatter } from '../../app/utils/formatter.js';

process.env.TZ = 'America/Los_Angeles';

const NOW_MS = Date.parse('2027-01-10T10:05:00+06:00');
const [english, bangla] = ['en', 'bn'].map((language) =>
  createFormatter(createI18n(language).t, language, { now: () => NOW_MS }),
);

test('shows Bangladesh time on a phone in another zone', () => {
  assert.equal(english.formatDateTime(NOW_MS), '10 Jan 2027, 10:05');
});

test('names the part of the day in a Bangla time', () => {
  assert.equal(bangla.formatTime(Date.parse('2027-01-10T13:10:00+06:00')), 'দুপুর ১:১০');
});

test('names the weekday of a date in the last week', () => {
  assert.equal(bangla.formatRelativeDateTime(NOW_MS - 3 * DAY_MS), 'বৃহস্পতিবার, সকাল ১০:০৫');
});

test('adds the year to a date of another year', () => {
  assert.equal(english.formatRelativeDateTime(NOW_MS - 20 * DAY_MS), '21 Dec 2026, 10:05');
});

test('groups Bangla digits by lakh', () => {
  assert.equal(bangla.formatNumber(400_000), '৪,০০,০০০');
});

test('keeps the decimal of a whole average', () => {
  assert.equal(english.formatNumber(4, 1), '4.0');
});

test('writes a number inside a Bangla sentence in Bangla digits', () => {
  assert.equal(bangla.formatAge(NOW_MS - 5 * MINUTE_MS), '৫ মিনিট আগে');
});

test('changes from metres to kilometres at 1,000 m', () => {
  assert.deepEqual([999, 999.6].map(english.formatDistance), ['999\u00a0m', '1.0\u00a0km']);
});

test('shows the English name where there is no Bangla one', () => {
  assert.equal(bangla.getName({ name: 'Savar', nameBn: null }), 'Savar');
});
