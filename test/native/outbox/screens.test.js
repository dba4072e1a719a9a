import { CodedError, HOUR_MS } from '@pathchitra/functions/domain';
import { act, screen } from '@testing-library/react-native';

import Confirmation from '../../../app/screens/common/confirmation.js';
import Outbox from '../../../app/screens/common/outbox.js';
import { selectOutboxCounts } from '../../../app/store/outbox-slice.js';
import { createSampleDraft, submitSampleReport } from '../../support/outbox-fakes/sample-report.js';
import { getOutbox } from '../support/outbox.js';
import { advanceTime, getButton, pressButton, queryHeading } from '../support/queries.js';
import { DEFAULT_USER, NOW_MS } from '../support/records.js';
import { renderScreen } from '../support/render.js';

const disconnectNetwork = (services) => services.network.setState(false);

function stallUploads(services) {
  services.reportServer.handlers.putPhoto = () => new Promise(() => {});
}

function createSubmitFault(code) {
  return ({ reportServer }) => {
    reportServer.handlers.submitReport = () =>
      Promise.reject(new CodedError(code, `Injected ${code}.`));
  };
}

function acceptSubmits({ reportServer }) {
  reportServer.handlers.submitReport = (uid, { reportId }) => ({ reportId });
}

/** Renders a screen after `injectFault(services)` and the submission of one report. */
async function renderWithReport(Component, injectFault = () => {}) {
  const params = {};
  async function prepareServices(services) {
    injectFault(services);
    params.itemId = (
      await submitSampleReport(getOutbox(services), { capturedAtMs: NOW_MS - HOUR_MS })
    ).id;
  }
  return { ...(await renderScreen(Component, { params, prepareServices })), params };
}

async function renderWithDraft({ kind = 'class', role = 'teacher' } = {}) {
  const prepareServices = (services) =>
    createSampleDraft(getOutbox(services), { kind, capturedAtMs: NOW_MS });
  const result = await renderScreen(Outbox, { user: { role }, prepareServices });
  return { ...result, itemId: getOutbox(result.services).getState().items[0].id };
}

describe('Outbox', () => {
  it('shows the empty state', async () => {
    await renderScreen(Outbox);
    expect(queryHeading('Your outbox is empty')).toBeOnTheScreen();
  });

  function renderWithFailedRead() {
    const getAllKeys = jest.fn().mockRejectedValueOnce(new Error('Locked')).mockResolvedValue([]);
    return renderScreen(Outbox, { services: { storage: { getAllKeys } } });
  }

  it('shows an error, not the empty state, when its storage cannot be read', async () => {
    await renderWithFailedRead();
    expect(queryHeading('The outbox could not be opened')).toBeOnTheScreen();
    expect(queryHeading('Your outbox is empty')).toBeNull();
  });

  it('reads its storage again on Retry', async () => {
    await renderWithFailedRead();
    await pressButton('Retry');
    expect(queryHeading('Your outbox is empty')).toBeOnTheScreen();
  });

  it('shows that an offline report waits for the connection', async () => {
    await renderWithReport(Outbox, disconnectNetwork);
    expect(screen.getByText('Will be sent when you are back online')).toBeOnTheScreen();
  });

  it('offers no delete for a queued report', async () => {
    await renderWithReport(Outbox, disconnectNetwork);
    expect(screen.getByText('Class 8 · Mathematics')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
  });

  it('shows the reason for a failure and the time of the next attempt', async () => {
    await renderWithReport(Outbox, createSubmitFault('timeout'));
    expect(screen.getByText(/^The connection was too slow\. Next try at 10:0\d/)).toBeOnTheScreen();
  });

  it('disables Retry while a report is uploading', async () => {
    await renderWithReport(Outbox, stallUploads);
    expect(getButton('Sending…')).toBeDisabled();
  });

  it('lists a report that failed eight times under Needs attention', async () => {
    const { services } = await renderWithReport(Outbox, createSubmitFault('server_error'));
    for (let index = 0; index < 8; index += 1) await act(getOutbox(services).sendNow);
    expect(queryHeading('Needs attention')).toBeOnTheScreen();
  });

  it('sends on Retry', async () => {
    const { services } = await renderWithReport(Outbox, createSubmitFault('server_error'));
    acceptSubmits(services);
    await pressButton('Retry');
    expect(queryHeading('Your outbox is empty')).toBeOnTheScreen();
  });

  it("shows the no-internet dialog when the user's own Retry fails", async () => {
    await renderWithReport(Outbox, disconnectNetwork);
    await pressButton('Retry');
    expect(queryHeading('No internet connection')).toBeOnTheScreen();
  });

  it('shows no dialog after five background failures', async () => {
    const { services } = await renderWithReport(Outbox, createSubmitFault('network_unavailable'));
    await advanceTime(2 * HOUR_MS);
    expect(getOutbox(services).getState().items[0].attempts).toBe(5);
    expect(queryHeading('No internet connection')).toBeNull();
  });

  it.each([
    ['class', 'teacher', 'ClassDetails'],
    ['visit', 'officer', 'VisitReport'],
  ])('opens the %s draft of the role %s in %s', async (kind, role, expectedRoute) => {
    const { navigation, itemId } = await renderWithDraft({ kind, role });
    await pressButton(/Today, 10:05/);
    expect(navigation.navigate).toHaveBeenCalledWith(expectedRoute, { itemId });
  });

  it.each([
    ['deletes', 'Delete', 0],
    ['keeps', 'Keep draft', 1],
  ])('%s a draft on "%s" in the confirmation', async (outcome, buttonName, expectedCount) => {
    const { services } = await renderWithDraft();
    await pressButton('Delete draft');
    await pressButton(buttonName);
    expect(getOutbox(services).getState().items).toHaveLength(expectedCount);
  });

  it('keeps a rejected report in the count of unsent ones', async () => {
    const { store } = await renderWithReport(Outbox, createSubmitFault('wrong_school'));
    expect(selectOutboxCounts(store.getState())).toMatchObject({ waiting: 0, unsent: 1 });
  });

  it('lists a corrupt record as a damaged report', async () => {
    const prepareServices = ({ storage }) =>
      storage.setItem(`outbox:v1:${DEFAULT_USER.id}:item:1`, '{');
    await renderScreen(Outbox, { prepareServices });
    expect(screen.getByText('Damaged report')).toBeOnTheScreen();
  });
});

describe('Confirmation', () => {
  const HOME_ARGUMENTS = ['Tabs', { screen: 'Home' }];

  it('shows the report as sending while the upload runs', async () => {
    await renderWithReport(Confirmation, stallUploads);
    expect(queryHeading('Sending your report…')).toBeOnTheScreen();
  });

  it('returns Home automatically after the receipt', async () => {
    const { navigation } = await renderWithReport(Confirmation);
    expect(queryHeading('Report sent')).toBeOnTheScreen();
    await advanceTime(2500);
    expect(navigation.popTo).toHaveBeenCalledWith(...HOME_ARGUMENTS);
  });

  it('returns Home on the button, also during the upload', async () => {
    const { navigation } = await renderWithReport(Confirmation, stallUploads);
    await pressButton('Back to Home');
    expect(navigation.popTo).toHaveBeenCalledWith(...HOME_ARGUMENTS);
  });

  it('shows the report as queued after "Save for later"', async () => {
    await renderWithReport(Confirmation, disconnectNetwork);
    await pressButton('Save for later');
    expect(queryHeading('Saved to the outbox')).toBeOnTheScreen();
  });

  it('returns Home automatically after "Save for later"', async () => {
    const { navigation } = await renderWithReport(Confirmation, disconnectNetwork);
    await pressButton('Save for later');
    await advanceTime(5000);
    expect(navigation.popTo).toHaveBeenCalledWith(...HOME_ARGUMENTS);
  });

  it("sends on the dialog's Retry", async () => {
    const { services } = await renderWithReport(Confirmation, createSubmitFault('timeout'));
    acceptSubmits(services);
    await pressButton('Retry');
    expect(queryHeading('Report sent')).toBeOnTheScreen();
  });

  it('replaces the dialog with "Report sent" on reconnect', async () => {
    const { services } = await renderWithReport(Confirmation, disconnectNetwork);
    await act(async () => services.network.setState(true));
    expect(queryHeading('No internet connection')).toBeNull();
    expect(queryHeading('Report sent')).toBeOnTheScreen();
  });

  it('does not report a server error as a connection error', async () => {
    await renderWithReport(Confirmation, createSubmitFault('server_error'));
    expect(screen.getByText(/^The server had a problem\./)).toBeOnTheScreen();
    expect(queryHeading('No internet connection')).toBeNull();
  });

  it('shows the reason for a rejection', async () => {
    await renderWithReport(Confirmation, createSubmitFault('wrong_school'));
    expect(screen.getByText(/^You can report only for your own school\./)).toBeOnTheScreen();
  });

  it('opens the draft of a rejected report', async () => {
    const { navigation, params } = await renderWithReport(
      Confirmation,
      createSubmitFault('wrong_school'),
    );
    await pressButton('Open the draft');
    expect(navigation.replace).toHaveBeenCalledWith('ClassDetails', params);
  });
});
