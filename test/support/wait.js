import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Polls `check` until it neither throws nor returns false or null, and returns its result. After
 * `timeoutMs` it throws the last failure, so `check` can simply be a block of assertions.
 */
export async function waitUntil(check, { timeoutMs = 60_000, intervalMs = 100 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result !== false && result !== null) return result;
      throw new Error(`The condition was still ${result} after ${timeoutMs} ms: ${check}`);
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
    await sleep(intervalMs);
  }
}

/** Resolves to the first value of `subscribe(onValue, onError)`, and then unsubscribes. */
export function waitForFirstValue(subscribe) {
  let unsubscribe;
  return new Promise((resolve, reject) => {
    unsubscribe = subscribe(resolve, reject);
  }).finally(() => unsubscribe());
}
