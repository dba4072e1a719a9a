import { createAuthClient } from './auth-client.js';
import { createDiagnosticsService } from './diagnostics.js';
import { createProfileCache } from './profile-cache.js';
import { createProfileSource } from './profile-source.js';
import { createProfileSync } from './profile-sync.js';
import { createSession } from './session.js';

/** Returns the `session`, `account` and `diagnostics` services. */
export function createSessionServices({ firebase, device }) {
  const { storage, appState, appInfo } = device;
  const authClient = createAuthClient(firebase);
  const profileSource = createProfileSource(firebase);

  return {
    session: createSession({
      authClient,
      profileSync: createProfileSync({ authClient, profileSource, appState }),
      profileCache: createProfileCache(storage),
    }),
    account: {
      requestLoginCode: (phone) => firebase.callFunction('issueLoginCode', { phone }),
      verifyLoginCode: ({ phone, code }) =>
        firebase.callFunction('verifyLoginCode', { phone, code }),
      changePassword: authClient.changePassword,
    },
    diagnostics: createDiagnosticsService({ db: firebase.db, appInfo }),
  };
}
