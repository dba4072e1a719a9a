// `npm test [-- SUITE…]` runs every suite, or the named ones, and starts the servers they need.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

// Tests erase their project, so by default they stay off the ports of `npm run dev`.
process.env.PATHCHITRA_BASE_PORT ??= '9110';
const { ensureEmulators, ensureWebBundle, runWithServers } = await import('./support/servers.js');

function listNodeTestArguments(suiteName, concurrency) {
  const directory = path.join('test', suiteName);
  const filePaths = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(directory, fileName));
  return [
    '--disable-warning=ExperimentalWarning',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${concurrency}`,
    ...filePaths,
  ];
}

const SUITES = {
  unit: { servers: [], concurrency: availableParallelism() },
  native: { servers: [], args: ['node_modules/jest/bin/jest.js'] },
  rules: { servers: [ensureEmulators], concurrency: 2 },
  functions: { servers: [ensureEmulators], concurrency: 4 },
  e2e: { servers: [ensureEmulators, ensureWebBundle], concurrency: 3 },
  exclusive: { servers: [ensureEmulators, ensureWebBundle], concurrency: 1 },
  // Last, because it also checks the queries that the other suites made.
  indexes: { servers: [ensureEmulators], concurrency: 1 },
};

async function runSuite(name) {
  if (!SUITES[name]) throw new Error(`${name} is not one of: ${Object.keys(SUITES).join(', ')}.`);
  const { servers, concurrency, args = listNodeTestArguments(name, concurrency) } = SUITES[name];
  const startMs = performance.now();

  await Promise.all(servers.map((ensureServer) => ensureServer()));
  const [exitCode] = await once(spawn(process.execPath, args, { stdio: 'inherit' }), 'exit');
  return {
    name,
    hasPassed: exitCode === 0,
    seconds: Math.round((performance.now() - startMs) / 1000),
  };
}

await runWithServers(async () => {
  const results = [];
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES)) {
    results.push(await runSuite(name));
  }

  for (const { name, hasPassed, seconds } of results) {
    console.log(`${name}: ${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s`);
    if (!hasPassed) process.exitCode = 1;
  }
});
