import { BADGES, formatDateKey, PERIOD_TYPES } from '@pathchitra/functions/domain';

import { SCHOOL_STATUS_CONSTRAINTS } from '../../../app/services/firebase/admin-queries.js';
import { createAdminService } from '../../../app/services/firebase/admin.js';
import { createAreasService } from '../../../app/services/firebase/areas.js';
import { createReportsService } from '../../../app/services/firebase/reports.js';
import { createSchoolsService } from '../../../app/services/firebase/schools.js';
import { createStatsService } from '../../../app/services/firebase/stats.js';
import { buildArchiveFilter, listArchiveScopes } from '../../../app/utils/archive-filter.js';
import { resolveAreaScope } from '../../../app/utils/dashboard/area-scope.js';
import { buildFollowUpFilter, FOLLOW_UP_LISTS } from '../../../app/utils/dashboard/follow-up.js';
import { resolvePeriod } from '../../../app/utils/dashboard/periods.js';
import { buildLatestReportsFilter } from '../../../app/utils/dashboard/report-filter.js';
import { signInAs } from '../../support/client.js';
import { createUser } from '../../support/factories.js';
import { waitForFirstValue } from '../../support/wait.js';

const TODAY_KEY = formatDateKey(Date.now());
const LEVELS = [null, 'secondary'];
const PERIODS = [
  ...PERIOD_TYPES.map((periodType) => ({ periodType })),
  { periodType: 'month', monthKey: '2020-01' },
].map((selection) => resolvePeriod(selection, TODAY_KEY));

// The client SDK's queries cannot be observed, so add each new query on one field here.
const SINGLE_FIELDS_BY_COLLECTION = {
  areas: ['areaPath[]', 'type'],
  auditLog: ['-createdAt'],
  diagnostics: ['createdAt', '-createdAt'],
  schools: ['areaPath[]', 'eiin', 'searchTokens.shapla', 'sortName'],
  users: ['phone', 'searchTokens.rahima', 'sortName'],
};

/** Runs `task` with every object that takes one of the listed values for each key. */
async function runCombinations(valuesByKey, task) {
  const combinations = Object.entries(valuesByKey).reduce(
    (objects, [key, values]) =>
      objects.flatMap((object) => values.map((value) => ({ ...object, [key]: value }))),
    [{}],
  );
  for (const combination of combinations) await task(combination);
}

function queryReports(firebase, filter) {
  const reports = createReportsService(firebase);
  return Promise.all([reports.fetchPage(filter), reports.countReports(filter)]);
}

async function queryArchives(user, school) {
  const firebase = await signInAs(user);
  const isTeacher = user.role === 'teacher';
  const choices = {
    scope: [...listArchiveScopes(user.role), ...(isTeacher ? [] : ['school'])],
    type: isTeacher ? [null, 'slides'] : [null],
    status: [null, 'flagged'],
    dateKey: [null, TODAY_KEY],
  };
  await runCombinations(choices, ({ scope, type, status, dateKey }) => {
    const selection = { type, status, fromDateKey: dateKey, toDateKey: dateKey };
    return queryReports(firebase, buildArchiveFilter({ scope, user, school, selection }));
  });
}

async function queryReviewQueue({ reviewer, teacher }) {
  const firebase = await signInAs(reviewer);
  const ownAreaIds = reviewer.areaIds;
  for (const badge of [null, 'any', ...BADGES]) {
    await queryReports(firebase, { ownAreaIds, status: 'sent', badge });
  }
  await queryReports(firebase, { ownAreaIds, teacherId: teacher.id, toMs: Date.now() });
}

async function queryDashboard({ division, district, upazila }) {
  const reviewer = await createUser({ role: 'reviewer', areaIds: [division.id] });
  const firebase = await signInAs(reviewer);
  const stats = createStatsService(firebase);
  const areas = await createAreasService(firebase).fetchAreas({ ...reviewer, extraAreaIds: [] });
  const scopes = [division, district, upazila].map(({ id }) =>
    resolveAreaScope(areas, reviewer.areaIds, id),
  );

  await runCombinations(
    { scope: scopes, period: PERIODS },
    async ({ scope: { filter }, period }) => {
      await waitForFirstValue((...handlers) => stats.subscribeToStats(filter, period, ...handlers));
      await stats.fetchSubAreaStats(filter, period);
    },
  );
  await runCombinations({ scope: scopes, level: LEVELS, period: PERIODS.slice(-2) }, (filters) =>
    queryReports(firebase, buildLatestReportsFilter(filters)),
  );
  await runCombinations({ scope: scopes, level: LEVELS, listName: FOLLOW_UP_LISTS }, (choice) => {
    const filter = buildFollowUpFilter({
      ...choice,
      areaFilter: choice.scope.filter,
      todayKey: TODAY_KEY,
    });
    return Promise.all([stats.fetchFollowUpPage(filter), stats.countFollowUps(filter)]);
  });
}

async function querySchools({ officer, district, school }) {
  const schools = createSchoolsService(await signInAs(officer));
  await schools.fetchSchoolByEiin(school.eiin);
  await schools.countSchools(district.id);
  await schools.fetchSchoolChanges(district.id, null);
  await schools.fetchActivityChanges(district.id, null);
}

async function queryAdminLists({ admin, upazila, school, teacher }) {
  const service = createAdminService(await signInAs(admin));
  const schoolChoices = {
    text: ['', 'shapla model'],
    level: LEVELS,
    areaId: [null, upazila.id],
    status: [null, ...Object.keys(SCHOOL_STATUS_CONSTRAINTS)],
  };
  const userChoices = {
    text: ['', 'test teacher', teacher.phone, school.eiin],
    role: [null, 'teacher'],
    schoolId: [null, school.id],
    active: [null, true],
  };
  await service.fetchOverview({ diagnosticsSinceMs: 0 });
  await runCombinations(schoolChoices, service.fetchSchoolPage);
  await runCombinations(userChoices, service.fetchUserPage);
  await runCombinations({ subjectType: [null, 'user'] }, service.fetchAuditPage);
  await runCombinations({ userId: [null, teacher.id] }, service.fetchDiagnosticsPage);
  await service.fetchAuditPage({ subjectId: teacher.id });
}

/**
 * Runs each query of the app, under the rules, with every combination of a screen's filters.
 * Returns the queries on one field, which the emulator does not record.
 */
export async function runAppQueries(scenario) {
  await Promise.all([
    queryArchives(scenario.teacher),
    queryArchives(scenario.officer, scenario.school),
    queryReviewQueue(scenario),
    queryDashboard(scenario),
    querySchools(scenario),
    queryAdminLists(scenario),
  ]);
  return Object.entries(SINGLE_FIELDS_BY_COLLECTION).flatMap(([collection, fields]) =>
    fields.map((field) => ({ collection, fields: [field] })),
  );
}
