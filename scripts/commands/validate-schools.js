import { validateSchoolList } from '../../functions/src/imports/schools/validate-school-list.js';
import { FILE_USAGE, LIMITS, readListFile } from '../imports/list-file.js';
import { formatCause, formatError } from '../imports/messages.js';

export const usage = `validate-schools FILE [--json]
  Checks a list of schools without a backend. The exit code is 1 when it has errors.
  ${FILE_USAGE}
  --json                 Print { schools, errors }.`;

export const options = { json: { type: 'boolean' } };

async function validateFile(positionals) {
  try {
    const bytes = await readListFile(positionals);
    const { schools, rejectedRows } = await validateSchoolList(bytes, LIMITS);
    const errors = rejectedRows.map((row) => ({
      rowNumber: row.rowNumber,
      message: formatCause(row),
    }));
    return { schools, errors };
  } catch (error) {
    const rowNumber = error.details?.rowNumber ?? null;
    return { schools: [], errors: [{ rowNumber, message: formatError(error) }] };
  }
}

function formatResult({ schools, errors }) {
  const lines = errors.map(({ rowNumber, message }) =>
    rowNumber ? `Row ${rowNumber}: ${message}` : message,
  );
  return [...lines, `Valid schools: ${schools.length}. Errors: ${errors.length}.`].join('\n');
}

export async function runCommand({ values, positionals }) {
  const result = await validateFile(positionals);
  console.log(values.json ? JSON.stringify(result) : formatResult(result));
  if (result.errors.length > 0) process.exitCode = 1;
}
