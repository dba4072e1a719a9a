import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@pathchitra/functions/domain';

import { setUserActive } from '../../functions/src/accounts/user-accounts.js';
import { issueLoginCode } from '../../functions/src/sign-in/issue-login-code.js';
import { verifyLoginCode } from '../../functions/src/sign-in/verify-login-code.js';
import { createPhone, createUser, fetchStoredRecord } from '../support/factories.js';
import { serverContext } from '../support/server.js';

const CODE_EXPIRED_ERROR = { code: 'login_code_expired' };

/** Returns the handlers for `phone`, on a fake clock and a recording SMS sender. */
function createHandlers(phone) {
  const clock = { nowMs: Date.parse('2027-01-10T04:00:00Z'), now: () => clock.nowMs };
  const messages = [];
  const context = {
    ...serverContext,
    clock,
    smsSender: { sendSms: async (sms) => messages.push(sms) },
  };
  const getSentCode = (index = -1) => messages.at(index).message.match(/\d{6}/)[0];

  return {
    phone,
    context,
    clock,
    messages,
    getSentCode,
    issueCode: () => issueLoginCode(context, { phone }),
    verifyCode: (code = getSentCode()) => verifyLoginCode(context, { phone, code }),
  };
}

async function createUserHandlers(overrides) {
  const user = await createUser({ role: 'admin', ...overrides });
  return { user, ...createHandlers(user.phone) };
}

async function issueFirstCode(overrides) {
  const handlers = await createUserHandlers(overrides);
  await handlers.issueCode();
  return handlers;
}

function getReplyOrError(request) {
  return request.catch(({ code, message, details }) => ({ code, message, details }));
}

/** Requests a code `requestCount` times, a minute apart, and returns the replies. */
async function issueCodes({ issueCode, clock }, requestCount) {
  const replies = [];
  for (let index = 0; index < requestCount; index += 1) {
    replies.push(await getReplyOrError(issueCode()));
    clock.nowMs += MINUTE_MS;
  }
  return replies;
}

describe('issueLoginCode', () => {
  it("sends one message to the user's stored number", async () => {
    const { user, messages } = await issueFirstCode();
    assert.deepEqual(
      messages.map((sms) => sms.phone),
      [user.phone],
    );
  });

  it('sends nothing for 100 requests for an unknown number', async () => {
    const handlers = createHandlers(createPhone());
    await issueCodes(handlers, 100);
    assert.equal(handlers.messages.length, 0);
  });

  it('sends nothing to a deactivated user', async () => {
    const { messages } = await issueFirstCode({ active: false });
    assert.equal(messages.length, 0);
  });

  it('gives known and unknown numbers the same replies, up to and past the daily limit', async () => {
    assert.deepEqual(
      await issueCodes(createHandlers(createPhone()), 6),
      await issueCodes(await createUserHandlers(), 6),
    );
  });

  it('replies with success when the gateway fails', async (t) => {
    const { context, issueCode } = await createUserHandlers();
    const sendSms = t.mock.method(context.smsSender, 'sendSms', () =>
      Promise.reject(new Error('No balance')),
    );
    assert.deepEqual(await issueCode(), { resendAfterMs: MINUTE_MS });
    assert.equal(sendSms.mock.callCount(), 1);
  });

  it('sends no second message within 60 seconds', async () => {
    const { clock, issueCode, messages } = await issueFirstCode();
    clock.nowMs += 59_000;
    await issueCode();
    assert.equal(messages.length, 1);
  });

  it('returns the remaining delay to a second request within 60 seconds', async () => {
    const { clock, issueCode } = await issueFirstCode();
    clock.nowMs += 59_000;
    assert.deepEqual(await issueCode(), { resendAfterMs: 1000 });
  });

  it('sends five messages a day and rejects the sixth request', async () => {
    const handlers = await createUserHandlers();
    const replies = await issueCodes(handlers, 6);
    assert.equal(handlers.messages.length, 5);
    assert.equal(replies[5].code, 'login_code_daily_limit');
  });

  it('sends again on the next day', async () => {
    const handlers = await createUserHandlers();
    await issueCodes(handlers, 5);
    handlers.clock.nowMs += DAY_MS;
    await handlers.issueCode();
    assert.equal(handlers.messages.length, 6);
  });

  it('does not store the code itself', async () => {
    const { phone, getSentCode } = await issueFirstCode();
    const stored = await fetchStoredRecord('loginCodes', phone);
    assert.ok(!Object.values(stored).includes(getSentCode()));
  });
});

describe('verifyLoginCode', () => {
  it('accepts a code until five minutes have passed', async () => {
    const { clock, verifyCode } = await issueFirstCode();
    clock.nowMs += 5 * MINUTE_MS - 1;
    assert.ok((await verifyCode()).customToken);
  });

  it('rejects a code after five minutes', async () => {
    const { clock, verifyCode } = await issueFirstCode();
    clock.nowMs += 5 * MINUTE_MS;
    await assert.rejects(verifyCode(), CODE_EXPIRED_ERROR);
  });

  it('rejects a second use of a code', async () => {
    const { verifyCode } = await issueFirstCode();
    await verifyCode();
    await assert.rejects(verifyCode(), CODE_EXPIRED_ERROR);
  });

  it('rejects a code that a newer one replaced', async () => {
    const handlers = await createUserHandlers();
    await issueCodes(handlers, 2);
    await assert.rejects(handlers.verifyCode(handlers.getSentCode(0)), {
      code: 'login_code_incorrect',
    });
  });

  it('rejects a code that was hashed with another key', async () => {
    const { context, verifyCode } = await issueFirstCode();
    context.getLoginCodeKey = () => 'another-key';
    await assert.rejects(verifyCode(), { code: 'login_code_incorrect' });
  });

  it('rejects the code of a user who was deactivated after it was sent', async () => {
    const { user, verifyCode } = await issueFirstCode();
    await setUserActive(serverContext, null, { userId: user.id, active: false });
    await assert.rejects(verifyCode(), CODE_EXPIRED_ERROR);
  });

  it('gives known and unknown numbers the same reply to a wrong code', async () => {
    const knownHandlers = await issueFirstCode();
    const unknownHandlers = createHandlers(createPhone());
    await unknownHandlers.issueCode();
    assert.deepEqual(
      await getReplyOrError(unknownHandlers.verifyCode('wrong')),
      await getReplyOrError(knownHandlers.verifyCode('wrong')),
    );
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const { verifyCode } = await issueFirstCode();
    for (let index = 0; index < 4; index += 1) await getReplyOrError(verifyCode('wrong'));
    assert.ok((await verifyCode()).customToken);
  });

  const sendTenWrongCodes = (verifyCode) =>
    Promise.all(Array.from({ length: 10 }, () => getReplyOrError(verifyCode('wrong'))));

  it('checks only five of ten concurrent wrong codes', async () => {
    const { verifyCode } = await issueFirstCode();
    const replies = await sendTenWrongCodes(verifyCode);

    const checkedReplies = replies.filter((reply) => reply.code === 'login_code_incorrect');
    const remainingCounts = checkedReplies.map((reply) => reply.details.remainingAttemptCount);
    assert.deepEqual(remainingCounts.sort(), [0, 1, 2, 3, 4]);
  });

  it('rejects the correct code once no attempt remains', async () => {
    const { verifyCode } = await issueFirstCode();
    await sendTenWrongCodes(verifyCode);
    await assert.rejects(verifyCode(), CODE_EXPIRED_ERROR);
  });

  it('reports that an account has a password', async () => {
    const { verifyCode } = await issueFirstCode();
    assert.equal((await verifyCode()).hasPassword, true);
  });

  it('reports that an imported account has no password', async () => {
    const { verifyCode } = await issueFirstCode({ password: null });
    assert.equal((await verifyCode()).hasPassword, false);
  });
});
