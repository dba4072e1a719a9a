import { IMPORT_OPTIONS, IMPORT_USAGE, runImport } from '../imports/run-import.js';

export const usage = `import-users FILE [OPTIONS]
  Previews or imports a list of teachers, officers and reviewers. It sets no password.
${IMPORT_USAGE}`;

export const options = IMPORT_OPTIONS;

export function runCommand(command) {
  return runImport('users', command);
}
