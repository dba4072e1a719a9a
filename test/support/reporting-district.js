import { listGrades } from '@pathchitra/functions/domain';

import { rollUpDivision } from '../../dev/seed/roll-up.js';
import { setSchoolClosed, updateSchool } from '../../functions/src/schools/schools.js';
import { createArea, createAreaTree, createSchool, createUser } from './factories.js';
import { parseLocalTime, reviewReport, sendClassReport, sendVisitReport } from './reports.js';
import { serverContext } from './server.js';

function buildTimes(localTime) {
  return { capturedAtMs: parseLocalTime(localTime), receivedAtMs: parseLocalTime(localTime) };
}

/** Creates a school whose teacher reports a different grade at each of `localTimes`. */
async function createSchoolWithReports(upazila, schoolFields, localTimes) {
  const school = await createSchool(upazila, schoolFields);
  const teacher = await createUser({ role: 'teacher', schoolId: school.id });
  const reports = [];
  for (const [index, localTime] of localTimes.entries()) {
    const fields = { grade: listGrades(school.level)[index] };
    reports.push(await sendClassReport({ teacher, school, fields, ...buildTimes(localTime) }));
  }
  return { school, schoolId: school.id, reports };
}

/**
 * Creates a district whose schools have these figures for November 2026:
 *
 *     School     Upazila  Level      Rooms  Active  Reports  Afterwards
 *     Active     first    secondary  3      2       4 (1 flagged; the last at 0:00 on the 27th)
 *     Upgraded   first    secondary  3      2       2        became combined
 *     Moved      first    secondary  3      1       1        left the district
 *     Closed     second   combined   3      1       1        closed
 *     Broken     second   primary    2      1       1 and a visit that found broken equipment
 *     Unused     each     secondary  3      0       0
 */
export async function createReportingDistrict() {
  const { division, district, upazila: firstUpazila } = await createAreaTree();
  const secondUpazila = await createArea({ type: 'upazila', parent: district });
  const officer = await createUser({ role: 'officer', areaIds: [district.id] });
  const reviewer = await createUser({ role: 'reviewer', areaIds: [district.id] });

  const active = await createSchoolWithReports(firstUpazila, { name: 'Active' }, [
    '2026-11-01 09:00',
    '2026-11-01 10:00',
    '2026-11-01 11:00',
    '2026-11-27 00:00',
    '2026-10-31 23:59',
  ]);
  await reviewReport({ reviewer, report: active.reports[0], status: 'flagged' });

  const upgraded = await createSchoolWithReports(firstUpazila, { name: 'Upgraded' }, [
    '2026-11-01 09:00',
    '2026-11-01 10:00',
  ]);
  await updateSchool(serverContext, null, { schoolId: upgraded.schoolId, level: 'combined' });

  const moved = await createSchoolWithReports(firstUpazila, { name: 'Moved' }, [
    '2026-11-01 09:00',
  ]);
  const { upazila: otherUpazila } = await createAreaTree();
  await updateSchool(serverContext, null, { schoolId: moved.schoolId, areaId: otherUpazila.id });

  const closed = await createSchoolWithReports(
    secondUpazila,
    { name: 'Closed', level: 'combined' },
    ['2026-11-01 09:00'],
  );
  await setSchoolClosed(serverContext, null, { schoolId: closed.schoolId, isClosed: true });

  const brokenFields = { name: 'Broken', level: 'primary', mmcCount: 2 };
  const { school } = await createSchoolWithReports(secondUpazila, brokenFields, [
    '2026-11-26 23:59',
  ]);
  const fields = { activeMmcCount: 0, equipmentStatus: 'not_working' };
  await sendVisitReport({ officer, school, fields, ...buildTimes('2026-11-27 10:00') });

  await createSchool(firstUpazila, { name: 'Unused' });
  await createSchool(secondUpazila, { name: 'Unused' });
  await rollUpDivision(division.id);
  return { division, district, firstUpazila, secondUpazila };
}
