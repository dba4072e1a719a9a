import { useEffect, useState } from 'react';

import { useServices } from '../useServices.js';

/** Returns the whole seconds left until `deadlineMs`, and 0 from then on. */
export function useCountdown(deadlineMs) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
  const isRunning = remainingSeconds > 0;

  // The clock is read on each tick, because timers pause while the user is in the messages app.
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return remainingSeconds;
}
