import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  applyLocalVisit,
  countDaysSinceVisit,
  indexLatestVisits,
  listDueSchools,
} from '../../../app/utils/visit-schedule.js';

const parseTime = (text) => Date.parse(`${text}+06:00`);
const buildSchool = (id, time) => ({ id, lastVisitAtMs: time ? parseTime(time) : null });
const buildVisit = (time) => ({ school: { id: 'a' }, capture: { capturedAtMs: parseTime(time) } });

it('counts the days since a visit by the calendar of Bangladesh', () => {
  const times = ['2027-01-10T00:00', '2027-01-09T23:59', '2027-01-09T00:00', '2027-01-08T23:59'];
  const dayCounts = times.map((time) => countDaysSinceVisit(buildSchool('a', time), '2027-01-10'));
  assert.deepEqual(dayCounts, [0, 1, 1, 2]);
});

it('counts a visit as today’s when the phone’s clock is behind it', () => {
  assert.equal(countDaysSinceVisit(buildSchool('a', '2027-01-12T10:00'), '2027-01-10'), 0);
});

it('lists schools never visited, then the longest unvisited', () => {
  const schools = [
    buildSchool('november', '2026-11-20T10:00'),
    buildSchool('never'),
    buildSchool('march', '2026-03-01T10:00'),
  ];
  assert.deepEqual(
    listDueSchools(schools, '2027-01-10').map(({ id }) => id),
    ['never', 'march', 'november'],
  );
});

it('makes a school due on the 30th day after its visit', () => {
  const schools = [buildSchool('a', '2027-01-01T10:00')];
  assert.deepEqual(listDueSchools(schools, '2027-01-30'), []);
  assert.deepEqual(listDueSchools(schools, '2027-01-31'), schools);
});

it('moves the last visit forward to a queued visit', () => {
  const school = applyLocalVisit(
    buildSchool('a', '2027-01-10T10:00'),
    buildVisit('2027-01-12T10:00'),
  );
  assert.equal(school.lastVisitAtMs, parseTime('2027-01-12T10:00'));
});

it('keeps a 12 January visit when one of 10 January is still queued', () => {
  const school = buildSchool('a', '2027-01-12T10:00');
  assert.equal(applyLocalVisit(school, buildVisit('2027-01-10T10:00')), school);
});

it('takes the latest-captured of a school’s queued visits, whatever their order', () => {
  const visits = [buildVisit('2027-01-12T10:00'), buildVisit('2027-01-10T10:00')];
  assert.equal(indexLatestVisits(visits).get('a'), visits[0]);
});
