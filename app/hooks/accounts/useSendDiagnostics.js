import { useSelector } from 'react-redux';

import { selectRecentErrorCodes } from '../../store/recent-errors-slice.js';
import { useOutbox } from '../outbox/useOutbox.js';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';

/** Returns `sendDiagnostics(problemCode)`. The optional code is a problem that the user names. */
export function useSendDiagnostics(permissions) {
  const { diagnostics } = useServices();
  const { user } = useSession();
  const { items, counts } = useOutbox();
  const recentErrorCodes = useSelector(selectRecentErrorCodes);

  return (problemCode) => {
    const itemErrorCodes = items.map((item) => item.lastError);
    const errorCodes = [problemCode, ...itemErrorCodes, ...recentErrorCodes].filter(Boolean);
    return diagnostics.sendDiagnostics({ user, permissions, queueCounts: counts, errorCodes });
  };
}
