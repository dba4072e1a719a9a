import { MINUTE_MS } from '@pathchitra/functions/domain';

const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const RESUBSCRIBE_DELAY_MS = 5000;

/**
 * Returns a watch that delivers an active user's profile only once the ID token has the same
 * `claimsVersion`. Screens query by the profile's role and areas, and the rules deny an older token.
 */
export function createProfileSync({ authClient, profileSource, appState }) {
  async function syncClaims(profile) {
    if (!profile?.active) return true;
    for (const forceRefresh of [false, true]) {
      const claimsVersion = await authClient.readClaimsVersion({ forceRefresh });
      if (claimsVersion === profile.claimsVersion) return true;
    }
    return false;
  }

  function watchProfile(uid, onProfile) {
    let latestProfile;
    let retryTimer;
    let unsubscribeFromProfile;

    // The document and the claims are separate writes, so a refresh can come too early, or fail.
    async function deliverProfile(profile, retryDelayMs) {
      const areClaimsCurrent = await syncClaims(profile).catch(() => false);
      if (profile !== latestProfile) return;
      if (areClaimsCurrent) {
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

    function handleError({ code }) {
      // After a network error Firestore reconnects by itself. Any other error ends the listener.
      if (code === 'network_unavailable') return;
      endSubscription();
      retryTimer = setTimeout(renewSubscription, RESUBSCRIBE_DELAY_MS);
    }

    function endSubscription() {
      latestProfile = undefined;
      clearTimeout(retryTimer);
      unsubscribeFromProfile?.();
    }

    function renewSubscription() {
      endSubscription();
      unsubscribeFromProfile = profileSource.subscribeToProfile(uid, handleSnapshot, handleError);
    }

    renewSubscription();
    const unsubscribeFromAppState = appState.subscribe(
      (isActive) => isActive && renewSubscription(),
    );

    return function stopWatching() {
      endSubscription();
      unsubscribeFromAppState();
    };
  }

  return { watchProfile };
}
