import { act, screen } from '@testing-library/react-native';

import AppText from '../../../app/components/AppText.js';
import ErrorBoundary from '../../../app/components/ErrorBoundary.js';
import MapCard from '../../../app/components/MapCard.js';
import QueryView from '../../../app/components/QueryView.js';
import { useLiveQuery } from '../../../app/hooks/queries/useLiveQuery.js';
import { pressButton } from '../support/queries.js';
import { renderScreen } from '../support/render.js';

describe('a live query', () => {
  async function renderLiveQuery() {
    const unsubscribe = jest.fn();
    const subscribe = jest.fn(() => unsubscribe);
    function LiveText() {
      return (
        <QueryView query={useLiveQuery(['text'], subscribe)}>
          {(text) => <AppText>{text}</AppText>}
        </QueryView>
      );
    }
    const { services } = await renderScreen(LiveText);
    return {
      subscribe,
      unsubscribe,
      publishData: (data) => act(() => subscribe.mock.lastCall[1](data)),
      publishError: (error) => act(() => subscribe.mock.lastCall[2](error)),
      setAppActive: (isActive) => act(() => services.appState.setState(isActive)),
    };
  }

  test('shows a skeleton until the first response', async () => {
    await renderLiveQuery();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('keeps its data, with the age, when the connection drops', async () => {
    const { publishData, publishError } = await renderLiveQuery();

    publishData('12 reports');
    publishError({ code: 'network_unavailable' });

    expect(screen.getByText('12 reports')).toBeVisible();
    expect(screen.getByText('Showing data saved just now')).toBeVisible();
  });

  test("shows neither an unknown code nor a library's message", async () => {
    const { publishError } = await renderLiveQuery();

    publishError({ code: 'firestore/aborted', message: 'FIRESTORE INTERNAL ASSERTION FAILED' });

    expect(screen.getByText('Something went wrong. Please try again.')).toBeVisible();
    expect(screen.queryByText(/firestore/i)).toBeNull();
  });

  test('subscribes again on Retry', async () => {
    const { publishError, subscribe } = await renderLiveQuery();

    publishError({ code: 'forbidden' });
    await pressButton('Retry');

    expect(subscribe).toHaveBeenCalledTimes(2);
  });

  test('replaces its listener after the app was in the background', async () => {
    const { setAppActive, subscribe, unsubscribe } = await renderLiveQuery();

    setAppActive(false);
    setAppActive(true);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
    expect(subscribe).toHaveBeenCalledTimes(2);
  });
});

test('lists the reports of a cluster that zooming cannot separate', async () => {
  const pins = ['English', 'Physics'].map((label) => ({
    id: label,
    label,
    kind: 'report',
    lat: 23.8,
    lng: 90.2,
  }));
  await renderScreen(() => <MapCard pins={pins} label="Map" />);

  await pressButton('2 reports here');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('renders again on "Back to Home" after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const renderHome = jest.fn(() => {
    throw new Error('Render failed.');
  });
  const Home = () => renderHome();
  await renderScreen(() => (
    <ErrorBoundary>
      <Home />
    </ErrorBoundary>
  ));

  renderHome.mockImplementation(() => <AppText>Welcome</AppText>);
  await pressButton('Back to Home');

  expect(screen.getByText('Welcome')).toBeVisible();
  consoleError.mockRestore();
});
