import { createPasswordVerifier } from '../../functions/src/sign-in/password-verifier.js';
import { HOST, PORTS } from '../environment.js';
import { createLoggingSmsSender } from './sms-log.js';

/** Returns the sign-in services for the emulators. Only the SMS sender is a stand-in. */
export function createDevSignInServices() {
  return {
    smsSender: createLoggingSmsSender(),
    passwordVerifier: createPasswordVerifier({
      baseUrl: `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com`,
      getApiKey: () => 'emulator',
    }),
    getLoginCodeKey: () => 'development-login-code-key',
  };
}
