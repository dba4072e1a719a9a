import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';

import { createHttpSmsSender } from '../../../functions/src/sign-in/http-sms-sender.js';
import { formatLoginCodeMessage } from '../../../functions/src/sign-in/login-code-message.js';
import { startLoopbackServer } from '../../support/loopback-server.js';

const SECRET = 'gateway&secret';
const SMS = { phone: '+8801712345678', message: formatLoginCodeMessage('012345') };
const EXPECTED_FIELDS = { api_key: SECRET, number: '8801712345678', text: SMS.message };

function acceptMessage(response) {
  response.end('{"response_code":202}');
}

/** Starts a loopback gateway for one test, and returns a sender to it and the received bodies. */
async function startGateway(t, { sendResponse = acceptMessage, timeoutMs, ...settings } = {}) {
  const requestBodies = [];
  const port = await startLoopbackServer(t, async (request, response) => {
    requestBodies.push(await text(request));
    sendResponse(response, requestBodies.at(-1));
  });

  const getSettings = () => ({
    url: `http://127.0.0.1:${port}/send`,
    encoding: 'form',
    fieldsTemplate: 'api_key={secret}&number={phone}&text={message}',
    secret: SECRET,
    successPattern: '"response_code":\\s*202',
    ...settings,
  });
  return { sender: createHttpSmsSender({ getSettings, timeoutMs }), requestBodies };
}

describe('the login code message', () => {
  it('fits one Unicode SMS segment', () => {
    assert.ok(
      SMS.message.length <= 70,
      `message.length is ${SMS.message.length}; expected at most 70.`,
    );
  });

  it('keeps the code in ASCII digits for autofill', () => {
    assert.deepEqual(SMS.message.match(/\d+/g), ['012345']);
  });
});

describe('the HTTP SMS sender', () => {
  it('posts the configured fields as a form', async (t) => {
    const { sender, requestBodies } = await startGateway(t);
    await sender.sendSms(SMS);
    assert.deepEqual(Object.fromEntries(new URLSearchParams(requestBodies[0])), EXPECTED_FIELDS);
  });

  it('posts the configured fields as JSON', async (t) => {
    const { sender, requestBodies } = await startGateway(t, { encoding: 'json' });
    await sender.sendSms(SMS);
    assert.deepEqual(JSON.parse(requestBodies[0]), EXPECTED_FIELDS);
  });

  it('fails when the body of a 200 response reports an error', async (t) => {
    const sendResponse = (response) => response.end('{"response_code":1007,"error":"No balance"}');
    const { sender } = await startGateway(t, { sendResponse });
    await assert.rejects(sender.sendSms(SMS), /replied 200.*No balance/);
  });

  it('fails on an error status, whatever the body holds', async (t) => {
    const sendResponse = (response) => acceptMessage(response.writeHead(503));
    const { sender } = await startGateway(t, { sendResponse });
    await assert.rejects(sender.sendSms(SMS), /replied 503/);
  });

  it('fails when the gateway never responds', async (t) => {
    const { sender } = await startGateway(t, { sendResponse: () => {}, timeoutMs: 50 });
    await assert.rejects(sender.sendSms(SMS), { name: 'TimeoutError' });
  });

  it('does not follow a redirect with the secret', async (t) => {
    const sendResponse = (response) => response.writeHead(307, { Location: '/other' }).end();
    const { sender, requestBodies } = await startGateway(t, { sendResponse });
    await assert.rejects(sender.sendSms(SMS));
    assert.equal(requestBodies.length, 1);
  });

  it('omits an echoed secret, number and code from its error', async (t) => {
    const sendResponse = (response, requestBody) => response.end(requestBody);
    const { sender } = await startGateway(t, { sendResponse, encoding: 'json' });
    await assert.rejects(
      sender.sendSms(SMS),
      ({ message }) => !/secret|1712345678|012345/.test(message),
    );
  });

  it('names a setting that lacks a placeholder', async (t) => {
    const { sender } = await startGateway(t, { fieldsTemplate: 'number={phone}' });
    await assert.rejects(sender.sendSms(SMS), /\{message\}.*fieldsTemplate/s);
  });
});
