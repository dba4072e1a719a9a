import {
  FIX_TIMEOUT_MS,
  isAccurateFix,
  isNearCaptureTime,
  selectFix,
} from '@pathchitra/functions/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../useServices.js';

const TICK_INTERVAL_MS = 1000;

/**
 * Locates the photo taken at `capturedAtMs` or, while that is null, the next one. GPS runs only
 * while `isEnabled`, and stops once a photo has an accurate fix or can no longer get one.
 */
export function useCaptureLocation({ isEnabled, capturedAtMs }) {
  const { clock, location } = useServices();
  const [fixes, setFixes] = useState([]);
  const [nowMs, setNowMs] = useState(() => clock.now());
  const [waitTimeMs, setWaitTimeMs] = useState(0);

  const fix = selectFix(fixes, capturedAtMs ?? nowMs);
  const isAccurate = isAccurateFix(fix);
  const canImprove =
    capturedAtMs === null ||
    (!isAccurate && isNearCaptureTime(Math.max(nowMs, capturedAtMs), capturedAtMs));

  const addFix = useEffectEvent((nextFix) => {
    const isUsable = ({ receivedAtMs }) =>
      isNearCaptureTime(receivedAtMs, capturedAtMs ?? nextFix.receivedAtMs);
    setFixes((lastFixes) => [...lastFixes, nextFix].filter(isUsable));
    if (isAccurateFix(nextFix)) setWaitTimeMs(0);
  });

  useEffect(() => {
    if (!isEnabled || !canImprove) return undefined;

    // The app keeps its own time, because the provider may never answer.
    let lastTickMs = clock.now();
    const timer = setInterval(() => {
      const tickMs = clock.now();
      const elapsedMs = Math.abs(tickMs - lastTickMs);
      lastTickMs = tickMs;
      setNowMs(tickMs);
      setWaitTimeMs((totalMs) => totalMs + elapsedMs);
    }, TICK_INTERVAL_MS);
    const stopWatching = location.watchFixes((nextFix) => addFix(nextFix));

    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [isEnabled, canImprove, clock, location]);

  const remainingSeconds = canImprove
    ? Math.max(0, Math.ceil((FIX_TIMEOUT_MS - waitTimeMs) / 1000))
    : 0;
  return {
    fix,
    isAccurate,
    canImprove,
    remainingSeconds,
    hasTimedOut: !isAccurate && remainingSeconds === 0,
    restartTimeout: () => setWaitTimeMs(0),
  };
}
