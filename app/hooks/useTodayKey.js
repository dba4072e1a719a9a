import { formatDateKey } from '@pathchitra/functions/domain';
import { useEffect, useState } from 'react';

import { useServices } from './useServices.js';

// Polled, because a timer set for midnight is late after sleep or a change of the clock.
const POLL_INTERVAL_MS = 15_000;

/** Returns today's date in Bangladesh, and renders again when it changes. */
export function useTodayKey() {
  const { clock, appState } = useServices();
  const [todayKey, setTodayKey] = useState(() => formatDateKey(clock.now()));

  useEffect(() => {
    const updateTodayKey = () => setTodayKey(formatDateKey(clock.now()));
    const timer = setInterval(updateTodayKey, POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTodayKey);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return todayKey;
}
