import { defineSecret, defineString } from 'firebase-functions/params';

import { readSetting } from '../settings.js';
import { createHttpSmsSender } from './http-sms-sender.js';
import { createPasswordVerifier } from './password-verifier.js';

/**
 * Returns the sign-in services of a deployment. Settings are read on use, because Cloud Functions
 * provides their values only at run time.
 */
export function createSignInServices() {
  const gatewayUrl = defineString('SMS_GATEWAY_URL');
  const gatewayEncoding = defineString('SMS_GATEWAY_ENCODING', { default: 'form' });
  const gatewayFields = defineString('SMS_GATEWAY_FIELDS');
  const gatewaySuccessPattern = defineString('SMS_GATEWAY_SUCCESS_PATTERN');
  const gatewaySecret = defineSecret('SMS_GATEWAY_SECRET');
  const authApiKey = defineString('AUTH_API_KEY');
  const loginCodeKey = defineSecret('LOGIN_CODE_KEY');

  return {
    smsSender: createHttpSmsSender({
      getSettings: () => ({
        url: readSetting(gatewayUrl),
        encoding: readSetting(gatewayEncoding),
        fieldsTemplate: readSetting(gatewayFields),
        successPattern: readSetting(gatewaySuccessPattern),
        secret: readSetting(gatewaySecret),
      }),
    }),
    passwordVerifier: createPasswordVerifier({
      baseUrl: 'https://identitytoolkit.googleapis.com',
      getApiKey: () => readSetting(authApiKey),
    }),
    getLoginCodeKey: () => readSetting(loginCodeKey),
    secrets: { signIn: [loginCodeKey], sms: [loginCodeKey, gatewaySecret] },
  };
}
