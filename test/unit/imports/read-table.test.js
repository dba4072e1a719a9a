import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { TRANSLATIONS } from '../../../app/locales/index.js';
import { SCHOOL_COLUMNS } from '../../../functions/src/imports/schools/school-columns.js';
import { USER_COLUMNS } from '../../../functions/src/imports/users/user-columns.js';
import { buildCsv, buildXlsx, readRows } from '../../support/import-lists.js';

const HEADER = 'EIIN,Name,District,Upazila';
const ROW = '900101,Shapla School,Dhaka,Savar';
const CELLS = { eiin: '900101', name: 'Shapla School', district: 'Dhaka', upazila: 'Savar' };
const SHEET = [HEADER.split(','), [900101, 'Shapla School', 'Dhaka', 'Savar']];

const readSchools = (bytes, limits) => readRows(bytes, SCHOOL_COLUMNS, limits);
const readCells = async (bytes) => (await readSchools(bytes)).map(({ cells }) => cells);

describe('a CSV file yields the same cells', () => {
  const LINES_BY_DESCRIPTION = {
    'with a byte order mark': [`\ufeff${HEADER}`, ROW],
    'with semicolons under a title that has commas': [
      'Schools, colleges, madrasas',
      ...[HEADER, ROW].map((line) => line.replaceAll(',', ';')),
    ],
    'with tabs': [HEADER, ROW].map((line) => line.replaceAll(',', '\t')),
    'with mixed line endings': [`${HEADER}\r`, ROW, ''],
    'with empty rows': ['', HEADER, ',,,', ROW, ' , ,,'],
    'with its title and header on each page': ['List 2027,,,', HEADER, ROW, 'List 2027,,,', HEADER],
    'with numbered columns and a numbered empty row': [
      `SL,${HEADER}`,
      '১,২,৩,৪,৫',
      `1,${ROW}`,
      '2,,,,',
    ],
    'with stray spaces': [HEADER, ' 900101 ,Shapla\u00a0 School, Dhaka,Savar '],
    'with placeholders in empty cells': [`${HEADER},Level,MMC`, `${ROW},N/A,-`],
    'with database headers': ['EIIN_NO,INSTITUTE_NAME,DISTRICT_NAME,THANA_NAME', ROW],
    'with truncated headers': ['EIIN,COLLEGE_NA,DIST_NAME,THANA_NAME', ROW],
    'with typed headers': ['E.I.I.N No.,Name of the Institution,Zilla,Thana / Upazila', ROW],
    'with Bangla headers': ['ই.আই.আই.এন নং,বিদ্যাল\u09dfের নাম,জেলা (District),উপজেলা/থানা', ROW],
    'with bilingual headers': ['EIIN,নাম Name,জেলা District,Upazila - উপজেলা,জেলা Code', ROW],
    'with plural and possessive headers': [
      "EIIN,Institution's Name,Districts,Thana or Upazila",
      ROW,
    ],
    'with a name and address header': [
      'EIIN,Name & Address of Educational Institute,Dist.,P.S.',
      ROW,
    ],
    'with a merged cell above two headers': ['EIIN,Name,Location,', ',,District,Upazila', ROW],
    'with headers that wrap into a second row': [
      'EIIN,Name of,Name of,Name of',
      'No.,Institution,District,Upazila',
      ROW,
    ],
    'with a two-row header on each page': [
      'EIIN,Name,Location,',
      ',,District,Upazila',
      ROW,
      'EIIN,Name,Location,',
      ',,District,Upazila',
    ],
    'with subheadings of another subject': [
      `${HEADER},Head Teacher,`,
      ',,,,নাম,Mobile',
      `${ROW},রহিমা,01712345678`,
    ],
    'with code columns beside the names': [`DISTRICT_ID,THANA_ID,${HEADER}`, `26,72,${ROW}`],
  };
  for (const [description, lines] of Object.entries(LINES_BY_DESCRIPTION)) {
    test(description, async () => assert.deepEqual(await readCells(buildCsv(...lines)), [CELLS]));
  }
});

test('numbers rows as a spreadsheet shows them', async () => {
  const rows = await readSchools(
    buildCsv('Title', '', HEADER, '900102,"Two\nlines",Dhaka,Savar', '', ROW),
  );
  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [4, 6],
  );
});

test('follows a later header that orders the columns differently', async () => {
  const bytes = buildCsv(
    HEADER,
    ROW,
    'Upazila,District,Name,EIIN',
    'Savar,Dhaka,Shapla School,900101',
  );
  assert.deepEqual(await readCells(bytes), [CELLS, CELLS]);
});

test('reads both names below one merged header', async () => {
  const bytes = buildCsv(
    'EIIN,Name of Institution,,District,Upazila',
    ',Bangla,English,,',
    '900101,শাপলা,Shapla School,Dhaka,Savar',
  );
  assert.deepEqual(await readCells(bytes), [{ ...CELLS, nameBn: 'শাপলা' }]);
});

test('does not treat a first row without an EIIN as a second header row', async () => {
  const [row] = await readSchools(buildCsv(HEADER, ',Padma School,,', ROW));
  assert.deepEqual(row.cells, { name: 'Padma School' });
});

test('rejects a row that an unquoted comma has shifted', async () => {
  const [row] = await readSchools(buildCsv(HEADER, '900101,Padma College, Gazipur,Dhaka,Savar'));
  assert.equal(row.cause.code, 'extra_cells');
});

test('rejects a data row above the header instead of treating it as a title', async () => {
  const [row] = await readSchools(buildCsv(ROW, HEADER, ROW));
  assert.equal(row.cause.code, 'no_header');
});

for (const [language, { imports }] of Object.entries(TRANSLATIONS)) {
  test(`accepts the app's column labels in "${language}" as headers`, async () => {
    for (const columns of [SCHOOL_COLUMNS, USER_COLUMNS]) {
      const names = Object.keys(columns).filter((name) => name !== 'upazilaBn');
      const header = names.map((name) => imports.column[name]).join(',');
      const [{ cells }] = await readRows(
        buildCsv(header, names.map((name) => `${name} value`).join(',')),
        columns,
      );
      assert.deepEqual(cells, Object.fromEntries(names.map((name) => [name, `${name} value`])));
    }
  });
}

describe('a workbook', () => {
  test('yields the same cells as a CSV file, ignoring a sheet of notes', async () => {
    assert.deepEqual(await readCells(await buildXlsx({ Notes: [['Read me']], List: SHEET })), [
      CELLS,
    ]);
  });

  test('names the sheet of each row when several hold data', async () => {
    const rows = await readSchools(
      await buildXlsx({ Savar: SHEET, Dohar: [['Title'], [], ...SHEET] }),
    );
    assert.deepEqual(
      rows.map((row) => `${row.sheetName} ${row.rowNumber}`),
      ['Savar 2', 'Dohar 4'],
    );
  });

  test('is rejected when it is truncated', async () => {
    const bytes = (await buildXlsx({ List: SHEET })).subarray(0, 500);
    await assert.rejects(readSchools(bytes), { code: 'import_workbook_unreadable' });
  });

  test('is rejected when it expands beyond the limit', async () => {
    const bytes = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(2 * 1024 * 1024) });
    await assert.rejects(readSchools(bytes, { maxExpandedMegabytes: 1 }), {
      code: 'import_workbook_too_large',
    });
  });

  test('is rejected when a stray value lies in the last cell of a sheet', async () => {
    const files = unzipSync(await buildXlsx({ List: SHEET }));
    const path = 'xl/worksheets/sheet1.xml';
    const strayRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    files[path] = strToU8(strFromU8(files[path]).replace('</sheetData>', strayRow));
    await assert.rejects(readSchools(zipSync(files)), { code: 'import_workbook_too_large' });
  });
});

describe('a file is rejected', () => {
  test('with the accepted headers when a column is missing', async () => {
    await assert.rejects(
      readSchools(buildCsv('Title', 'EIIN,Name,Upazila', '900101,Shapla,Savar')),
      {
        code: 'import_missing_column',
        message: /"district".*District.*জেলা/,
      },
    );
  });

  const CASES = [
    ['when it is UTF-16', Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), 'import_not_utf8'],
    [
      'when it is UTF-16 without a byte order mark',
      Buffer.from(`${HEADER}\n${ROW}`, 'utf16le'),
      'import_not_utf8',
    ],
    [
      'when it is in a Windows code page',
      Buffer.from(`${HEADER}\n${ROW}é`, 'latin1'),
      'import_not_utf8',
    ],
    ['when it is empty', buildCsv(), 'import_no_rows'],
    ['when it has only a header', buildCsv(HEADER), 'import_no_rows'],
    ['when a header occurs twice', buildCsv(`${HEADER},Name`, ROW), 'import_repeated_column'],
    ['when it is too large', Buffer.alloc(6 * 1024 * 1024), 'import_file_too_large'],
  ];
  for (const [condition, bytes, code] of CASES) {
    test(condition, () => assert.rejects(readSchools(bytes), { code }));
  }

  test('at the row whose quote is never closed', async () => {
    await assert.rejects(readSchools(buildCsv(HEADER, ROW, '900102,"Padma,Dhaka,Savar', ROW)), {
      code: 'import_unbalanced_quote',
      details: { rowNumber: 3 },
    });
  });

  test('at 5,001 data rows, but not at 5,000', async () => {
    const lines = ['Title', HEADER, ...Array(5000).fill(ROW)];
    assert.equal((await readSchools(buildCsv(...lines))).length, 5000);
    await assert.rejects(readSchools(buildCsv(...lines, ROW)), { code: 'import_too_many_rows' });
  });
});
