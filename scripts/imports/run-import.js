import { basename } from 'node:path';

import { loadList, readList, writeImport } from '../../functions/src/imports/import-list.js';
import { AREA_OPTIONS, AREA_USAGE, planWithAreaOptions } from './area-options.js';
import { FILE_USAGE, LIMITS, readListFile } from './list-file.js';
import { formatCounts, formatEntry, formatError, formatUnmatchedArea } from './messages.js';

export const IMPORT_OPTIONS = {
  write: { type: 'boolean' },
  update: { type: 'boolean', default: false },
  'list-all': { type: 'boolean' },
  ...AREA_OPTIONS,
};

export const IMPORT_USAGE = `  ${FILE_USAGE}
  --write                Write the new and changed rows. Without it, only preview them.
  --update               Update existing records instead of skipping them.
  --list-all             List the new and unchanged rows too.
${AREA_USAGE}`;

const DEFAULT_OPTION_NAMES = { mmcCount: '--mmc-count', level: '--level' };

function listOpenQuestions({ defaultedCounts, unmatchedAreas }, defaults, values) {
  const questions = Object.entries(defaultedCounts)
    .filter(([field, count]) => count > 0 && !defaults[field])
    .map(
      ([field, count]) =>
        `New schools without ${field}: ${count}. Give ${DEFAULT_OPTION_NAMES[field]}.`,
    );
  const openAreas = unmatchedAreas.filter(({ targetName }) => !targetName);
  if (openAreas.length === 0 || values['skip-unmatched']) return questions;
  return [
    ...openAreas.map(formatUnmatchedArea),
    `Unmatched area names: ${openAreas.length}. Give --create-areas, --accept-suggestions or --map-area.`,
    ...questions,
  ];
}

function printPreview({ entries, areaGroups, summary }, values) {
  const isListed = ({ status }) => values['list-all'] || !['new', 'unchanged'].includes(status);
  for (const entry of entries.filter(isListed)) console.log(formatEntry(entry));
  for (const { type, district, name, target } of areaGroups.filter((group) => group.target)) {
    console.log(
      `${district?.id ?? type}/${name} = ${target.name}${target.isPending ? ' (new)' : ''}`,
    );
  }
  console.log(`Preview of ${formatCounts(entries, summary)}`);
}

function printProgress(writtenCount, totalCount) {
  const lineEnd = process.stderr.isTTY && writtenCount < totalCount ? '\r' : '\n';
  process.stderr.write(`Written ${writtenCount} of ${totalCount}${lineEnd}`);
}

async function readRows(subject, positionals) {
  try {
    return await readList(subject, await readListFile(positionals), LIMITS);
  } catch (error) {
    throw new Error(formatError(error), { cause: error });
  }
}

/**
 * Runs an import command. It writes nothing while a default or an area is undecided, and sets the
 * exit code to 1 when any row is rejected.
 */
export async function runImport(subject, { values, positionals, createContext }, defaults = {}) {
  const rows = await readRows(subject, positionals);
  const context = await createContext();
  const list = await loadList(context, subject, rows);
  const plan = planWithAreaOptions(list, { defaults, updatesExisting: values.update }, values);

  const questions = listOpenQuestions(plan.summary, defaults, values);
  if (questions.length > 0) throw new Error([...questions, 'Nothing was written.'].join('\n'));

  printPreview(plan, values);
  let { entries } = plan;
  if (values.write) {
    const request = { actor: null, fileName: basename(positionals[0]), onProgress: printProgress };
    entries = await writeImport(context, plan, request);
    console.log(`Imported ${formatCounts(entries, plan.summary)}`);
  } else {
    console.log('Nothing was written. Add --write to import.');
  }
  if (entries.some(({ status }) => status === 'rejected')) process.exitCode = 1;
}
