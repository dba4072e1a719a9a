import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildCapture,
  calculatePhotoSize,
  formatStampText,
  getSubject,
  isAccurateFix,
  isFreshFix,
  listGrades,
  listSubjects,
  MINUTE_MS,
  DAY_MS,
  selectFix,
} from '@pathchitra/functions/domain';
import fc from 'fast-check';

import { getPresetRanges, toTimeBounds } from '../../app/utils/date-ranges.js';
import { listRecentClasses } from '../../app/utils/recent-classes.js';

const NOW_MS = Date.parse('2027-01-10T10:05:00+06:00');

function buildFix({ offsetMs = 0, ageMs = 0, accuracyM = 8 } = {}) {
  const receivedAtMs = NOW_MS + offsetMs;
  return {
    lat: 23.8583,
    lng: 90.2667,
    accuracyM,
    mockLocation: false,
    receivedAtMs,
    measuredAtMs: receivedAtMs - ageMs,
  };
}

describe('curriculum', () => {
  const listSubjectIds = (grade) => listSubjects(grade).map(({ id }) => id);

  it('lists the grades of each school level', () => {
    assert.deepEqual(listGrades('primary'), ['1', '2', '3', '4', '5']);
    assert.deepEqual(listGrades('secondary'), ['6', '7', '8', '9', '10']);
    assert.deepEqual(listGrades('higher_secondary'), ['11', '12']);
    assert.equal(listGrades('combined').length, 12);
  });

  it('names an unknown level in its error', () => {
    assert.throws(() => listGrades('college'), /level must be one of .*received college/);
  });

  it('offers a subject only in the grades that have it', () => {
    assert.equal(listSubjectIds('8').includes('physics'), false);
    assert.equal(listSubjectIds('9').includes('physics'), true);
  });

  it('ends the subjects of every grade with "Other"', () => {
    for (const grade of listGrades('combined')) assert.equal(listSubjectIds(grade).at(-1), 'other');
  });

  it('finds both names of a subject by its id', () => {
    assert.deepEqual(getSubject('mathematics'), {
      id: 'mathematics',
      name: 'Mathematics',
      nameBn: 'গণিত',
    });
  });

  it('finds no subject for an unknown id', () => {
    assert.equal(getSubject('constructor'), null);
  });
});

describe('photo format', () => {
  it('reduces 4000×3000 to 1600×1200', () => {
    assert.deepEqual(calculatePhotoSize({ width: 4000, height: 3000 }), {
      width: 1600,
      height: 1200,
    });
  });

  it('does not resize 1280×960', () => {
    assert.deepEqual(calculatePhotoSize({ width: 1280, height: 960 }), {
      width: 1280,
      height: 960,
    });
  });

  it('limits the long edge of any photo to 1600 px and never enlarges it', () => {
    const edgeArbitrary = fc.integer({ min: 100, max: 12_000 });
    const property = fc.property(edgeArbitrary, edgeArbitrary, (width, height) => {
      const size = calculatePhotoSize({ width, height });
      assert.equal(Math.max(size.width, size.height), Math.min(1600, Math.max(width, height)));
    });
    fc.assert(property, { seed: 1 });
  });

  it('stamps the capture time and the EIIN', () => {
    assert.equal(
      formatStampText({ capturedAtMs: NOW_MS, eiin: '108472' }),
      '2027-01-10 10:05 +06 · EIIN 108472',
    );
  });

  it('stamps the date in Bangladesh, not in UTC', () => {
    const capturedAtMs = Date.parse('2027-01-10T18:30:00Z');
    assert.match(formatStampText({ capturedAtMs, eiin: '108472' }), /^2027-01-11 00:30 /);
  });
});

describe('fix freshness', () => {
  it('rejects a first fix that was measured ten minutes ago', () => {
    assert.equal(isFreshFix(buildFix({ ageMs: 10 * MINUTE_MS }), null), false);
  });

  it('rejects a stale fix that the provider repeats', () => {
    const firstFix = buildFix({ ageMs: 10 * MINUTE_MS });
    assert.equal(isFreshFix({ ...firstFix, receivedAtMs: NOW_MS + 1000 }, firstFix), false);
  });

  it('rejects a stale fix that follows an older one', () => {
    assert.equal(
      isFreshFix(buildFix({ ageMs: 5 * MINUTE_MS }), buildFix({ ageMs: 10 * MINUTE_MS })),
      false,
    );
  });

  it('accepts the second fix on a phone whose clock is a day fast', () => {
    assert.equal(
      isFreshFix(buildFix({ offsetMs: 1000, ageMs: DAY_MS }), buildFix({ ageMs: DAY_MS })),
      true,
    );
  });
});

describe('fix selection', () => {
  it('counts 100 m as accurate and 101 m as weak', () => {
    assert.equal(isAccurateFix(buildFix({ accuracyM: 100 })), true);
    assert.equal(isAccurateFix(buildFix({ accuracyM: 101 })), false);
  });

  it('prefers the latest accurate fix to a later weak one', () => {
    const fixes = [5, 40, 300].map((accuracyM) => buildFix({ accuracyM }));
    assert.equal(selectFix(fixes, NOW_MS).accuracyM, 40);
  });

  it('selects the smallest accuracy radius when every fix is weak', () => {
    const fixes = [900, 250, 400].map((accuracyM) => buildFix({ accuracyM }));
    assert.equal(selectFix(fixes, NOW_MS).accuracyM, 250);
  });

  it('ignores fixes from over two minutes before or after the photo', () => {
    const fixes = [-121_000, 121_000].map((offsetMs) => buildFix({ offsetMs }));
    assert.equal(selectFix(fixes, NOW_MS), null);
  });

  it('stores a null position, never 0,0, without a fix', () => {
    assert.deepEqual(buildCapture(NOW_MS, null), {
      capturedAtMs: NOW_MS,
      lat: null,
      lng: null,
      accuracyM: null,
      mockLocation: false,
    });
  });
});

describe('recent classes', () => {
  const mathematics = { grade: '8', subject: 'mathematics', contentType: 'slides' };
  const science = { grade: '7', subject: 'science', contentType: 'video' };

  const draft = { level: 'secondary', capturedAtMs: NOW_MS };
  const buildReport = (fields, ageMs) => ({ ...fields, capturedAtMs: NOW_MS - ageMs });

  it('lists a class once, with its last content type', () => {
    const reports = [
      buildReport({ ...science, contentType: 'other' }, 2 * DAY_MS),
      buildReport(science, DAY_MS),
    ];
    assert.deepEqual(listRecentClasses(reports, draft), [science]);
  });

  it('puts yesterday’s class of this hour before the previous period’s', () => {
    const reports = [
      buildReport(science, 45 * MINUTE_MS),
      buildReport(mathematics, DAY_MS - MINUTE_MS),
    ];
    assert.deepEqual(listRecentClasses(reports, draft), [mathematics, science]);
  });

  it('drops grades that the current school does not teach', () => {
    assert.deepEqual(
      listRecentClasses([buildReport(science, DAY_MS)], { ...draft, level: 'primary' }),
      [],
    );
  });
});

describe('date ranges', () => {
  it('finds last month across the new year', () => {
    assert.deepEqual(getPresetRanges('2027-01-10').lastMonth, {
      fromDateKey: '2026-12-01',
      toDateKey: '2026-12-31',
    });
  });

  it('includes all of the last day, in Bangladesh time', () => {
    assert.deepEqual(toTimeBounds({ fromDateKey: '2027-01-04', toDateKey: '2027-01-10' }), {
      fromMs: Date.parse('2027-01-04T00:00:00+06:00'),
      toMs: Date.parse('2027-01-11T00:00:00+06:00'),
    });
  });
});
