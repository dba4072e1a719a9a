import { setTimeout as sleep } from 'node:timers/promises';

import { currentPasswordSchema, loginCodeSchema, phoneSchema, z } from '../../domain/index.js';
import { defineCallable, PUBLIC } from '../callable.js';
import { issueLoginCode } from './issue-login-code.js';
import { verifyLoginCode } from './verify-login-code.js';
import { verifyPhonePassword } from './verify-phone-password.js';

// Only a known number waits for the SMS gateway, so a faster reply would mark an unknown one.
const MIN_ISSUE_DURATION_MS = 1500;

async function issueLoginCodeWithPadding(context, input) {
  const [reply] = await Promise.all([issueLoginCode(context, input), sleep(MIN_ISSUE_DURATION_MS)]);
  return reply;
}

/** Returns the functions that are called before sign-in. Each takes a `phone`. */
export function createSignInFunctions(context) {
  function definePublicCallable({ fields, secrets = [] }, handler) {
    const schema = z.object({ phone: phoneSchema, ...fields });
    const definition = { roles: PUBLIC, schema, options: { secrets } };
    return defineCallable(context, definition, (_context, _caller, input) =>
      handler(context, input),
    );
  }

  return {
    issueLoginCode: definePublicCallable(
      { secrets: context.secrets.sms },
      issueLoginCodeWithPadding,
    ),
    verifyLoginCode: definePublicCallable(
      { fields: { code: loginCodeSchema }, secrets: context.secrets.signIn },
      verifyLoginCode,
    ),
    verifyPhonePassword: definePublicCallable(
      { fields: { password: currentPasswordSchema } },
      verifyPhonePassword,
    ),
  };
}
