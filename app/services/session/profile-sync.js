import { CodedError, MINUTE_MS } from '@pathchitra/functions/domain';

const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * Returns profile reads that deliver an active user's profile only once the ID token has the same
 * `claimsVersion`. Screens query by the profile's role and areas, and the rules deny an older token.
 */
export function createProfileSync({ authClient, profileSource, appState }) {
  async function ensureCurrentClaims(profile) {
    if (!profile?.active) return;
    for (const forceRefresh of [false, true]) {
      if ((await authClient.readClaimsVersion({ forceRefresh })) === profile.claimsVersion) return;
    }
    throw new CodedError(
      'stale_claims',
      `The refreshed token does not have claimsVersion ${profile.claimsVersion}.`,
    );
  }

  async function loadProfile(uid) {
    const profile = await profileSource.fetchProfile(uid);
    if (!profile) throw new CodedError('invalid_credentials', `User ${uid} has no user document.`);
    await ensureCurrentClaims(profile);
    return profile;
  }

  function watchProfile(uid, onProfile) {
    let latestProfile;
    let retryTimer;

    // The document and the claims are separate writes, so a refresh can come too early, or fail.
    async function deliverProfile(profile, retryDelayMs) {
      const isReady = await ensureCurrentClaims(profile).then(
        () => true,
        () => false,
      );
      if (profile !== latestProfile) return;
      if (isReady) {
        onProfile(profile);
        return;
      }
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => deliverProfile(profile, nextDelayMs), retryDelayMs);
    }

    function handleSnapshot(profile) {
      clearTimeout(retryTimer);
      latestProfile = profile;
      deliverProfile(profile, INITIAL_RETRY_DELAY_MS);
    }

    let unsubscribeFromProfile = profileSource.subscribeToProfile(uid, handleSnapshot);
    const unsubscribeFromAppState = appState.subscribe((isActive) => {
      if (!isActive) return;
      unsubscribeFromProfile();
      unsubscribeFromProfile = profileSource.subscribeToProfile(uid, handleSnapshot);
    });

    return () => {
      latestProfile = undefined;
      clearTimeout(retryTimer);
      unsubscribeFromProfile();
      unsubscribeFromAppState();
    };
  }

  return { loadProfile, watchProfile };
}
