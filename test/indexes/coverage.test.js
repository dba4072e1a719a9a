// The emulator enforces no index, but records the one that each query with two or more fields
// needs. Clearing the project keeps that record, so it also holds the queries of earlier suites.
// A test's own query on two fields therefore needs an index too, or must filter on one.
import '../support/mute-request-log.js';

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';

import { requestEmulator } from '../../dev/emulator-control.js';
import { PORTS } from '../../dev/environment.js';
import { PROJECT_ID } from '../../dev/project.js';
import { SERVER_FIXTURE } from '../formats/fixtures.js';
import { listSourceMatches } from '../support/production-source.js';
import { createScenario } from '../support/valid-requests.js';
import { runAppQueries } from './support/app-queries.js';
import {
  appendDocumentId,
  getFieldPath,
  isQueryCovered,
  parseIndex,
} from './support/index-coverage.js';
import { runServerQueries } from './support/server-queries.js';

const MAX_COMPOSITE_INDEX_COUNT = 200;
const MAX_FIELD_OVERRIDE_COUNT = 200;

async function fetchRecordedQueries() {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const usagePath = `/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`;
  const { reports } = await requestEmulator('GET', PORTS.firestore, usagePath);
  return reports.map(({ index }) => parseIndex(index));
}

const scenario = await createScenario();
const singleFieldQueries = [
  ...(await runAppQueries(scenario)),
  ...(await runServerQueries(scenario)),
];
const queries = [
  ...(await fetchRecordedQueries()),
  ...singleFieldQueries.map((query) => ({ ...query, fields: appendDocumentId(query.fields) })),
];
// An argument that is not a literal keeps its name here, and so fails the test of queried fields.
const rangeFields = listSourceMatches(/where\('?([\w.]+)'?, '(?:[<>]=?|!=|not-in)'/g);
const configuration = JSON.parse(
  await readFile(new URL('../../firestore.indexes.json', import.meta.url)),
);
const { indexes, fieldOverrides } = configuration;

function listUncoveredQueries(changes) {
  const descriptions = queries
    .filter((query) => !isQueryCovered({ ...configuration, ...changes }, query, rangeFields))
    .map(({ collection, fields }) => `${collection}: ${fields.join(', ')}`);
  return [...new Set(descriptions)];
}

describe('firestore.indexes.json', () => {
  it('covers every query', () => {
    assert.deepEqual(listUncoveredQueries(), []);
  });

  it("stays within Firestore's limits", () => {
    assert.ok(indexes.length <= MAX_COMPOSITE_INDEX_COUNT);
    assert.ok(fieldOverrides.length <= MAX_FIELD_OVERRIDE_COUNT);
  });

  it('has a TTL policy for each stored expiry time', () => {
    const expiryFields = Object.entries(SERVER_FIXTURE.documents).flatMap(([path, data]) =>
      ['deleteAt', 'expiresAt']
        .filter((field) => field in data)
        .map((field) => `${path.split('/')[0]}.${field}`),
    );
    const ttlFields = fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
    assert.deepEqual(new Set(ttlFields), new Set(expiryFields));
  });
});

describe('the coverage check', () => {
  it('has a query for every field that the code filters or sorts by', () => {
    const queriedFields = queries.flatMap(({ fields }) => fields.map(getFieldPath));
    const sourceFields = [...listSourceMatches(/(?:where|orderBy)\('([\w.]+)'/g), ...rangeFields];
    assert.deepEqual(
      sourceFields.filter((field) => !queriedFields.includes(field)),
      [],
    );
  });

  // Merging would serve the review queue too, but by scanning an area's reviewed reports.
  it("fails without any one index, except the review queue's", () => {
    const removableIndexes = indexes.filter(
      (_, arrayIndex) =>
        listUncoveredQueries({ indexes: indexes.toSpliced(arrayIndex, 1) }).length === 0,
    );
    const fields = ['areaPath[]', 'status', '-capturedAt', '-__name__'];
    assert.deepEqual(removableIndexes.map(parseIndex), [
      { collection: 'classReports', fields },
      { collection: 'visitReports', fields },
    ]);
  });

  for (const fieldPath of ['eiin', 'teacherCount', 'searchTokens', '*']) {
    it(`fails when schools.${fieldPath} is exempted`, () => {
      const exemption = { collectionGroup: 'schools', fieldPath, indexes: [] };
      assert.notDeepEqual(
        listUncoveredQueries({ fieldOverrides: [exemption, ...fieldOverrides] }),
        [],
      );
    });
  }
});
