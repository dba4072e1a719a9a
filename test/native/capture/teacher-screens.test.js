import { DAY_MS } from '@pathchitra/functions/domain';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addSeenFlag,
  readOwnSchool,
  writeOwnSchool,
} from '../../../app/services/teacher-storage.js';
import ClassDetails from '../../../app/screens/teacher/class-details.js';
import TeacherHome from '../../../app/screens/teacher/home.js';
import {
  createSampleDraft,
  SAMPLE_SCHOOL,
  submitSampleReport,
} from '../../support/outbox-fakes/sample-report.js';
import { rejectWithOfflineError } from '../support/errors.js';
import { getOutbox, queueReportOffline } from '../support/outbox.js';
import { enterText, findAndPressButton, pressButton } from '../support/queries.js';
import { DEFAULT_USER, NOW_MS } from '../support/records.js';
import { renderScreen } from '../support/render.js';
import { buildReceivedReport, FLAG_FIELDS, serveReports } from './received-reports.js';

const SCHOOL = { ...SAMPLE_SCHOOL, areaId: 'savar', closedAtMs: null };
const uid = DEFAULT_USER.id;

describe('teacher home', () => {
  const flaggedReport = buildReceivedReport(FLAG_FIELDS);
  const flagTitle = 'Flagged: Class 8 · Mathematics';

  function renderHome({ reports = [], fetchSchool = async () => SCHOOL, prepareServices } = {}) {
    return renderScreen(TeacherHome, {
      services: { schools: { fetchSchool }, reports: serveReports(reports) },
      prepareServices,
    });
  }

  it('opens the camera for the teacher’s school', async () => {
    const { navigation } = await renderHome();
    await screen.findByText('EIIN 108472 · Savar, Dhaka');
    await pressButton('Report ongoing class');
    expect(navigation.navigate).toHaveBeenCalledWith('Capture', { kind: 'class', school: SCHOOL });
  });

  it('stores the school under a key of its own', async () => {
    const { services } = await renderHome();
    await screen.findByText(SCHOOL.name);
    expect(await readOwnSchool(services.storage, { uid, schoolId: SCHOOL.id })).toEqual(SCHOOL);
  });

  it('can report offline with the stored school', async () => {
    await renderHome({
      fetchSchool: rejectWithOfflineError,
      prepareServices: ({ storage }) => writeOwnSchool(storage, uid, SCHOOL),
    });
    expect(await screen.findByRole('button', { name: 'Report ongoing class' })).toBeEnabled();
  });

  it('reads the stored school again on Retry after a failed read', async () => {
    const { services } = await renderHome({
      fetchSchool: rejectWithOfflineError,
      async prepareServices({ storage }) {
        await writeOwnSchool(storage, uid, SCHOOL);
        jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('The database is locked.'));
      },
    });
    await screen.findByText('Your school is not on this phone yet');
    services.storage.getItem.mockRestore();
    await pressButton('Retry');
    expect(await screen.findByText(SCHOOL.name)).toBeOnTheScreen();
  });

  it('does not use the stored school of an earlier assignment', async () => {
    await renderHome({
      fetchSchool: rejectWithOfflineError,
      prepareServices: ({ storage }) =>
        writeOwnSchool(storage, uid, { ...SCHOOL, id: 'old-school' }),
    });
    expect(await screen.findByText('Your school is not on this phone yet')).toBeOnTheScreen();
  });

  it.each([
    ['This school is marked closed', { ...SCHOOL, closedAtMs: NOW_MS }],
    ['No school is linked to your account', null],
  ])('shows "%s" instead of the report button', async (expectedTitle, school) => {
    await renderHome({ fetchSchool: async () => school });
    await screen.findByText(expectedTitle);
    expect(screen.queryByText('Report ongoing class')).toBeNull();
  });

  function renderWithQueuedReport() {
    return renderHome({
      reports: [buildReceivedReport(), buildReceivedReport({ id: 'report-2' })],
      prepareServices: (services) => queueReportOffline(services, NOW_MS - DAY_MS),
    });
  }

  it('counts queued and sent reports separately', async () => {
    await renderWithQueuedReport();
    expect(await screen.findByLabelText('Sent this month: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waiting to send: 1')).toBeOnTheScreen();
  });

  it('lists a queued report before the sent ones', async () => {
    await renderWithQueuedReport();
    await screen.findAllByText('Sent');
    const statuses = screen.getAllByText(/^(Queued|Sent)$/).map((pill) => pill.props.children);
    expect(statuses).toEqual(['Queued', 'Sent', 'Sent']);
  });

  it('opens a flagged report from its notice', async () => {
    const { navigation } = await renderHome({ reports: [flaggedReport] });
    await findAndPressButton(FLAG_FIELDS.flagReason);
    expect(navigation.navigate).toHaveBeenCalledWith(
      'ReportDetail',
      expect.objectContaining({ reportId: 'report-1' }),
    );
  });

  it('removes the notice of a flagged report once it is opened', async () => {
    await renderHome({ reports: [flaggedReport] });
    await screen.findByText(flagTitle);
    await pressButton(FLAG_FIELDS.flagReason);
    await waitFor(() => expect(screen.queryAllByText(flagTitle).length).toBe(0));
  });

  it('shows the notice again for a report that was flagged again after it was opened', async () => {
    const earlierFlag = { ...flaggedReport, reviewedAtMs: NOW_MS - DAY_MS };
    await renderHome({
      reports: [flaggedReport],
      prepareServices: ({ storage }) => addSeenFlag(storage, uid, earlierFlag),
    });
    expect(await screen.findByText(flagTitle)).toBeOnTheScreen();
  });
});

describe('class details', () => {
  async function renderDetails({ reports = [], school } = {}) {
    const params = {};
    const { services } = await renderScreen(ClassDetails, {
      params,
      services: { reports: serveReports(reports) },
      async prepareServices({ outbox }) {
        const draft = await createSampleDraft(outbox.getUserOutbox(uid), {
          school,
          capturedAtMs: NOW_MS,
        });
        params.itemId = draft.id;
      },
    });
    return getOutbox(services);
  }

  async function openPicker(label) {
    await pressButton(new RegExp(`^${label}`));
    return screen
      .UNSAFE_getAllByType(Picker)
      .find(({ props }) => props.accessibilityLabel === label);
  }

  it('sets class, subject and content type from one recent class', async () => {
    const outbox = await renderDetails({
      reports: [buildReceivedReport({ contentType: 'video' })],
    });
    await pressButton('8 · Mathematics');
    await enterText('Topic', 'Ratios');
    await pressButton('Submit');
    const fields = { grade: '8', subject: 'mathematics', contentType: 'video', topic: 'Ratios' };
    await waitFor(() => expect(outbox.getState().sentItems).toMatchObject([{ fields }]));
  });

  it('rejects a duplicate at Submit and keeps the draft', async () => {
    const outbox = await renderDetails({ reports: [buildReceivedReport()] });
    await act(() => submitSampleReport(outbox, { capturedAtMs: NOW_MS - 120_000 }));
    await pressButton('8 · Mathematics');
    await enterText('Topic', 'Ratios');
    await pressButton('Submit');
    expect(await screen.findByRole('button', { name: /^Duplicate report/ })).toHaveTextContent(
      /delete this draft/,
    );
    expect(outbox.getState().items).toMatchObject([{ status: 'draft' }]);
  });

  it('saves the topic as it is typed', async () => {
    const outbox = await renderDetails();
    await enterText('Topic', 'Ratios');
    expect(outbox.getState().items).toMatchObject([
      { status: 'draft', fields: { topic: 'Ratios' } },
    ]);
  });

  it('counts the characters of the topic', async () => {
    await renderDetails();
    await enterText('Topic', 'Ratios');
    expect(screen.getByText('6/120')).toBeOnTheScreen();
  });

  it('names the missing fields beside Submit', async () => {
    await renderDetails();
    await enterText('Topic', '   ');
    await pressButton('Submit');
    expect(screen.getByText('Still needed: Class, Subject, Topic, Content type')).toBeOnTheScreen();
  });

  it('offers only the grades of the school’s level', async () => {
    await renderDetails({ school: { ...SCHOOL, level: 'higher_secondary' } });
    const items = (await openPicker('Class')).props.children.flat();
    expect(items.map(({ props }) => props.label)).toEqual(['Choose', 'Class 11', 'Class 12']);
  });

  it('clears a subject that the newly chosen grade does not have', async () => {
    const outbox = await renderDetails({
      reports: [buildReceivedReport({ grade: '9', subject: 'physics' })],
    });
    await pressButton('9 · Physics');
    const picker = await openPicker('Class');
    await act(async () => fireEvent(picker, 'valueChange', '6'));
    expect(outbox.getState().items[0].fields).toMatchObject({ grade: '6', subject: '' });
  });
});
