import '../support/mute-request-log.js';

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import {
  buildReportDocuments,
  ERROR_STATUSES,
  PHOTO_REJECTION_CODES,
  REJECTION_CODES,
} from '@pathchitra/functions/domain';
import fc from 'fast-check';
import { GeoPoint } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { runWithoutTriggers } from '../../dev/emulator-control.js';
import { writeDocuments } from '../../dev/seed/send-report.js';
import { getUploadReference } from '../../functions/src/photos/store-photo.js';
import { signInAs } from '../support/client.js';
import { requestPhoto, runCallable } from '../support/function-calls.js';
import { listMutations, listRandomInputs } from '../support/mutations.js';
import { buildEvaluation, buildReport, getTestPhoto } from '../support/reports.js';
import { clearProject, serverContext } from '../support/server.js';
import { assertNothingIsStored } from '../support/stored-state.js';
import { createScenario, VALID_REQUESTS } from '../support/valid-requests.js';

const { db, photoStorage } = serverContext;
const ERROR_CODES = Object.keys(ERROR_STATUSES).filter((code) => code !== 'server_error');

const IMPORT_DEFAULTS = ['options.defaults.level', 'options.defaults.mmcCount'];
// A bad cell rejects its row, not the request.
const IMPORT_ROW_FIELDS = ['sheetName', 'cells.name', 'cells.phone', 'cells.eiin'].map(
  (field) => `rows.0.${field}`,
);

/** The options of `listMutations`, by function or collection. */
const TOLERANCES = {
  createSchool: { optionalFields: ['nameBn'] },
  updateSchool: {
    optionalFields: ['eiin', 'name', 'nameBn', 'level', 'mmcCount', 'lat', 'lng', 'areaId'],
  },
  createUpazila: { optionalFields: ['nameBn'] },
  renameUpazila: { optionalFields: ['nameBn'] },
  createUser: { optionalFields: ['username', 'phone', 'password'] },
  updateUser: { optionalFields: ['name', 'username', 'phone', 'role', 'areaIds'] },
  previewImport: { optionalFields: IMPORT_DEFAULTS },
  importRows: {
    optionalFields: [...IMPORT_DEFAULTS, ...IMPORT_ROW_FIELDS],
    unboundedFields: IMPORT_ROW_FIELDS,
  },
  classReports: { optionalFields: ['note'], unboundedFields: ['accuracyM'] },
  visitReports: { optionalFields: ['note'], unboundedFields: ['accuracyM'] },
  evaluations: { optionalFields: ['strengths', 'suggestions', 'comment'] },
};

// A client can store these types, which JSON does not have.
const FIRESTORE_VALUES = {
  bytes: Buffer.from('bytes'),
  geoPoint: new GeoPoint(23, 90),
  reference: db.doc('schools/school-1'),
};

await clearProject();
const scenario = await runWithoutTriggers(createScenario);

const isMalformed = (mutation) => mutation.isMalformed;
const mayBeValid = (mutation) => !mutation.isMalformed;
// A document is always a map, and its text is valid UTF-8.
const isStorable = ({ field, kind }) => field !== '' && kind !== 'loneSurrogate';

async function assertOutcomes(mutations, sendInput, expectedOutcomes, concurrency = 1) {
  assert.notEqual(mutations.length, 0);
  const results = await pMap(
    mutations,
    async ({ label, input }) => ({ label, outcome: await sendInput(input) }),
    { concurrency },
  );
  assert.deepEqual(
    results.filter(({ outcome }) => !expectedOutcomes.includes(outcome)),
    [],
  );
}

/** Returns the mutations of a callable's input, and the function that sends one. */
async function prepareCallableMutations(name, isSelected) {
  const { role, buildInput } = VALID_REQUESTS[name];
  const mutations = [
    ...listMutations(await buildInput(scenario), TOLERANCES[name]),
    ...listRandomInputs(fc.jsonValue(), 10),
  ];
  return {
    mutations: mutations.filter(isSelected),
    sendInput: (input) => runCallable(name, scenario[role], input),
  };
}

/** Stores one unreceived report for each mutation of its document in `collectionName`. */
async function prepareDocumentMutations(collectionName, isSelected) {
  const [kind, author] =
    collectionName === 'classReports' ? ['class', scenario.teacher] : ['visit', scenario.officer];
  const fields = { note: 'A note', evaluation: { ...buildEvaluation(), comment: 'A comment' } };
  const report = buildReport({ kind, author, school: scenario.school, fields });
  const isTarget = ({ path }) => path.startsWith(collectionName);
  // The rules fix these three fields.
  const { teacherId, officerId, visitId, ...validData } =
    buildReportDocuments(report).find(isTarget).data;

  const documents = [];
  const mutations = listMutations(validData, {
    ...TOLERANCES[collectionName],
    extraValues: FIRESTORE_VALUES,
  })
    .filter(isStorable)
    .filter(isSelected)
    .map(({ label, input }) => {
      const reportId = randomUUID();
      const reportDocuments = buildReportDocuments({ ...report, reportId });
      const { data } = reportDocuments.find(isTarget);
      Object.keys(validData).forEach((field) => delete data[field]);
      Object.assign(data, input);
      const { path } = getUploadReference(db, author.id, reportId);
      documents.push(...reportDocuments, { path, data: { isReceived: false } });
      return { label, input: { kind, reportId, deviceSentAtMs: Date.now() } };
    });
  await writeDocuments(documents);
  return { mutations, sendInput: (input) => runCallable('submitReport', author, input) };
}

const COLLECTION_NAMES = ['classReports', 'visitReports', 'evaluations'];

describe('malformed input gets a coded error and stores nothing', () => {
  for (const name of Object.keys(VALID_REQUESTS)) {
    it(`in ${name}`, async () => {
      const { mutations, sendInput } = await prepareCallableMutations(name, isMalformed);
      await assertNothingIsStored(() => assertOutcomes(mutations, sendInput, ERROR_CODES, 8));
    });
  }

  it('in the URL of a photo', async () => {
    const client = await signInAs(scenario.teacher);
    const suffixes = [
      '',
      'a/b',
      'a%2Fb',
      '%00',
      '__name__',
      'ক',
      'a'.repeat(2000),
      'a?size=huge',
      'a?size[]=full',
    ];
    const requests = fc.record({
      method: fc.constantFrom('GET', 'PUT', 'DELETE', 'POST'),
      path: fc.constantFrom(...suffixes).map((suffix) => `${scenario.teacher.id}/${suffix}`),
    });
    const sendInput = (request) => requestPhoto(client, request);
    await assertNothingIsStored(() =>
      assertOutcomes(listRandomInputs(requests, 30), sendInput, ['invalid_input']),
    );
  });

  // Such an upload still counts against the daily quota, so only the photo's absence is checked.
  it('in the bytes of a photo', async () => {
    const client = await signInAs(scenario.teacher);
    const photo = await getTestPhoto();
    const truncatedPhotos = fc.nat(photo.length - 100).map((length) => photo.subarray(0, length));
    const path = `${scenario.teacher.id}/damaged`;
    const sendInput = (body) => requestPhoto(client, { method: 'PUT', path, body });
    const bodies = listRandomInputs(fc.oneof(truncatedPhotos, fc.uint8Array()), 16);

    await assertOutcomes(bodies, sendInput, PHOTO_REJECTION_CODES);
    assert.deepEqual(await photoStorage.listKeys(path), []);
    assert.equal(await requestPhoto(client, { method: 'GET', path }), 'not_found');
  });

  for (const name of COLLECTION_NAMES) {
    it(`in a submitted document of ${name}`, async () => {
      const { mutations, sendInput } = await prepareDocumentMutations(name, isMalformed);
      await assertNothingIsStored(() => assertOutcomes(mutations, sendInput, REJECTION_CODES, 8));
    });
  }
});

// Last, because an accepted report starts triggers that write later.
describe('unusual text and absent optional fields cause no server error', () => {
  for (const name of Object.keys(VALID_REQUESTS)) {
    it(`in ${name}`, async () => {
      const { mutations, sendInput } = await prepareCallableMutations(name, mayBeValid);
      // Each gets its own input, or the first one accepted would make the others duplicates.
      for (const index of mutations.keys()) {
        mutations[index] = (await prepareCallableMutations(name, mayBeValid)).mutations[index];
      }
      await assertOutcomes(mutations, sendInput, ['success', ...ERROR_CODES]);
    });
  }

  for (const name of COLLECTION_NAMES) {
    it(`in a submitted document of ${name}`, async () => {
      const { mutations, sendInput } = await prepareDocumentMutations(name, mayBeValid);
      await assertOutcomes(mutations, sendInput, ['success', ...REJECTION_CODES]);
    });
  }
});
