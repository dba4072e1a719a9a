import { z } from '../../domain/index.js';

const DEFAULT_TIMEOUT_MS = 10_000;

const ENCODINGS = {
  form: {
    contentType: 'application/x-www-form-urlencoded; charset=utf-8',
    encodeFields: (fields) => new URLSearchParams(fields).toString(),
  },
  json: { contentType: 'application/json; charset=utf-8', encodeFields: JSON.stringify },
};

const settingsSchema = z.object({
  url: z.url(),
  encoding: z.enum(Object.keys(ENCODINGS)),
  fieldsTemplate: z.string().includes('{phone}').includes('{message}'),
  secret: z.string(),
  successPattern: z.string().min(1),
});

function parseSettings(settings) {
  const { data, error } = settingsSchema.safeParse(settings);
  if (error) throw new Error(`Invalid SMS gateway settings:\n${z.prettifyError(error)}`);
  return data;
}

function buildFields(fieldsTemplate, values) {
  return Object.fromEntries(
    [...new URLSearchParams(fieldsTemplate)].map(([fieldName, template]) => [
      fieldName,
      template.replace(/\{(phone|message|secret)\}/g, (_placeholder, name) => values[name]),
    ]),
  );
}

// A gateway may echo the request. Runs of six or more digits cover the code and the phone number.
function redactReply(body, secret) {
  return body
    .replaceAll(secret, '***')
    .replace(/\d{6,}/g, '***')
    .slice(0, 300);
}

/**
 * Returns a sender that posts each message to an HTTP gateway. `getSettings()` returns
 * `{ url, encoding, fieldsTemplate, secret, successPattern }`; `fieldsTemplate` is a query string
 * with the placeholders `{phone}`, `{message}` and `{secret}`. Gateways report failure in the body
 * of a 200 reply, so `sendSms` rejects unless the body matches `successPattern`.
 */
export function createHttpSmsSender({ getSettings, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function sendSms({ phone, message }) {
    const { url, encoding, fieldsTemplate, secret, successPattern } = parseSettings(getSettings());
    const { contentType, encodeFields } = ENCODINGS[encoding];
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body: encodeFields(
        buildFields(fieldsTemplate, { phone: phone.replace('+', ''), message, secret }),
      ),
      // A redirect would repeat the secret to a host that the configuration does not name.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });

    const body = await response.text();
    if (!response.ok || !new RegExp(successPattern).test(body)) {
      throw new Error(`The SMS gateway replied ${response.status}: ${redactReply(body, secret)}`);
    }
  }

  return { sendSms };
}
