import { act, render, screen } from '@testing-library/react-native';

import App from '../../app/App.js';
import { createFakeServices } from './fakes/index.js';
import { enterText, pressButton, pressByRole, queryHeading } from './support/queries.js';
import { DEFAULT_USER } from './support/records.js';

jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const AREA_ASSIGNMENT = { schoolId: null, areaIds: ['savar'] };
const USERS = {
  teacher: DEFAULT_USER,
  officer: { ...DEFAULT_USER, ...AREA_ASSIGNMENT, role: 'officer' },
  reviewer: { ...DEFAULT_USER, ...AREA_ASSIGNMENT, role: 'reviewer' },
  admin: { ...DEFAULT_USER, role: 'admin', schoolId: null },
};

const HEADINGS_BY_TAB = { Home: DEFAULT_USER.name, Dashboard: /^Savar/ };

async function renderApp(user) {
  const services = createFakeServices({ user });
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await act(async () => {});
  return services;
}

function openTab(name) {
  return pressByRole('tab', name);
}

test.each([
  ['teacher', ['Home', 'Archive', 'Outbox', 'Settings']],
  ['officer', ['Home', 'Archive', 'Outbox', 'Settings']],
  ['reviewer', ['Dashboard', 'Review', 'Archive', 'Settings']],
  ['admin', ['Home', 'Schools', 'Users', 'Settings']],
])('opens every tab of the %s', async (role, tabNames) => {
  await renderApp(USERS[role]);

  for (const tabName of tabNames) {
    await openTab(tabName);
    expect(queryHeading(HEADINGS_BY_TAB[tabName] ?? tabName)).toBeOnTheScreen();
  }
});

test.each(Object.keys(USERS))('shows Sign in after the %s signs out', async (role) => {
  const { session } = await renderApp(USERS[role]);
  await openTab('Settings');

  await act(async () => session.setState({ status: 'signedOut', user: null }));

  expect(queryHeading('Sign in')).toBeOnTheScreen();
});

test('replaces the tabs when the role changes', async () => {
  const { session } = await renderApp(USERS.teacher);
  const user = { ...USERS.reviewer, claimsVersion: 2 };

  await act(async () => session.setState({ status: 'signedIn', user }));

  expect(queryHeading(HEADINGS_BY_TAB.Dashboard)).toBeOnTheScreen();
});

describe('Change password with a typed value', () => {
  beforeEach(async () => {
    await renderApp(USERS.teacher);
    await openTab('Settings');
    await pressButton('Change password');
    await enterText('New password', 'doyel-2028');
  });

  it('asks for confirmation before Back discards it', async () => {
    await pressButton('Back');

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without confirmation after a save', async () => {
    await enterText('Current password', 'shapla2027');
    await pressButton('Save password');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('closes without confirmation after a reset by SMS code', async () => {
    await pressButton(/Forgot it/);
    await pressButton('Send code');
    await enterText('6-digit code', '123456');
    await enterText('New password', 'doyel-2028');
    await pressButton('Save password');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});

test('asks for confirmation before Back discards a login code that was sent', async () => {
  await renderApp(null);
  await pressButton('Get a code by SMS');
  await enterText('Mobile number', '01712345678');
  await pressButton('Send code');

  await pressButton('Back');

  expect(queryHeading('Leave without finishing?')).toBeOnTheScreen();
});
