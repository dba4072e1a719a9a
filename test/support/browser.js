import assert from 'node:assert/strict';
import { after } from 'node:test';

import { closeBrowser, consoleProblems } from './chromium.js';

export { openApp, signIn } from './chromium.js';

after(async () => {
  await closeBrowser();
  assert.deepEqual([...new Set(consoleProblems)], []);
});
