import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { resolveAreaScope } from '../../../app/utils/dashboard/area-scope.js';
import { resolvePeriod } from '../../../app/utils/dashboard/periods.js';
import { buildReportCsv } from '../../../app/utils/monthly-report/report-csv.js';
import {
  buildReportFileName,
  fetchMonthlyReport,
} from '../../../app/utils/monthly-report/report-data.js';
import { buildReportHtml } from '../../../app/utils/monthly-report/report-html.js';
import { extractReportText, parseReportCsv } from '../../support/report-documents.js';
import { buildSchoolStats, buildStats, SAMPLE_AREAS } from '../../support/sample-statistics.js';

const VALUES = { activeMmc: 2, classReports: 1234, scoreSum: 34, evaluationCount: 1 };
const REPORTING_SCHOOL = buildSchoolStats(buildStats(VALUES));

function fetchSampleReport({
  schools = [REPORTING_SCHOOL],
  areaId = 'dhaka',
  monthKey = '2026-12',
  level = null,
}) {
  const services = {
    areas: { fetchAreas: async () => SAMPLE_AREAS },
    clock: { now: () => Date.parse('2027-01-10T18:30Z') },
    stats: {
      fetchDailyStats: async () => [],
      fetchSubAreaStats: async () => [buildStats(VALUES, { areaId: 'savar' })],
      fetchSchoolStats: async () => schools,
    },
  };
  const { filter } = resolveAreaScope(SAMPLE_AREAS, [areaId], null);
  const period = resolvePeriod({ periodType: 'month', monthKey }, '2027-01-11');
  return fetchMonthlyReport(services, { filter, period, level });
}

async function buildCsv({ language = 'en', ...options } = {}) {
  return buildReportCsv(await fetchSampleReport(options), { language });
}

async function buildHtml({ language = 'en', authorName = 'Mahbub Alam', ...options } = {}) {
  const fonts = [{ weight: 400, base64: 'AAEA+/8=' }];
  return buildReportHtml(await fetchSampleReport(options), { language, authorName, fonts });
}

async function buildText(options) {
  return extractReportText(await buildHtml(options));
}

describe('the CSV', () => {
  it('starts with the UTF-8 byte order mark', async () => {
    assert.equal(Buffer.from(await buildCsv()).toString('hex', 0, 3), 'efbbbf');
  });

  it('separates its rows with CRLF', async () => {
    assert.deepEqual((await buildCsv()).match(/\r?\n/g), ['\r\n']);
  });

  it('keeps numbers as numbers in Bangla', async () => {
    const [row] = parseReportCsv(await buildCsv({ language: 'bn' }));
    const cells = [row['শিক্ষকের প্রতিবেদন'], row['গড় নম্বর'], row['ইআইআইএন']];
    assert.deepEqual(cells, [1234, 4.3, 108472]);
  });

  it('names the school and its areas in Bangla', async () => {
    assert.match(await buildCsv({ language: 'bn' }), /,শাপলা মডেল স্কুল,ঢাকা,সাভার,মাধ্যমিক,/);
  });

  it('states when it was generated, in Bangladesh time', async () => {
    const [row] = parseReportCsv(await buildCsv());
    assert.equal(row['Made at (Bangladesh time)'], '2027-01-11 00:30');
  });

  it('gives a school without reports zero counts and no score', async () => {
    const [row] = parseReportCsv(await buildCsv({ schools: [buildSchoolStats()] }));
    assert.deepEqual(
      [row['Teacher reports'], row['Active share (%)'], row['Average score']],
      [0, 0, null],
    );
  });

  for (const name of ['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nSchool']) {
    it(`marks the name ${JSON.stringify(name)} as text`, async () => {
      const [row] = parseReportCsv(await buildCsv({ schools: [buildSchoolStats({ name })] }));
      assert.equal(row.School, `'${name}`);
    });
  }

  it('keeps a name with a comma and quotes in one cell', async () => {
    const name = 'The "Model", Savar';
    const [row] = parseReportCsv(await buildCsv({ schools: [buildSchoolStats({ name })] }));
    assert.equal(row.School, name);
  });
});

describe('the PDF', () => {
  it('escapes markup in the names of schools and of its author', async () => {
    const name = '<b>A & B</b>';
    const html = await buildHtml({ authorName: name, schools: [buildSchoolStats({ name })] });
    assert.equal(html.split('&lt;b&gt;A &amp; B&lt;/b&gt;').length - 1, 2);
    assert.doesNotMatch(html, /<b>/);
  });

  it('states its author and creation time', async () => {
    assert.match(await buildText(), /by Mahbub Alam on 11 Jan 2027, 0:30/);
  });

  it('has no Latin letter or digit in Bangla', async () => {
    const schools = [
      REPORTING_SCHOOL,
      buildSchoolStats({ lastReportAtMs: 1, equipmentStatus: 'working' }),
    ];
    const text = await buildText({ language: 'bn', authorName: 'মাহবুব আলম', schools });
    assert.doesNotMatch(text, /[A-Za-z0-9]/);
  });

  it('embeds its typeface and refers to nothing else', async () => {
    const references = (await buildHtml()).match(/url\(.*?\)|(src|href)=/g);
    assert.deepEqual(references, ["url('data:font/ttf;base64,AAEA+/8=')"]);
  });

  it('ranks an upazila that has no reports', async () => {
    assert.match(await buildText(), / 2 Dohar 3 6 0 0% 0 0 – /);
  });

  it("ranks schools in an upazila's report", async () => {
    assert.match(
      await buildText({ areaId: 'savar' }),
      / 1 Shapla Model High School 108472 3 2 66.7% /,
    );
  });

  it('lists a school as non-reporting when it has visits but no teacher report', async () => {
    const schools = [
      REPORTING_SCHOOL,
      buildSchoolStats({ name: 'Visited School', ...buildStats({ visits: 1 }) }),
    ];
    const text = await buildText({ schools });
    assert.match(text, /Visited School/);
    assert.doesNotMatch(text, /Shapla/);
  });

  it('does not list as non-reporting a school that reported under its previous level', async () => {
    const schools = [{ ...REPORTING_SCHOOL, level: 'combined' }];
    assert.doesNotMatch(await buildText({ schools, level: 'combined' }), /Shapla/);
  });

  it('warns only for a month that is not over', async () => {
    assert.match(await buildText({ monthKey: null }), /This month is not over/);
    assert.doesNotMatch(await buildText(), /This month is not over/);
  });

  it("refers to the districts' reports when an area has too many schools", async () => {
    assert.match(
      await buildText({ areaId: 'khulna-division' }),
      /Jashore .* too many schools to list/,
    );
  });
});

describe('the file name', () => {
  it('holds the area, the level and the month, and no path separator', () => {
    const scope = { area: { name: "../Cox's Bazar", type: 'district' } };
    const fileName = buildReportFileName({ scope, level: 'primary', period: { key: '2026-12' } });
    assert.equal(fileName, 'pathchitra-cox-s-bazar-district-primary-2026-12');
  });
});
