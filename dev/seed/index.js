// Fills the emulators with fictional data. Every report takes the production path, so the badges,
// thumbnails and statistics are the ones that the server computes.
import { randomUUID } from 'node:crypto';

import { DAY_MS, formatStampText } from '@pathchitra/functions/domain';
import pMap from 'p-map';

import { clearProject, runWithoutTriggers } from '../emulator-control.js';
import { serverContext } from '../server-context.js';
import { drawClassroomPicture } from './classroom-picture.js';
import { registerSchools, registerUsers } from './register.js';
import { planReports, SEEDED_DAY_COUNT } from './report-plan.js';
import { seedReviews } from './reviews.js';
import { rollUpDivision } from './roll-up.js';
import { createContextAt, sendReport } from './send-report.js';

const SCHOOL_CONCURRENCY = 8;

async function sendPlannedReport({ school, picture, ...report }) {
  const { capturedAtMs } = report.capture;
  const stampText = formatStampText({ capturedAtMs, eiin: school.eiin });
  const photo = await drawClassroomPicture({
    ...picture,
    seed: capturedAtMs,
    roomSeed: school.eiin,
    stampText,
  });
  return sendReport({ ...report, reportId: randomUUID(), schoolId: school.id, photo });
}

// One school's reports are sent sequentially, because they lock the same documents.
async function seedSchoolReports(reports, { users, nowMs }) {
  for (const report of reports) {
    const receipt = await sendPlannedReport(report);
    const index = reports.filter(({ author }) => author === report.author).indexOf(report);
    await seedReviews({ report, receipt, index, users, nowMs });
  }
}

/** Replaces the emulators' data with the seed. Returns `{ schoolCount, userCount, reportCount }`. */
export async function seedProject() {
  const collections = await serverContext.db.listCollections();
  if (collections.length > 0) await clearProject();

  return runWithoutTriggers(async () => {
    const nowMs = Date.now();
    const registrationContext = createContextAt(nowMs - (SEEDED_DAY_COUNT + 7) * DAY_MS);
    const schools = await registerSchools(registrationContext);
    const users = await registerUsers(registrationContext, schools);

    const reports = planReports({ schools, users, nowMs });
    const reportsBySchool = schools.map((school) =>
      reports.filter((report) => report.school === school),
    );
    await pMap(
      reportsBySchool,
      (schoolReports) => seedSchoolReports(schoolReports, { users, nowMs }),
      {
        concurrency: SCHOOL_CONCURRENCY,
      },
    );

    const divisionIds = new Set(schools.map(({ areaPath }) => areaPath[0]));
    await pMap(divisionIds, rollUpDivision);
    return { schoolCount: schools.length, userCount: users.length, reportCount: reports.length };
  });
}
