import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  calculateAverageScore,
  countActiveClassrooms,
  SCHOOL_LEVELS,
  sumStats,
  sumStatValues,
} from '@pathchitra/functions/domain';
import fc from 'fast-check';

import { includeReports } from '../../functions/src/stats/contributions.js';

const buildSlot = (grade, status = 'sent') => ({ grade, subject: 'mathematics', status });

function buildReport({ id, dayOfMonth = 10, level = 'secondary', mmcCount = 3, ...overrides }) {
  return {
    ...buildSlot('6'),
    id: String(id),
    kind: 'class',
    schoolId: 'school',
    dateKey: `2027-01-${dayOfMonth}`,
    capturedAtMs: Date.UTC(2027, 0, dayOfMonth),
    schoolSnapshot: { level, mmcCount },
    scoreSum: null,
    ...overrides,
  };
}

const calculateWeeklyContribution = (reports) =>
  includeReports(new Map(), reports).get('school_W2027-01-10');

describe('active classrooms of a day', () => {
  const countActive = (classReports, visitReports = []) =>
    countActiveClassrooms({ mmcCount: 3, classReports, visitReports });

  it('counts two reports of one grade and subject as one slot', () => {
    assert.equal(countActive([buildSlot('6'), buildSlot('6', 'accepted')]), 1);
  });

  it('counts two subjects of one grade as two slots', () => {
    assert.equal(countActive([buildSlot('6'), { ...buildSlot('6'), subject: 'english' }]), 2);
  });

  it('treats a null list as empty', () => {
    assert.equal(countActive(null, null), 0);
  });

  it('caps the slots at the registered classrooms', () => {
    assert.equal(countActive(['6', '7', '8', '9'].map((grade) => buildSlot(grade))), 3);
  });

  it('excludes a flagged report', () => {
    assert.equal(countActive([buildSlot('6'), buildSlot('7'), buildSlot('8', 'flagged')]), 2);
  });

  it('takes a visit’s count when it is higher than the slots', () => {
    assert.equal(countActive([buildSlot('6')], [{ activeMmcCount: 2, status: 'sent' }]), 2);
  });

  it('excludes a flagged visit', () => {
    assert.equal(countActive([buildSlot('6')], [{ activeMmcCount: 3, status: 'flagged' }]), 1);
  });
});

describe('a school’s contribution to a period', () => {
  function sumWeeksOfTwoSchools() {
    const calculateValues = (dailyCounts) =>
      calculateWeeklyContribution(
        dailyCounts.map((activeMmcCount, id) =>
          buildReport({ id, kind: 'visit', dayOfMonth: 10 + id, activeMmcCount }),
        ),
      ).values;
    return sumStatValues([calculateValues([2, 1, 0, 2, 1]), calculateValues([0, 0, 3, 0, 0])]);
  }

  it('adds its highest daily count to the active classrooms', () => {
    assert.equal(sumWeeksOfTwoSchools().activeMmc, 5);
  });

  it('adds all its daily counts to the sum for the daily average', () => {
    assert.equal(sumWeeksOfTwoSchools().activeMmcDaySum / 5, 1.8);
  });

  it('excludes a flagged visit’s scores from the average', () => {
    const { values } = calculateWeeklyContribution([
      buildReport({ id: 'sent', kind: 'visit', activeMmcCount: 1, scoreSum: 24 }),
      buildReport({
        id: 'flagged',
        kind: 'visit',
        activeMmcCount: 1,
        scoreSum: 40,
        status: 'flagged',
      }),
    ]);

    assert.equal(calculateAverageScore(values), 3);
  });

  it('takes the level and the cap from the latest capture, not the latest arrival', () => {
    const latestReport = buildReport({
      id: 'latest',
      dayOfMonth: 12,
      level: 'combined',
      mmcCount: 2,
    });
    const earlierReports = ['6', '7', '8'].map((grade) => buildReport({ id: grade, grade }));

    const { level, values } = calculateWeeklyContribution([latestReport, ...earlierReports]);

    assert.deepEqual([level, values.activeMmc], ['combined', 2]);
  });

  it('is the same for any order and any repetition of the reports', () => {
    const fieldsArbitrary = fc.record({
      kind: fc.constantFrom('class', 'visit'),
      status: fc.constantFrom('sent', 'accepted', 'flagged'),
      grade: fc.constantFrom('6', '7', '8'),
      activeMmcCount: fc.nat(3),
      scoreSum: fc.option(fc.integer({ min: 8, max: 40 })),
      dayOfMonth: fc.integer({ min: 15, max: 18 }),
      level: fc.constantFrom(...SCHOOL_LEVELS),
      mmcCount: fc.integer({ min: 1, max: 3 }),
    });
    const property = fc.property(
      fc.array(fieldsArbitrary),
      fc.gen(),
      (fieldsList, generateValue) => {
        const reports = fieldsList.map((reportFields, id) => buildReport({ id, ...reportFields }));
        const shuffledReports = generateValue(fc.shuffledSubarray, [...reports, ...reports], {
          minLength: reports.length * 2,
        });
        assert.deepEqual(
          includeReports(new Map(), shuffledReports),
          includeReports(new Map(), reports),
        );
      },
    );
    fc.assert(property, { seed: 20270110, numRuns: 200 });
  });
});

describe('area statistics', () => {
  const records = [
    { levels: { primary: { activeMmc: 4 }, secondary: { activeMmc: 10 } } },
    { levels: { higher_secondary: { activeMmc: 3 }, combined: { activeMmc: 5 } } },
  ];

  it('adds all four levels without a filter', () => {
    assert.equal(sumStats(records, null).activeMmc, 22);
  });

  it('excludes combined schools from the secondary level', () => {
    assert.equal(sumStats(records, 'secondary').activeMmc, 10);
  });

  it('averages one 5.0 and nine 3.0 to 3.2', () => {
    assert.equal(calculateAverageScore({ scoreSum: 40 + 9 * 24, evaluationCount: 10 }), 3.2);
  });

  it('has no average score without evaluations', () => {
    assert.equal(calculateAverageScore(sumStats([], null)), null);
  });
});
