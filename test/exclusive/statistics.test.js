// The emulator's own triggers are off here, so that the test decides their order and repetition.
import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS, SCHOOL_LEVELS, STATS_COLLECTIONS } from '@pathchitra/functions/domain';
import pMap from 'p-map';

import { runWithoutTriggers } from '../../dev/emulator-control.js';
import { createRandom } from '../../dev/seed/random.js';
import { createContextAt } from '../../dev/seed/send-report.js';
import { updateSchool } from '../../functions/src/schools/schools.js';
import { rollUpChange } from '../../functions/src/stats/roll-up.js';
import { runAdminCommand } from '../support/admin-command.js';
import { createArea, createAreaTree, createSchool, createUser } from '../support/factories.js';
import { assertStatsAreExact } from '../support/recount-stats.js';
import {
  buildEvaluation,
  parseLocalTime,
  reviewReport,
  sendClassReport,
  sendVisitReport,
} from '../support/reports.js';
import { serverContext } from '../support/server.js';

const { db } = serverContext;
// Nine days around the week that starts on Sunday 31 January.
const FIRST_CAPTURE_MS = parseLocalTime('2027-01-29 00:00');
const DAY_COUNT = 9;
const RECEIVED_AT_MS = parseLocalTime('2027-02-07 12:00');
const REPORTS_PER_SCHOOL = 40;

let division;
let upazilas;
let officer;
let reviewer;

function sendRandomReport(random, { school, teacher, index }) {
  const hasClockSkew = random.drawBoolean(0.05);
  const dayOffset = hasClockSkew ? random.drawItem([-400, 30]) : (index * 4) % DAY_COUNT;
  const capturedAtMs = FIRST_CAPTURE_MS + dayOffset * DAY_MS + index * 35 * MINUTE_MS;
  const options = { school, capturedAtMs, receivedAtMs: RECEIVED_AT_MS };
  if (random.drawBoolean(0.8)) {
    const fields = {
      grade: random.drawItem(['6', '7']),
      subject: random.drawItem(['bangla', 'ict']),
    };
    return sendClassReport({ ...options, teacher, fields });
  }
  const fields = {
    activeMmcCount: random.drawInteger(0, 2),
    classInProgress: random.drawBoolean(0.7),
    evaluation: buildEvaluation(Array.from({ length: 8 }, () => random.drawInteger(1, 5))),
  };
  return sendVisitReport({ ...options, officer, fields });
}

async function listTriggerEvents(depth) {
  const events = [];
  for (const [periodType, collection] of Object.entries(STATS_COLLECTIONS)) {
    const { docs } = await db
      .collection(collection)
      .where('areaPath', 'array-contains', division.id)
      .get();
    const snapshots = docs.filter((snapshot) => snapshot.get('areaPath').length === depth);
    events.push(...snapshots.map((snapshot) => ({ periodType, snapshot })));
  }
  return events;
}

async function deliverEvents(events) {
  const lateContext = createContextAt(Date.now() + MINUTE_MS);
  const deliverEvent = (event) => rollUpChange(lateContext, event.periodType, event.snapshot);
  await pMap(events, deliverEvent, { concurrency: 80 });
}

async function simulateSchoolReports(schoolIndex, staleEvents) {
  const random = createRandom(`statistics:${schoolIndex}`);
  const level = SCHOOL_LEVELS[schoolIndex % SCHOOL_LEVELS.length];
  const school = await createSchool(upazilas[schoolIndex % upazilas.length], {
    level,
    mmcCount: 2,
  });
  const teacher = await createUser({ role: 'teacher', schoolId: school.id });
  const schoolChanges = [{ level: 'combined', mmcCount: 4 }, { areaId: upazilas[2].id }][
    schoolIndex
  ];

  const reports = [];
  for (let index = 0; index < REPORTS_PER_SCHOOL; index += 1) {
    if (index === REPORTS_PER_SCHOOL / 2 && schoolChanges) {
      const context = createContextAt(parseLocalTime('2027-02-02 12:00'));
      await updateSchool(context, null, { schoolId: school.id, ...schoolChanges });
      staleEvents.push(...(await listTriggerEvents(3)));
      await deliverEvents(staleEvents.filter((_, eventIndex) => eventIndex % 3 === 0));
    }
    reports.push(await sendRandomReport(random, { school, teacher, index }));
    if (!random.drawBoolean(0.3)) continue;
    const report = random.drawItem(reports);
    await reviewReport({ reviewer, report, status: 'flagged' });
    if (random.drawBoolean(0.4)) await reviewReport({ reviewer, report, status: 'accepted' });
  }
}

before(async () => {
  const tree = await createAreaTree();
  division = tree.division;
  const otherDistrict = await createArea({ type: 'district', parent: division });
  upazilas = [
    tree.upazila,
    await createArea({ type: 'upazila', parent: tree.district }),
    await createArea({ type: 'upazila', parent: otherDistrict }),
  ];
  officer = await createUser({ role: 'officer', areaIds: [division.id] });
  reviewer = await createUser({ role: 'reviewer', areaIds: [division.id] });

  await runWithoutTriggers(async () => {
    const staleEvents = [];
    await pMap([0, 1, 2, 3, 4, 5], (schoolIndex) =>
      simulateSchoolReports(schoolIndex, staleEvents),
    );
    for (const depth of [3, 2]) {
      const events = await listTriggerEvents(depth);
      await deliverEvents([...events, ...staleEvents, ...events]);
    }
  });
});

describe('240 reports out of order, with reviews, school changes and repeated triggers', () => {
  it('leave every statistic equal to an independent recount', async () => {
    await assertStatsAreExact(division.id);
  });

  it('cause no further write when a trigger is repeated', async () => {
    const listUpdateTimes = async () =>
      (await listTriggerEvents(1)).map(({ snapshot }) => snapshot.updateTime);
    const expectedTimes = await listUpdateTimes();

    await deliverEvents(await listTriggerEvents(2));

    assert.deepEqual(await listUpdateTimes(), expectedTimes);
  });
});

describe('rebuild-stats', () => {
  const runRebuild = (areaId, monthKey) =>
    runAdminCommand(['rebuild-stats', '--area', areaId, '--month', monthKey]);

  async function corruptFebruary() {
    const [upazila] = upazilas;
    const contributions = db.collection('schoolPeriodStats');
    const { docs } = await contributions
      .where('upazilaId', '==', upazila.id)
      .where('periodKey', '==', '2027-02')
      .get();
    const orphanedContribution = { ...docs[0].data(), periodType: 'day', periodKey: '2027-02-20' };
    await contributions
      .doc(`${orphanedContribution.schoolId}_2027-02-20`)
      .set(orphanedContribution);
    await docs[0].ref.delete();
    await db.doc(`weeklyStats/${upazila.id}_W2027-01-31`).delete();
    await db.doc(`monthlyStats/${upazila.id}_2027-02`).update({ 'levels.primary.visits': 99 });
    await db.doc(`monthlyStats/${division.id}_2027-02`).update({ levels: {} });
  }

  it('rejects a month that is not YYYY-MM', async () => {
    await assert.rejects(runRebuild(division.id, '2027-13'), {
      code: 1,
      stderr: /--month must be YYYY-MM/,
    });
  });

  it('rejects an unknown area and names it', async () => {
    await assert.rejects(runRebuild('nowhere', '2027-02'), {
      code: 1,
      stderr: /No area has the id nowhere/,
    });
  });

  it('repairs a district’s month and the totals above it, and leaves January exact', async () => {
    await runWithoutTriggers(async () => {
      await corruptFebruary();
      await assert.rejects(assertStatsAreExact(division.id));
      await runRebuild(upazilas[0].parentId, '2027-02');
    });

    await assertStatsAreExact(division.id);
  });
});
