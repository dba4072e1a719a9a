import { act, fireEvent, screen } from '@testing-library/react-native';

import { SCHOOL } from '../fakes/officer.js';
import { NOW_MS } from '../support/records.js';

export const OFFICER = { id: 'officer-1', role: 'officer', schoolId: null, areaIds: ['savar'] };

/** Takes the phone offline and saves a visit draft of SCHOOL with `fields`. */
export async function createVisitDraft({ network, outbox }, fields = {}) {
  network.setState(false);
  const userOutbox = outbox.getUserOutbox(OFFICER.id);
  const capture = {
    capturedAtMs: NOW_MS,
    lat: 23.8583,
    lng: 90.2667,
    accuracyM: 8,
    mockLocation: false,
  };
  const draft = await userOutbox.createDraft({
    kind: 'visit',
    photoUri: 'file:///photo.jpg',
    school: SCHOOL,
    capture,
  });
  await userOutbox.updateDraft(draft.id, fields);
  return draft;
}

/** Queues a visit to SCHOOL that found no class. */
export async function queueVisit(services) {
  const draft = await createVisitDraft(services);
  await services.outbox.getUserOutbox(OFFICER.id).submitDraft(draft.id, {
    activeMmcCount: 0,
    equipmentStatus: 'working',
    classInProgress: false,
    note: 'Power cut',
  });
}

/** Presses a control and lets the work that it starts finish. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
