import { FORMAT_VERSION } from '@pathchitra/functions/domain';
import { collection, doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { runRequest } from '../firebase/requests.js';

const MAX_ERROR_CODE_COUNT = 20;

/** Returns the service that stores a phone's state for administrators. */
export function createDiagnosticsService({ db, appInfo }) {
  // Each field is named here, so that no photo, position or token can be passed through.
  async function sendDiagnostics({ user, permissions, queueCounts, errorCodes }) {
    const { draft, queued, needsAttention } = queueCounts;
    const data = {
      formatVersion: FORMAT_VERSION,
      userId: user.id,
      userName: user.name,
      role: user.role,
      appVersion: appInfo.version,
      platform: appInfo.platform,
      permissions: { camera: permissions.camera, location: permissions.location },
      queueCounts: { draft, queued, needsAttention },
      errorCodes: [...new Set(errorCodes)].slice(0, MAX_ERROR_CODE_COUNT),
      createdAt: serverTimestamp(),
    };

    // Offline, a transaction fails. A plain write would wait, and each retry would add a copy.
    const reference = doc(collection(db, 'diagnostics'));
    await runRequest(
      runTransaction(db, async (transaction) => transaction.set(reference, data), {
        maxAttempts: 1,
      }),
    );
  }

  return { sendDiagnostics };
}
