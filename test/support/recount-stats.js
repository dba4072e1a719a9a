// A second implementation of the statistics, straight from the stored reports. It shares no rule
// code with production, so that a fault there cannot cancel itself out.
import assert from 'node:assert/strict';

import { serverContext } from './server.js';

const DAY_MS = 86_400_000;
const DHAKA_DATE_FORMAT = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Dhaka' });

function getDate({ capturedAt, receivedAt }) {
  const ageMs = receivedAt.toMillis() - capturedAt.toMillis();
  const isCredible = ageMs >= 0 && ageMs <= 90 * DAY_MS;
  return DHAKA_DATE_FORMAT.format((isCredible ? capturedAt : receivedAt).toDate());
}

function getWeekStartDate(date) {
  const midnight = new Date(date);
  return new Date(midnight - midnight.getUTCDay() * DAY_MS).toISOString().slice(0, 10);
}

const PERIODS = [
  { collection: 'dailyStats', getPeriodKey: ({ date }) => date },
  { collection: 'weeklyStats', getPeriodKey: ({ date }) => `W${getWeekStartDate(date)}` },
  { collection: 'monthlyStats', getPeriodKey: ({ date }) => date.slice(0, 7) },
];

function listGroups(items, getKey) {
  const groups = {};
  for (const item of items) (groups[getKey(item)] ??= []).push(item);
  return Object.values(groups);
}

const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
const isClassReport = (report) => 'teacherId' in report;
const isVisit = (report) => 'officerId' in report;

function countSchoolPeriod(reports, mmcCount) {
  const flaggedReports = reports.filter(({ status }) => status === 'flagged');
  const countedReports = reports.filter(({ status }) => status !== 'flagged');
  const evaluatedVisits = countedReports.filter(({ scores }) => scores);
  const activeCounts = listGroups(countedReports, ({ date }) => date).map((dayReports) => {
    const slots = listGroups(
      dayReports.filter(isClassReport),
      ({ grade, subject }) => grade + subject,
    );
    const visitCounts = dayReports.filter(isVisit).map((visit) => visit.activeMmcCount);
    return Math.max(Math.min(slots.length, mmcCount), ...visitCounts);
  });
  return {
    activeMmc: Math.max(0, ...activeCounts),
    activeMmcDaySum: sumNumbers(activeCounts),
    classReports: reports.filter(isClassReport).length,
    flaggedClassReports: flaggedReports.filter(isClassReport).length,
    visits: reports.filter(isVisit).length,
    flaggedVisits: flaggedReports.filter(isVisit).length,
    scoreSum: sumNumbers(evaluatedVisits.flatMap(({ scores }) => Object.values(scores))),
    evaluationCount: evaluatedVisits.length,
  };
}

// Zeros are left out, because a statistic of zero may be stored or absent.
function addValues(totals, keyPrefix, values) {
  for (const [name, value] of Object.entries(values)) {
    const key = `${keyPrefix}/${name}`;
    if (value !== 0) totals[key] = (totals[key] ?? 0) + value;
  }
}

async function fetchDivisionDocuments(collection, divisionId) {
  const query = serverContext.db
    .collection(collection)
    .where('areaPath', 'array-contains', divisionId);
  return (await query.get()).docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

async function fetchReports(divisionId) {
  const [classReports, visits, evaluations] = await Promise.all(
    ['classReports', 'visitReports', 'evaluations'].map((name) =>
      fetchDivisionDocuments(name, divisionId),
    ),
  );
  const scoresById = new Map(evaluations.map(({ id, scores }) => [id, scores]));
  return [...classReports, ...visits].map((report) => ({
    ...report,
    date: getDate(report),
    scores: scoresById.get(report.id),
  }));
}

/** Returns a division's non-zero statistics, keyed `collection/areaId/periodKey/level/name`. */
export async function recountStats(divisionId) {
  const reports = await fetchReports(divisionId);
  reports.sort(
    (first, second) =>
      first.capturedAt.toMillis() - second.capturedAt.toMillis() || (first.id < second.id ? -1 : 1),
  );

  const totals = {};
  for (const { collection, getPeriodKey } of PERIODS) {
    const getGroupKey = (report) => `${report.schoolId}/${getPeriodKey(report)}`;
    for (const group of listGroups(reports, getGroupKey)) {
      const latestReport = group.at(-1);
      const { level, mmcCount } = latestReport.schoolSnapshot;
      const values = countSchoolPeriod(group, mmcCount);
      for (const areaId of latestReport.areaPath) {
        addValues(totals, `${collection}/${areaId}/${getPeriodKey(latestReport)}/${level}`, values);
      }
    }
  }
  return totals;
}

/** Returns a division's stored statistics in the form of `recountStats`. */
export async function fetchStoredStats(divisionId) {
  const totals = {};
  for (const { collection } of PERIODS) {
    const documents = await fetchDivisionDocuments(collection, divisionId);
    for (const { areaId, periodKey, levels } of documents) {
      for (const [level, values] of Object.entries(levels)) {
        addValues(totals, `${collection}/${areaId}/${periodKey}/${level}`, values);
      }
    }
  }
  return totals;
}

/** Asserts that every stored statistic of a division, and of its sub-areas, equals the recount. */
export async function assertStatsAreExact(divisionId) {
  const expected = await recountStats(divisionId);
  assert.notDeepEqual(expected, {}, `Division ${divisionId} has no reports to recount.`);
  assert.deepEqual(await fetchStoredStats(divisionId), expected);
}
