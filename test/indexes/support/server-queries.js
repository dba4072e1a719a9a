import assert from 'node:assert/strict';
import { mock } from 'node:test';

import { DAY_MS } from '@pathchitra/functions/domain';
import { Query, Transaction } from 'firebase-admin/firestore';

import { createContextAt } from '../../../dev/seed/send-report.js';
import { createFunctions } from '../../../functions/src/create-functions.js';
import { ID_RANGES } from '../../../functions/src/photos/unreceived-documents.js';
import { listSchoolStats } from '../../../functions/src/school-stats/list-school-stats.js';
import { rebuildStats } from '../../../functions/src/stats/rebuild.js';
import { runCallable } from '../../support/function-calls.js';
import { serverContext } from '../../support/server.js';
import { VALID_REQUESTS } from '../../support/valid-requests.js';
import { DOCUMENT_ID } from './index-coverage.js';

/** For each method that derives a query, the index fields that its arguments add. */
const FIELD_LISTERS = {
  where: (field, operator) => [operator.startsWith('array-contains') ? `${field}[]` : `${field}`],
  orderBy: (field, direction) => [direction === 'desc' ? `-${field}` : `${field}`],
  limit: () => [],
  select: () => [],
  startAfter: () => [],
};

/** Runs `task` and returns the queries on one field that it made through the Admin SDK. */
async function recordSingleFieldQueries(task) {
  const spies = Object.keys(FIELD_LISTERS).map((name) => [
    name,
    mock.method(Query.prototype, name),
  ]);
  const runSpies = ['get', 'count'].map((name) => mock.method(Query.prototype, name));
  const transactionSpy = mock.method(Transaction.prototype, 'get');
  await task();

  function describeQuery(query) {
    for (const [name, spy] of spies) {
      const call = spy.mock.calls.find(({ result }) => result === query);
      if (!call) continue;
      const { collection, fields } = describeQuery(call.this);
      return {
        collection,
        fields: [...new Set([...fields, ...FIELD_LISTERS[name](...call.arguments)])],
      };
    }
    assert.ok(query.id, 'A query was derived by a method that FIELD_LISTERS lacks.');
    return { collection: query.id, fields: [] };
  }

  const queries = [
    ...runSpies.flatMap((spy) => spy.mock.calls.map((call) => call.this)),
    ...transactionSpy.mock.calls.map((call) => call.arguments[0]),
  ];
  return queries
    .filter((query) => query instanceof Query)
    .map(describeQuery)
    .map(({ collection, fields }) => ({
      collection,
      fields: fields.filter((field) => field !== DOCUMENT_ID),
    }))
    .filter(({ fields }) => fields.length === 1);
}

/**
 * Runs every callable, the clean-up and a rebuild of statistics. Returns their queries on one
 * field, which the emulator does not record.
 */
export function runServerQueries(scenario) {
  return recordSingleFieldQueries(async () => {
    for (const [name, { role, buildInput }] of Object.entries(VALID_REQUESTS)) {
      const outcome = await runCallable(name, scenario[role], await buildInput(scenario));
      assert.equal(outcome, 'success', `${name} failed with ${outcome}.`);
    }
    const { division, district, upazila } = scenario;
    const areaIds = [division.id, district.id, upazila.id];
    await listSchoolStats(
      serverContext,
      { areaIds },
      { areaIds, periodKey: scenario.visit.dateKey },
    );
    // Each night searches another range of ids, and only a range with reports is searched fully.
    for (const dayCount of ID_RANGES.keys()) {
      await createFunctions(createContextAt(Date.now() - dayCount * DAY_MS)).cleanUpUploads.run();
    }
    const monthKey = scenario.visit.dateKey.slice(0, 7);
    await rebuildStats(serverContext, { areaId: division.id, monthKey });
  });
}
