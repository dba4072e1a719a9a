import { MAX_MMC_COUNT, SCHOOL_LEVELS, schoolFieldsSchema } from '../../functions/domain/index.js';
import { IMPORT_OPTIONS, IMPORT_USAGE, runImport } from '../imports/run-import.js';

const MMC_COUNT_RANGE = `1 to ${MAX_MMC_COUNT}`;
const LEVEL_NAMES = SCHOOL_LEVELS.join(', ');

export const usage = `import-schools FILE [OPTIONS]
  Previews or imports a list of schools. It can be run again after an interruption.
${IMPORT_USAGE}
  --mmc-count N          Multimedia classrooms of a new school that lists none: ${MMC_COUNT_RANGE}.
  --level LEVEL          Level of a new school when none can be derived:
                         ${LEVEL_NAMES}.`;

export const options = {
  ...IMPORT_OPTIONS,
  'mmc-count': { type: 'string' },
  level: { type: 'string' },
};

function parseOption(values, name, schema, expectation) {
  const { data, error } = schema.optional().safeParse(values[name]);
  if (error) throw new Error(`--${name} is "${values[name]}"; expected ${expectation}.`);
  return data;
}

export function runCommand(command) {
  const { mmcCount, level } = schoolFieldsSchema.shape;
  return runImport('schools', command, {
    mmcCount: parseOption(command.values, 'mmc-count', mmcCount, MMC_COUNT_RANGE),
    level: parseOption(command.values, 'level', level, `one of ${LEVEL_NAMES}`),
  });
}
