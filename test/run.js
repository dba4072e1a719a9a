// `npm test [-- SUITE…]` runs every suite, or the named ones, and starts the servers they need.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import pMap from 'p-map';

import './support/default-port.js';
import { CORRUPT_STREAM_EXIT_CODE } from './support/corrupt-stream.js';
import { ensureEmulators, ensureWebBundle, runWithServers } from './support/servers.js';

const MAX_ATTEMPT_COUNT = 6;
const PROCESS_TIMEOUT_MS = 600_000;

async function runNode(args) {
  const child = spawn(process.execPath, ['--disable-warning=ExperimentalWarning', ...args], {
    timeout: PROCESS_TIMEOUT_MS,
  });
  const [[exitCode], ...outputs] = await Promise.all([
    once(child, 'close'),
    text(child.stdout),
    text(child.stderr),
  ]);
  console.log(`\n${args.at(-1)}\n${outputs.join('')}`);
  return exitCode;
}

async function runTestFile(filePath, attemptCount = 1) {
  const exitCode = await runNode(['--test-reporter=spec', filePath]);
  if (exitCode !== CORRUPT_STREAM_EXIT_CODE || attemptCount === MAX_ATTEMPT_COUNT) return exitCode;

  console.log(`The emulator corrupted a stream. Running ${filePath} again.`);
  return runTestFile(filePath, attemptCount + 1);
}

/** Runs a directory's `node:test` files, and returns the paths of those that failed. */
async function runDirectory(directory, { servers = [], concurrency }) {
  await Promise.all(servers.map((ensureServer) => ensureServer()));
  const filePaths = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(directory, fileName));
  const exitCodes = await pMap(filePaths, (filePath) => runTestFile(filePath), { concurrency });
  return filePaths.filter((filePath, index) => exitCodes[index] !== 0);
}

async function runJest() {
  const exitCode = await runNode(['node_modules/jest/bin/jest.js']);
  return exitCode === 0 ? [] : ['test/native'];
}

const EMULATORS = [ensureEmulators];
const EMULATORS_AND_EXPO = [ensureEmulators, ensureWebBundle];

// `indexes` is last because it also checks the queries that the other suites made.
const SUITES = {
  unit: () => runDirectory('test/unit', { concurrency: availableParallelism() }),
  native: runJest,
  rules: () => runDirectory('test/rules', { servers: EMULATORS, concurrency: 3 }),
  functions: () => runDirectory('test/functions', { servers: EMULATORS, concurrency: 4 }),
  e2e: () => runDirectory('test/e2e', { servers: EMULATORS_AND_EXPO, concurrency: 3 }),
  exclusive: () => runDirectory('test/exclusive', { servers: EMULATORS_AND_EXPO, concurrency: 1 }),
  indexes: () => runDirectory('test/indexes', { servers: EMULATORS, concurrency: 1 }),
};

await runWithServers(async () => {
  const summaryLines = [];
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES)) {
    if (!SUITES[name]) throw new Error(`${name} is not one of: ${Object.keys(SUITES).join(', ')}.`);
    const startMs = performance.now();
    const failedPaths = await SUITES[name]();
    const seconds = Math.round((performance.now() - startMs) / 1000);

    if (failedPaths.length > 0) process.exitCode = 1;
    const outcome = failedPaths.length > 0 ? `FAILED ${failedPaths.join(', ')}` : 'passed';
    summaryLines.push(`${name} (${seconds} s): ${outcome}`);
  }
  console.log(summaryLines.join('\n'));
});
