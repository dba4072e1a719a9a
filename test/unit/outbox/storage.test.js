import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { parseItem, serializeItem } from '../../../app/services/outbox/item-format.js';
import { createSchoolCache } from '../../../app/services/schools/school-cache.js';
import { GENERATED_DIVISION_ID, generateSchools } from '../../support/generated-schools.js';
import { createMemorySchools } from '../../support/memory-schools.js';
import { SAMPLE_CLASS_FIELDS } from '../../support/outbox-fakes/sample-report.js';
import { openSimulatedPhone } from '../../support/outbox-fakes/simulated-phone.js';

const FIXTURE = JSON.parse(
  readFileSync(new URL('../../formats/outbox-retry-v1.json', import.meta.url)),
);
const [RECORD, [[, SENT_CAPTURE_MS]]] = Object.values(FIXTURE);

describe('an outbox of format version 1 that is waiting for a retry', () => {
  async function openPhoneWithFixture(t) {
    const phone = await openSimulatedPhone(t);
    Object.entries(FIXTURE).forEach(([key, value]) =>
      phone.storageValues.set(key, JSON.stringify(value)),
    );
    await phone.getApp().device.files.writeBytes(RECORD.photoPath, Uint8Array.of(1));
    await phone.restartApp();
    return phone;
  }

  it('has its queued report sent', async (t) => {
    const phone = await openPhoneWithFixture(t);
    assert.equal(phone.server.receivedReports[0].data.topic, 'Stored by version 1');
  });

  it('has its sent reports counted in the limits', async (t) => {
    const phone = await openPhoneWithFixture(t);
    assert.equal(await phone.getOutbox().getLimitViolation(SENT_CAPTURE_MS), 'duplicate_report');
  });

  it('is unchanged by parsing and serializing', () => {
    assert.deepEqual(JSON.parse(serializeItem(parseItem(JSON.stringify(RECORD)))), RECORD);
  });
});

it('does not read a record of an unknown format version', () => {
  assert.equal(parseItem(JSON.stringify({ ...RECORD, formatVersion: 2 })), null);
});

it("uses under a tenth of Android's 6 MB AsyncStorage for 6,500 schools and a two-week backlog", async (t) => {
  const phone = await openSimulatedPhone(t);
  const lastVisit = { capturedAtMs: 1, suggestions: 'ক'.repeat(1000) };
  const schools = generateSchools(6500).map((school) => ({ ...school, lastVisit }));
  const schoolsService = createMemorySchools(schools);
  const schoolCache = createSchoolCache({ ...phone.getApp().device, schoolsService }).getUserCache(
    'officer',
  );
  await schoolCache.openAreas([GENERATED_DIVISION_ID]);
  await schoolCache.refreshSchools();

  await phone.setOnline(false);
  const fields = { ...SAMPLE_CLASS_FIELDS, topic: 'ক'.repeat(120), note: 'খ'.repeat(300) };
  for (let index = 0; index < 140; index += 1) await phone.submitReport({ fields });
  await phone.restartApp();

  assert.deepEqual([schoolCache.getState().schools.length, phone.getItems().length], [6500, 140]);
  const byteCount = Buffer.byteLength([...phone.storageValues].flat().join(''));
  assert.ok(byteCount < 600_000, `byteCount is ${byteCount}; expected under 600,000.`);
});
