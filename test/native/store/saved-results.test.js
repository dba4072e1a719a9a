import {
  saveResult,
  savedResultsSlice,
  selectSavedResult,
} from '../../../app/store/saved-results-slice.js';
import { createUserStore } from '../../../app/store/user-store.js';
import { createFakeServices } from '../fakes/index.js';
import { DEFAULT_USER } from '../support/records.js';

describe("a user's saved results", () => {
  let services;
  let disconnectServices;

  async function openStore(user) {
    const userStore = createUserStore(services, user);
    await jest.runAllTimersAsync();
    return userStore;
  }

  async function readSavedData(user) {
    const { store } = await openStore(user);
    return selectSavedResult(store.getState(), 'reports')?.data;
  }

  beforeEach(async () => {
    services = createFakeServices({ user: DEFAULT_USER });
    const { store, connectServices } = await openStore(DEFAULT_USER);
    disconnectServices = connectServices();
    store.dispatch(saveResult({ cacheKey: 'reports', data: ['report-1'], savedAtMs: 1 }));
    await jest.runAllTimersAsync();
  });

  it('persist across a restart', async () => {
    disconnectServices();
    await jest.runAllTimersAsync();

    expect(await readSavedData(DEFAULT_USER)).toEqual(['report-1']);
  });

  it('are dropped after a change of rights', async () => {
    expect(await readSavedData({ ...DEFAULT_USER, claimsVersion: 2 })).toBeUndefined();
  });

  it('are not loaded for another user', async () => {
    expect(await readSavedData({ ...DEFAULT_USER, id: 'user-2' })).toBeUndefined();
  });

  it('are removed from storage at sign-out', async () => {
    services.session.setState({ status: 'signedOut', user: null });
    disconnectServices();
    await jest.runAllTimersAsync();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});

describe('eviction', () => {
  // Two results of this size fit, and three do not.
  const data = 'x'.repeat(200_000);

  function listRetainedKeys(results) {
    const actions = results.map((result) => saveResult({ data, ...result }));
    return Object.keys(actions.reduce(savedResultsSlice.reducer, {}));
  }

  it('removes the oldest result first', () => {
    const results = [
      { cacheKey: 'a', savedAtMs: 2 },
      { cacheKey: 'b', savedAtMs: 1 },
      { cacheKey: 'c', savedAtMs: 3 },
    ];

    expect(listRetainedKeys(results)).toEqual(['a', 'c']);
  });

  it('keeps a pinned result', () => {
    const results = [
      { cacheKey: 'a', savedAtMs: 1, isPinned: true },
      { cacheKey: 'b', savedAtMs: 2 },
      { cacheKey: 'c', savedAtMs: 3 },
    ];

    expect(listRetainedKeys(results)).toEqual(['a', 'c']);
  });

  it('keeps the other results when a new one exceeds the limit by itself', () => {
    const results = [
      { cacheKey: 'a', savedAtMs: 1 },
      { cacheKey: 'b', savedAtMs: 2, data: data.repeat(3) },
    ];

    expect(listRetainedKeys(results)).toEqual(['a']);
  });
});
