import {
  buildLoginEmail,
  CodedError,
  parseLoginIdentifier,
  passwordSignInSchema,
} from '@pathchitra/functions/domain';
import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

import { runRequest } from '../firebase/requests.js';

// Only an explicit refusal by Firebase means a wrong password. Any other failure, such as the HTML
// page of a spent data pack, keeps the code that runRequest gives it.
const CODES_BY_AUTH_CODE = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/invalid-custom-token': 'login_code_expired',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/weak-password': 'weak_password',
};

function runAuthRequest(request) {
  return runRequest(
    request.catch((error) => {
      const code = CODES_BY_AUTH_CODE[error.code];
      throw code ? new CodedError(code, error.message) : error;
    }),
  );
}

/** Returns the app's operations on Firebase Auth. The sign-in operations resolve to the uid. */
export function createAuthClient({ auth, requireAuthUser, callFunction }) {
  async function signInWithToken(customToken) {
    const { user } = await runAuthRequest(signInWithCustomToken(auth, customToken));
    return user.uid;
  }

  async function signInWithPassword(credentials) {
    const { data } = passwordSignInSchema.safeParse(credentials);
    if (!data) throw new CodedError('invalid_credentials', 'identifier or password is malformed.');

    const { password } = data;
    const { phone, username } = parseLoginIdentifier(data.identifier);
    if (phone) {
      const { customToken } = await callFunction('verifyPhonePassword', { phone, password });
      return signInWithToken(customToken);
    }
    const email = buildLoginEmail({ username });
    const { user } = await runAuthRequest(signInWithEmailAndPassword(auth, email, password));
    return user.uid;
  }

  // Firebase accepts a new password only within minutes of a sign-in.
  async function setPassword(newPassword) {
    await runAuthRequest(updatePassword(await requireAuthUser(), newPassword));
  }

  async function changePassword({ currentPassword, newPassword }) {
    const authUser = await requireAuthUser();
    const credential = EmailAuthProvider.credential(authUser.email, currentPassword);
    try {
      await runAuthRequest(reauthenticateWithCredential(authUser, credential));
    } catch (error) {
      if (error.code !== 'invalid_credentials') throw error;
      throw new CodedError('incorrect_password', 'currentPassword is incorrect.');
    }
    await setPassword(newPassword);
  }

  async function readClaimsVersion({ forceRefresh }) {
    const authUser = await requireAuthUser();
    const { claims } = await runRequest(authUser.getIdTokenResult(forceRefresh));
    return claims.claimsVersion;
  }

  return {
    signInWithPassword,
    signInWithToken,
    setPassword,
    changePassword,
    readClaimsVersion,
    signOut: () => signOut(auth),
    subscribeToUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
