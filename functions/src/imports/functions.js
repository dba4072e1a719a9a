import {
  AREA_TYPES,
  idSchema,
  IMPORT_BATCH_SIZES,
  IMPORT_LIMITS,
  NAME_LIMITS,
  createRequiredTextSchema,
  schoolFieldsSchema,
  z,
} from '../../domain/index.js';
import { defineCallable } from '../callable.js';
import { IMPORT_SUBJECTS, loadList, planImport, readList, writeImport } from './import-list.js';

const MAX_FILE_NAME_LENGTH = 255;

// A workbook is parsed in memory, so an instance takes few requests at once.
const RUNTIME_OPTIONS = { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 };

const { level, mmcCount } = schoolFieldsSchema.shape;

const areaChoiceSchema = z.object({
  type: z.enum(AREA_TYPES),
  parentId: idSchema.nullable(),
  name: createRequiredTextSchema(NAME_LIMITS.area),
  targetName: createRequiredTextSchema(NAME_LIMITS.area).nullable(),
});

const requestSchema = z.object({
  subject: z.enum(IMPORT_SUBJECTS),
  options: z.object({
    defaults: z.object({ level: level.nullish(), mmcCount: mmcCount.nullish() }),
    areaChoices: z.array(areaChoiceSchema).max(IMPORT_LIMITS.app.maxRowCount),
    updatesExisting: z.boolean(),
  }),
});

const rowSchema = z.object({
  rowNumber: z.int(),
  sheetName: z.string().nullable(),
  cells: z.record(z.string(), z.string().min(1)),
});

const previewSchema = requestSchema.extend({ base64: z.string() });

const rowsSchema = requestSchema.extend({
  fileName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
  rows: z.array(rowSchema).max(Math.max(...Object.values(IMPORT_BATCH_SIZES))),
});

function describeEntry({ rowNumber, sheetName, cells, status, cause = null, changes = [] }) {
  return { rowNumber, sheetName, cells, status, cause, changes };
}

async function previewImport(context, caller, { subject, base64, options }) {
  const rows = await readList(subject, Buffer.from(base64, 'base64'), IMPORT_LIMITS.app);
  const { summary, entries } = planImport(await loadList(context, subject, rows), options);
  return { ...summary, entries: entries.map(describeEntry) };
}

async function importRows(context, caller, { subject, fileName, rows, options }) {
  const plan = planImport(await loadList(context, subject, rows), options);
  const entries = await writeImport(context, plan, { actor: caller, fileName });
  return { entries: entries.map(describeEntry) };
}

/**
 * Returns the admin's import functions. The app previews a whole file, then sends the previewed
 * rows back in short requests, each validated and planned again. That gives real progress and
 * keeps no state on the server, so any request can be repeated.
 */
export function createImportFunctions(context) {
  const defineImportFunction = (schema, handler) =>
    defineCallable(context, { roles: ['admin'], schema, options: RUNTIME_OPTIONS }, handler);
  return {
    previewImport: defineImportFunction(previewSchema, previewImport),
    importRows: defineImportFunction(rowsSchema, importRows),
  };
}
