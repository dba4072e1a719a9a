import { useEffect, useState } from 'react';

import { ignoreError } from '../../utils/ignore-error.js';
import { useUserOutbox } from '../outbox/useUserOutbox.js';
import { useServices } from '../useServices.js';

const CHECK_INTERVAL_MS = 5000;

/** Returns the limit that a report of `kind` captured now would break, or null. */
export function useLimitWarning(kind) {
  const { clock } = useServices();
  const { getLimitViolation } = useUserOutbox();
  const [violationCode, setViolationCode] = useState(null);

  useEffect(() => {
    if (kind !== 'class') return undefined;
    // Submit checks the limits again, so unreadable storage only costs the early warning.
    const checkLimits = () => getLimitViolation(clock.now()).then(setViolationCode, ignoreError);
    const timer = setInterval(checkLimits, CHECK_INTERVAL_MS);
    checkLimits();
    return () => clearInterval(timer);
  }, [kind, clock, getLimitViolation]);

  return violationCode;
}
