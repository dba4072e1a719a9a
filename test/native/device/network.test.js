import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../../app/services/device/network.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

test('is unknown before the first event', () => {
  expect(createNetwork().getState()).toBeNull();
});

test("disables NetInfo's reachability requests", () => {
  createNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('ignores isInternetReachable, which is false without those requests', () => {
  const network = createNetwork();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(network.getState()).toBe(true);
});

test('reports one reconnect when the state passes through unknown', () => {
  const listener = jest.fn();
  createNetwork().subscribeToReconnect(listener);

  [true, false, null, true, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('resolves a refresh to the new state', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: false });

  expect(await createNetwork().refreshState()).toBe(false);
});
