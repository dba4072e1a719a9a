import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findLimitViolation, formatDateKey } from '@pathchitra/functions/domain';

import { planReports } from '../../dev/seed/report-plan.js';
import { TEST_SCHOOL_EIIN, UPAZILAS } from '../../dev/seed/school-data.js';

const schools = UPAZILAS.flatMap(({ id: areaId, lat, lng, schools: definitions }) =>
  definitions.map((school) => ({
    id: school.name,
    eiin: school.name,
    lat,
    lng,
    areaId,
    areaPath: ['country'],
    ...school,
  })),
);
const users = [
  { role: 'officer', areaIds: ['country'] },
  ...schools.map(({ id }) => ({ role: 'teacher', username: id, schoolId: id })),
];

for (const localTime of [
  '2027-01-01T00:00',
  '2027-01-10T00:11',
  '2027-01-12T09:03',
  '2027-01-30T23:59',
]) {
  describe(`the seed planned at ${localTime}`, () => {
    const nowMs = Date.parse(`${localTime}+06:00`);
    const reports = planReports({ schools, users, nowMs });

    it('has reports of that day', () => {
      assert.equal(formatDateKey(reports[0].capture.capturedAtMs), formatDateKey(nowMs));
    });

    it('has no report in the future', () => {
      const timesMs = reports.flatMap(({ capture, receivedAtMs }) => [
        capture.capturedAtMs,
        receivedAtMs,
      ]);
      assert.ok(Math.max(...timesMs) <= nowMs);
    });

    it('violates no limit for a new report of the test teacher', () => {
      const ownReports = reports.filter(
        ({ kind, school }) => kind === 'class' && school.eiin === TEST_SCHOOL_EIIN,
      );
      assert.equal(
        findLimitViolation(
          nowMs,
          ownReports.map(({ capture }) => capture.capturedAtMs),
        ),
        null,
      );
    });
  });
}
