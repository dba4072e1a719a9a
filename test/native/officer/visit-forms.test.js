import { EVALUATION_CRITERIA } from '@pathchitra/functions/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import Evaluation from '../../../app/screens/officer/evaluation.js';
import VisitReport from '../../../app/screens/officer/visit-report.js';
import { renderScreen } from '../support/render.js';
import { createVisitDraft, OFFICER, pressControl } from './visits.js';

const VISIT_FIELDS = {
  activeMmcCount: '২',
  equipmentStatus: 'working',
  classInProgress: true,
  note: '',
};
const NO_CLASS_FIELDS = { ...VISIT_FIELDS, classInProgress: false };

function buildEvaluatedVisit(scoreList) {
  const entries = EVALUATION_CRITERIA.map((criterion, index) => [
    criterion,
    scoreList[index] ?? null,
  ]);
  return { ...VISIT_FIELDS, evaluation: { scores: Object.fromEntries(entries) } };
}

async function renderForm(Component, fields) {
  const params = {};
  async function prepare(services) {
    params.itemId = (await createVisitDraft(services, fields)).id;
  }
  const result = await renderScreen(Component, { user: OFFICER, params, prepare });
  return { ...result, getItem: () => result.store.getState().outbox.items[0] };
}

const getCountField = () => screen.getByLabelText('Classrooms found active, of 2 registered');
const typeCount = (text) => act(async () => fireEvent.changeText(getCountField(), text));

describe('visit report', () => {
  it('blocks a count above the registered classrooms', async () => {
    const { getItem } = await renderForm(VisitReport, NO_CLASS_FIELDS);
    await typeCount('3');
    await pressControl('button', 'Submit');
    expect(screen.getByText(/more than the school’s registered classrooms/)).toBeOnTheScreen();
    expect(getItem().status).toBe('draft');
  });

  it('asks for each of the three unanswered questions', async () => {
    await renderForm(VisitReport);
    await pressControl('button', 'Submit');
    expect(screen.getAllByText('This is required.')).toHaveLength(3);
  });

  it('queues a count of zero typed in Bangla', async () => {
    const { getItem } = await renderForm(VisitReport, NO_CLASS_FIELDS);
    await typeCount('০');
    await pressControl('button', 'Submit');
    expect(getItem()).toMatchObject({ status: 'queued', fields: { activeMmcCount: 0 } });
  });

  it('steps the count no further than the registered classrooms', async () => {
    await renderForm(VisitReport, { activeMmcCount: '1' });
    await pressControl('button', 'One more');
    expect(getCountField()).toHaveDisplayValue('2');
    expect(screen.getByRole('button', { name: 'One more' })).toBeDisabled();
  });

  it('continues to the evaluation, unsubmitted, when a class was in progress', async () => {
    const { getItem, navigation } = await renderForm(VisitReport, VISIT_FIELDS);
    await pressControl('button', 'Continue to evaluation');
    expect(navigation.navigate).toHaveBeenCalledWith('Evaluation', { itemId: getItem().id });
    expect(getItem().status).toBe('draft');
  });

  it('drops the scores when it is submitted with "No class"', async () => {
    const { getItem } = await renderForm(VisitReport, buildEvaluatedVisit([5, 4]));
    await pressControl('radio', 'No class');
    await pressControl('button', 'Submit');
    expect(getItem()).toMatchObject({ status: 'queued', fields: { evaluation: null } });
  });

  it('keeps the scores after a mistaken tap on "No class"', async () => {
    const fields = buildEvaluatedVisit([5, 4]);
    const { getItem } = await renderForm(VisitReport, fields);
    await pressControl('radio', 'No class');
    await pressControl('radio', 'Yes');
    expect(getItem().fields.evaluation).toEqual(fields.evaluation);
  });

  it('keeps scores given after it opened when one of its own fields changes', async () => {
    const { getItem, services } = await renderForm(VisitReport, buildEvaluatedVisit([5]));
    const { evaluation } = buildEvaluatedVisit([5, 4, 3]);
    await act(() =>
      services.outbox.getUserOutbox(OFFICER.id).updateDraft(getItem().id, { evaluation }),
    );
    await typeCount('1');
    expect(getItem().fields.evaluation).toEqual(evaluation);
  });
});

describe('evaluation', () => {
  it('blocks a submit with one score missing', async () => {
    const { getItem } = await renderForm(Evaluation, buildEvaluatedVisit([5, 4, 4, 3, 5, 4, 4]));
    await pressControl('button', 'Submit');
    expect(screen.getAllByText('Choose a score from 1 to 5.')).toHaveLength(1);
    expect(getItem().status).toBe('draft');
  });

  it('shows the average of the scores given so far', async () => {
    await renderForm(Evaluation, buildEvaluatedVisit([5]));
    await pressControl('radio', 'Interaction: 2');
    expect(screen.getByText('Average 3.5')).toBeOnTheScreen();
  });

  it('queues the scores together with the visit’s parsed count', async () => {
    const { evaluation } = buildEvaluatedVisit([5, 4, 4, 3, 5, 4, 4, 3]);
    const { getItem } = await renderForm(Evaluation, { ...VISIT_FIELDS, evaluation });
    await pressControl('button', 'Submit');
    expect(getItem()).toMatchObject({
      status: 'queued',
      fields: { activeMmcCount: 2, evaluation },
    });
  });

  it('stays open and says so when the disk is full', async () => {
    const { services, navigation } = await renderForm(
      Evaluation,
      buildEvaluatedVisit([5, 4, 4, 3, 5, 4, 4, 3]),
    );
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await pressControl('button', 'Submit');
    expect(screen.getByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(navigation.reset).not.toHaveBeenCalled();
  });
});
