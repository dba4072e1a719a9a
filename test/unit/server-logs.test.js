import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { CodedError } from '@pathchitra/functions/domain';

import { createErrorReply } from '../../functions/src/error-reply.js';
import { readSetting } from '../../functions/src/settings.js';

const PERSONAL_MESSAGE = 'Nasrin Akter\nhas the phone +8801712345678';
const EMPTY_SETTING = { name: 'PHOTO_STORAGE_BUCKET', value: () => '' };

/** Returns the one line that the synchronous `runAction` logs. */
function captureLogLine(t, runAction) {
  const lines = [];
  for (const stream of [process.stdout, process.stderr]) {
    t.mock.method(stream, 'write', (line) => lines.push(line));
  }
  runAction();
  t.mock.restoreAll();
  assert.equal(lines.length, 1);
  return lines[0];
}

describe("the server's log", () => {
  it('has the code and uid of a rejected request as JSON fields, and not its message', (t) => {
    const error = new CodedError('forbidden', PERSONAL_MESSAGE);
    assert.deepEqual(JSON.parse(captureLogLine(t, () => createErrorReply(error, 'user-1'))), {
      severity: 'INFO',
      message: 'Request rejected',
      code: 'forbidden',
      uid: 'user-1',
    });
  });

  it('omits the message of an unexpected error', (t) => {
    const line = captureLogLine(t, () => createErrorReply(new Error(PERSONAL_MESSAGE), 'user-1'));
    assert.doesNotMatch(line, /Nasrin|1712345678/);
  });

  it('names a missing setting', (t) => {
    const line = captureLogLine(t, () =>
      assert.throws(() => readSetting(EMPTY_SETTING), /Missing setting PHOTO_STORAGE_BUCKET/),
    );
    assert.equal(JSON.parse(line).settingName, 'PHOTO_STORAGE_BUCKET');
  });
});
