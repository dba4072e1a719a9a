import { act, screen } from '@testing-library/react-native';

import Evaluation from '../../../app/screens/officer/evaluation.js';
import VisitReport from '../../../app/screens/officer/visit-report.js';
import { failStorageWrites, getOutbox } from '../support/outbox.js';
import { enterText, getButton, pressButton, selectOption } from '../support/queries.js';
import { buildScores, OFFICER } from '../support/records.js';
import { renderScreen } from '../support/render.js';
import { createVisitDraft } from './visits.js';

const COUNT_LABEL = 'Classrooms found active, of 2 registered';
const VISIT_FIELDS = {
  activeMmcCount: '২',
  equipmentStatus: 'working',
  classInProgress: true,
  note: '',
};
const NO_CLASS_FIELDS = { ...VISIT_FIELDS, classInProgress: false };

function buildEvaluatedVisit(scoreList) {
  return { ...VISIT_FIELDS, evaluation: { scores: buildScores(scoreList) } };
}

async function renderForm(Component, fields) {
  const params = {};
  async function prepareServices(services) {
    params.itemId = (await createVisitDraft(services, fields)).id;
  }
  const result = await renderScreen(Component, { user: OFFICER, params, prepareServices });
  return { ...result, getItem: () => result.store.getState().outbox.items[0] };
}

describe('visit report', () => {
  it('blocks a count above the registered classrooms', async () => {
    const { getItem } = await renderForm(VisitReport, NO_CLASS_FIELDS);
    await enterText(COUNT_LABEL, '3');
    await pressButton('Submit');
    expect(screen.getByText(/more than the school’s registered classrooms/)).toBeOnTheScreen();
    expect(getItem().status).toBe('draft');
  });

  it('marks each of the three empty required fields', async () => {
    await renderForm(VisitReport);
    await pressButton('Submit');
    expect(screen.getAllByText('This is required.')).toHaveLength(3);
  });

  it('queues a count of zero typed in Bangla', async () => {
    const { getItem } = await renderForm(VisitReport, NO_CLASS_FIELDS);
    await enterText(COUNT_LABEL, '০');
    await pressButton('Submit');
    expect(getItem()).toMatchObject({ status: 'queued', fields: { activeMmcCount: 0 } });
  });

  it('increments the count only up to the registered classrooms', async () => {
    await renderForm(VisitReport, { activeMmcCount: '1' });
    await pressButton('One more');
    expect(screen.getByLabelText(COUNT_LABEL)).toHaveDisplayValue('2');
    expect(getButton('One more')).toBeDisabled();
  });

  it('continues to the evaluation, unsubmitted, when a class was in progress', async () => {
    const { getItem, navigation } = await renderForm(VisitReport, VISIT_FIELDS);
    await pressButton('Continue to evaluation');
    expect(navigation.navigate).toHaveBeenCalledWith('Evaluation', { itemId: getItem().id });
    expect(getItem().status).toBe('draft');
  });

  it('drops the scores when it is submitted with "No class"', async () => {
    const { getItem } = await renderForm(VisitReport, buildEvaluatedVisit([5, 4]));
    await selectOption('No class');
    await pressButton('Submit');
    expect(getItem()).toMatchObject({ status: 'queued', fields: { evaluation: null } });
  });

  it('keeps the scores after a mistaken tap on "No class"', async () => {
    const fields = buildEvaluatedVisit([5, 4]);
    const { getItem } = await renderForm(VisitReport, fields);
    await selectOption('No class');
    await selectOption('Yes');
    expect(getItem().fields.evaluation).toEqual(fields.evaluation);
  });

  it('keeps scores given after it opened when one of its own fields changes', async () => {
    const { getItem, services } = await renderForm(VisitReport, buildEvaluatedVisit([5]));
    const { evaluation } = buildEvaluatedVisit([5, 4, 3]);
    await act(() => getOutbox(services).updateDraft(getItem().id, { evaluation }));
    await enterText(COUNT_LABEL, '1');
    expect(getItem().fields.evaluation).toEqual(evaluation);
  });
});

describe('evaluation', () => {
  it('blocks a submit with one score missing', async () => {
    const { getItem } = await renderForm(Evaluation, buildEvaluatedVisit([5, 4, 4, 3, 5, 4, 4]));
    await pressButton('Submit');
    expect(screen.getAllByText('Choose a score from 1 to 5.')).toHaveLength(1);
    expect(getItem().status).toBe('draft');
  });

  it('shows the average of the scores given so far', async () => {
    await renderForm(Evaluation, buildEvaluatedVisit([5]));
    await selectOption('Interaction: 2');
    expect(screen.getByText('Average 3.5')).toBeOnTheScreen();
  });

  it('queues the scores together with the visit’s parsed count', async () => {
    const { evaluation } = buildEvaluatedVisit([5, 4, 4, 3, 5, 4, 4, 3]);
    const { getItem } = await renderForm(Evaluation, { ...VISIT_FIELDS, evaluation });
    await pressButton('Submit');
    expect(getItem()).toMatchObject({
      status: 'queued',
      fields: { activeMmcCount: 2, evaluation },
    });
  });

  it('stays open with an error when the disk is full', async () => {
    const { services, navigation } = await renderForm(
      Evaluation,
      buildEvaluatedVisit([5, 4, 4, 3, 5, 4, 4, 3]),
    );
    failStorageWrites(services);
    await pressButton('Submit');
    expect(screen.getByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(navigation.reset).not.toHaveBeenCalled();
  });
});
