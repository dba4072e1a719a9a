import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../useServices.js';

/**
 * Holds the steps of a sign-in by SMS code: 'phone', 'code', then 'password' if `resetsPassword`
 * is true or the account has none. The session starts only after the last step, which then calls
 * `onSignedIn({ hasNewPassword })`.
 */
export function useCodeSignIn({ initialPhone, resetsPassword, onSignedIn }) {
  const { account, clock, session } = useServices();
  const [state, setState] = useState({ step: 'phone', phone: initialPhone, resendAtMs: 0 });
  // A code works once, so its token is kept for a retry when the connection fails after the check.
  const verification = useRef(null);

  async function requestCode(phone) {
    // The next step's KeyboardAvoidingView would not measure a keyboard that is already open.
    Keyboard.dismiss();
    const { resendAfterMs } = await account.requestLoginCode(phone);
    verification.current = null;
    setState({ step: 'code', phone, resendAtMs: clock.now() + resendAfterMs });
  }

  async function signIn({ newPassword } = {}) {
    await session.signInWithToken({ customToken: verification.current.customToken, newPassword });
    onSignedIn({ hasNewPassword: Boolean(newPassword) });
  }

  async function verifyCode(code) {
    verification.current ??= await account.verifyLoginCode({ phone: state.phone, code });
    if (verification.current.hasPassword && !resetsPassword) await signIn();
    else setState({ ...state, step: 'password' });
  }

  const editPhone = () => setState({ ...state, step: 'phone' });
  return { ...state, requestCode, verifyCode, signIn, editPhone };
}
