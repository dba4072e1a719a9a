import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runListCommand } from '../../support/import-commands.js';
import { buildCsv } from '../../support/import-lists.js';

const HEADER = 'EIIN,Name,District,Upazila,Type';

async function validateLines(lines, environment) {
  const result = await runListCommand(
    'validate-schools',
    buildCsv(...lines),
    ['--json'],
    environment,
  );
  return { ...result, output: JSON.parse(result.stdout) };
}

test('prints the valid schools and the rejected rows as JSON', async () => {
  const { output } = await validateLines([
    HEADER,
    '900101,Padma College,Jessore,Sharsha Upazila,College',
    '900102,Kadam Institute,ঢাকা,সাভার,',
    '12345,Short Number School,Dhaka,Savar,',
  ]);
  assert.deepEqual(output, {
    schools: [
      {
        eiin: '900101',
        name: 'Padma College',
        level: 'higher_secondary',
        districtId: 'jashore',
        upazilaName: 'Sharsha',
      },
      {
        eiin: '900102',
        name: 'Kadam Institute',
        level: null,
        districtId: 'dhaka',
        upazilaName: 'সাভার',
      },
    ],
    errors: [{ rowNumber: 4, message: 'EIIN "12345" is not valid. It must have 6 digits.' }],
  });
});

test('exits with 1 when any row is rejected', async () => {
  const { exitCode } = await validateLines([
    HEADER,
    '900101,Padma College,Dhaka,Savar,',
    '12345,Short Number School,Dhaka,Savar,',
  ]);
  assert.equal(exitCode, 1);
});

test('reports a missing column in the same shape, with the accepted headers', async () => {
  const { output } = await validateLines(['EIIN,Name,District', '900101,Padma,Dhaka']);
  assert.deepEqual(output.schools, []);
  assert.match(
    output.errors[0].message,
    /"Upazila" is missing\. Accepted headers include: .*Thana.*উপজেলা/,
  );
});

test('prints the whole of a long result through a pipe', async () => {
  const lines = Array.from({ length: 3000 }, (_, index) => `${900000 + index},School,Dhaka,Savar,`);
  const { output, exitCode } = await validateLines([HEADER, ...lines]);
  assert.deepEqual([output.schools.length, exitCode], [3000, 0]);
});

test('loads no Firebase module', async () => {
  const { stderr } = await validateLines([HEADER, '900101,Padma,Dhaka,Savar,'], {
    NODE_DEBUG: 'esm',
  });
  assert.match(stderr, /node_modules\/papaparse/);
  assert.doesNotMatch(stderr, /node_modules\/@?firebase/);
});
