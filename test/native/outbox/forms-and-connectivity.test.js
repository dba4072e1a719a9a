import { z } from '@pathchitra/functions/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import Button from '../../../app/components/Button.js';
import ErrorNotice from '../../../app/components/ErrorNotice.js';
import FormField from '../../../app/components/FormField.js';
import OfflineBanner from '../../../app/components/OfflineBanner.js';
import ReportPhoto from '../../../app/components/ReportPhoto.js';
import TextField from '../../../app/components/TextField.js';
import { useDraftForm } from '../../../app/hooks/outbox/useDraftForm.js';
import { useSubmitDraft } from '../../../app/hooks/outbox/useSubmitDraft.js';
import {
  createSampleDraft,
  SAMPLE_CLASS_FIELDS,
} from '../../support/outbox-fakes/sample-report.js';
import { rejectWithOfflineError } from '../support/errors.js';
import { failStorageWrites, getOutbox } from '../support/outbox.js';
import { enterText, getButton, pressButton, queryHeading } from '../support/queries.js';
import { DEFAULT_USER, NOW_MS } from '../support/records.js';
import { renderScreen } from '../support/render.js';

afterEach(() => jest.restoreAllMocks());

describe("a draft's form", () => {
  const schema = z.object({ topic: z.string() });

  function DraftForm({ route: { params } }) {
    const { form } = useDraftForm({ ...params, schema, defaultValues: { topic: '' } });
    const { submitFields, error } = useSubmitDraft(params.itemId);
    return (
      <>
        <FormField control={form.control} name="topic" as={TextField} label="Topic" />
        {error && <ErrorNotice error={error} />}
        <Button label="Submit" onPress={() => submitFields(SAMPLE_CLASS_FIELDS)} />
      </>
    );
  }

  async function renderForm({ savedFields = {}, fieldName } = {}) {
    const params = { fieldName };
    let outbox;
    async function prepareServices(services) {
      outbox = getOutbox(services);
      params.itemId = (await createSampleDraft(outbox, { capturedAtMs: NOW_MS })).id;
      await outbox.updateDraft(params.itemId, savedFields);
    }
    return { ...(await renderScreen(DraftForm, { params, prepareServices })), outbox };
  }

  it('starts from the saved values', async () => {
    await renderForm({ savedFields: { topic: 'Frac' } });
    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Frac');
  });

  it('saves each change under its fieldName', async () => {
    const { outbox } = await renderForm({ savedFields: { note: 'Kept' }, fieldName: 'evaluation' });
    await enterText('Topic', 'Frac');
    await enterText('Topic', 'Fractions');
    expect(outbox.getState().items[0].fields).toEqual({
      note: 'Kept',
      evaluation: { topic: 'Fractions' },
    });
  });

  it('warns once when the typed values cannot be saved', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    failStorageWrites((await renderForm()).services);
    await enterText('Topic', 'Frac');
    await enterText('Topic', 'Fractions');
    expect(showToast).toHaveBeenCalledTimes(1);
  });

  it('creates one report and one confirmation when Submit is tapped twice', async () => {
    const { services, navigation } = await renderForm();
    const submitButton = getButton('Submit');
    await act(async () => [fireEvent.press(submitButton), fireEvent.press(submitButton)]);
    expect(services.reportServer.receivedReports).toHaveLength(1);
    expect(navigation.reset).toHaveBeenCalledTimes(1);
  });

  it('stays open with an error when the disk is full', async () => {
    const { services, navigation } = await renderForm();
    failStorageWrites(services);
    await pressButton('Submit');
    expect(screen.getByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(navigation.reset).not.toHaveBeenCalled();
  });
});

it('shows the cached thumbnail when a full photo cannot be downloaded', async () => {
  const thumbnail = { uid: DEFAULT_USER.id, photoKey: 'a/1', size: 'thumbnail' };
  await renderScreen(() => <ReportPhoto photoKey="a/1" size="full" />, {
    services: { mediaStore: { get: rejectWithOfflineError } },
    prepareServices: ({ photoCache }) => photoCache.addPhoto(thumbnail, Uint8Array.of(1)),
  });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('/thumbnail/'),
  );
});

describe('connectivity', () => {
  const queryDialog = () => queryHeading('No internet connection');

  async function renderBanner() {
    const { services } = await renderScreen(OfflineBanner);
    return {
      services,
      setConnected: (isConnected) => act(async () => services.network.setState(isConnected)),
    };
  }

  it('shows the banner while offline', async () => {
    const { setConnected } = await renderBanner();
    await setConnected(false);
    await pressButton('Close');
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('does not reopen the dialog when the offline state passes through unknown', async () => {
    const { setConnected } = await renderBanner();
    await setConnected(false);
    await pressButton('Close');
    await setConnected(null);
    await setConnected(false);
    expect(queryDialog()).toBeNull();
  });

  it('shows neither dialog nor banner while the state is unknown', async () => {
    await (await renderBanner()).setConnected(null);
    expect([queryDialog(), screen.queryByText('You are offline')]).toEqual([null, null]);
  });

  it('closes the dialog on reconnect', async () => {
    const { setConnected } = await renderBanner();
    await setConnected(false);
    await setConnected(true);
    expect(queryDialog()).toBeNull();
  });

  it('shows no dialog over an open keyboard', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    await (await renderBanner()).setConnected(false);
    expect(queryDialog()).toBeNull();
  });

  it("sends the outbox on the dialog's Retry, although the phone reports no connection", async () => {
    const { services, setConnected } = await renderBanner();
    const sendForCurrentUser = jest
      .spyOn(services.outbox, 'sendForCurrentUser')
      .mockResolvedValue();
    await setConnected(false);
    await pressButton('Retry');
    expect(sendForCurrentUser).toHaveBeenCalledTimes(1);
  });
});
