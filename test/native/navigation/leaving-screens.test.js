import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import Button from '../../../app/components/Button.js';
import Screen from '../../../app/components/Screen.js';
import ChangePassword from '../../../app/screens/auth/change-password.js';
import Capture from '../../../app/screens/common/capture.js';
import ReportDetail from '../../../app/screens/common/report-detail.js';
import { SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';
import { takePhoto } from '../capture/capture-driver.js';
import { serveReports } from '../capture/received-reports.js';
import { buildClassReport, createReviewReportsFake } from '../review/reports.js';
import { OFFLINE_ERROR } from '../support/errors.js';
import { enterText, pressButton, queryHeading } from '../support/queries.js';
import { NOW_MS, REVIEWER } from '../support/records.js';
import { renderScreen } from '../support/render.js';

const Stack = createNativeStackNavigator();

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

function HomeScreen({ navigation }) {
  return (
    <Screen title="Home">
      <Button label="Open" onPress={() => navigation.navigate('Tested')} />
      <Button label="Help" onPress={() => navigation.navigate('Help')} />
    </Screen>
  );
}

function TitledScreen({ route }) {
  return <Screen title={route.name} />;
}

/** Pushes `Component` on a real stack above Home. Other options are those of `renderScreen`. */
async function pushScreen(Component, { params, ...options }) {
  const result = await renderScreen(
    () => (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Tested" component={Component} initialParams={params} />
        <Stack.Screen name="Help" component={TitledScreen} />
        <Stack.Screen name="ClassDetails" component={TitledScreen} />
      </Stack.Navigator>
    ),
    options,
  );
  await pressButton('Open');
  return result;
}

describe('a password change that ends after the user opened another screen', () => {
  /** Returns the `resolve` and `reject` of the pending request. */
  async function submitAndOpenHelp() {
    const request = createDeferred();
    await pushScreen(ChangePassword, {
      services: { account: { changePassword: () => request.promise } },
    });
    await enterText('Current password', 'shapla-2027');
    await enterText('New password', 'doyel-2028');
    await pressButton('Save password');
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton('Help');
    return request;
  }

  it('does not close that screen', async () => {
    const request = await submitAndOpenHelp();

    await act(async () => request.resolve());

    expect(queryHeading('Help')).toBeOnTheScreen();
  });

  it('does not open the no-internet dialog over that screen', async () => {
    const request = await submitAndOpenHelp();

    await act(async () => request.reject(OFFLINE_ERROR));

    expect(queryHeading('No internet connection')).toBeNull();
  });

  it('reports its failure', async () => {
    const request = await submitAndOpenHelp();

    await act(async () => request.reject({ code: 'rate_limited' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too many tries. Wait a little and try again.',
    );
  });
});

test('keeps Home in the stack when a draft is saved after the user left the camera', async () => {
  const { services } = await pushScreen(Capture, {
    params: { kind: 'class', school: SAMPLE_SCHOOL },
  });
  const { lat, lng } = SAMPLE_SCHOOL;
  const fix = { lat, lng, accuracyM: 8, mockLocation: false, receivedAtMs: NOW_MS };
  await act(async () => services.location.emitFix(fix));
  await takePhoto();
  const storageWrite = createDeferred();
  jest.spyOn(services.storage, 'setItem').mockReturnValue(storageWrite.promise);
  await pressButton('Continue');
  await pressButton('Back');
  await pressButton('Discard photo');

  await act(async () => storageWrite.resolve());

  expect(queryHeading('Home')).toBeOnTheScreen();
});

describe('a typed flag reason', () => {
  const report = buildClassReport();

  async function typeReason({ queueFilter, services } = {}) {
    await pushScreen(ReportDetail, {
      user: REVIEWER,
      params: { kind: 'class', reportId: report.id, report, queueFilter },
      services: { reports: serveReports([]), ...services },
    });
    await pressButton('Flag');
    await enterText('Reason', 'The room is empty');
  }

  it('is not discarded by Back without a confirmation', async () => {
    await typeReason();
    await pressButton('Close');

    await pressButton('Back');

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not block the return to the queue once it is sent', async () => {
    const request = createDeferred();
    await typeReason({
      queueFilter: { ownAreaIds: REVIEWER.areaIds, status: 'sent', badge: null },
      services: { reviews: { reviewReports: () => request.promise } },
    });
    await pressButton('Flag report');

    await act(async () => request.resolve(createReviewReportsFake('reviewed')()));

    expect(queryHeading('Home')).toBeOnTheScreen();
  });

  it('does not block Back once the report has the decision', async () => {
    const subscribeToReport = jest.fn(() => () => {});
    const reviews = { reviewReports: createReviewReportsFake('reviewed') };
    await typeReason({
      services: { reviews, reports: { ...serveReports([]), subscribeToReport } },
    });
    await pressButton('Flag report');
    const [[, onData]] = subscribeToReport.mock.calls;
    const decision = { status: 'flagged', reviewerId: REVIEWER.id, decidedAtMs: NOW_MS };
    await act(async () => onData({ ...report, status: 'flagged', reviewHistory: [decision] }));

    await pressButton('Back');

    expect(queryHeading('Home')).toBeOnTheScreen();
  });
});
