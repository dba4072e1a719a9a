import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DATA_DIRECTORY } from '../environment.js';

const LOG_PATH = path.join(DATA_DIRECTORY, 'sms.jsonl');

/** Returns an SMS sender that prints each message and appends it to a file. */
export function createLoggingSmsSender() {
  async function sendSms({ phone, message }) {
    console.log(`SMS to ${phone}: ${message.replaceAll('\n', ' ')}`);
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await appendFile(LOG_PATH, `${JSON.stringify({ phone, message })}\n`);
  }

  return { sendSms };
}

/** Lists the login codes that were sent to `phone`, oldest first. */
export async function listSentLoginCodes(phone) {
  // Mode a+ creates the file when nothing has been sent yet.
  const log = await readFile(LOG_PATH, { encoding: 'utf8', flag: 'a+' });
  return log
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line))
    .filter((sms) => sms.phone === phone)
    .map((sms) => sms.message.match(/\d{6}/)[0]);
}
