import { createSampleDraft } from '../../support/outbox-fakes/sample-report.js';
import { SCHOOL } from '../fakes/officer.js';
import { getOutbox } from '../support/outbox.js';
import { NOW_MS } from '../support/records.js';

/** Disconnects the network and saves a visit draft of SCHOOL with `fields`. */
export async function createVisitDraft(services, fields = {}) {
  services.network.setState(false);
  const outbox = getOutbox(services);
  const draft = await createSampleDraft(outbox, {
    kind: 'visit',
    school: SCHOOL,
    capturedAtMs: NOW_MS,
  });
  await outbox.updateDraft(draft.id, fields);
  return draft;
}

/** Queues a visit to SCHOOL that found no class. */
export async function queueVisit(services) {
  const draft = await createVisitDraft(services);
  await getOutbox(services).submitDraft(draft.id, {
    activeMmcCount: 0,
    equipmentStatus: 'working',
    classInProgress: false,
    note: 'Power cut',
  });
}
