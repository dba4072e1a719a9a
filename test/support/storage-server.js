// SeaweedFS on loopback, as the real S3-compatible server of tests and benchmarks.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { HOST } from '../../dev/environment.js';
import { isPortInUse } from '../../dev/ports.js';
import { createS3PhotoStorage } from '../../functions/src/photos/s3-photo-storage.js';
import { runInTemporaryDirectory } from './temporary-directory.js';
import { waitUntil } from './wait.js';

// The first of four ports. Each has a gRPC port 10,000 above it.
const S3_PORT = Number(process.env.PATHCHITRA_STORAGE_PORT ?? 9500);

export const STORAGE_SERVER_URL = `http://${HOST}:${S3_PORT}`;

const TEST_BUCKET_SETTINGS = {
  region: 'us-east-1',
  bucket: 'pathchitra-test',
  accessKeyId: 'pathchitra-test',
  secretAccessKey: 'pathchitra-test-secret',
};

/** Returns the production photo storage on the test bucket of the server at `settings.endpoint`. */
export function createTestS3Storage({ timeoutMs, ...settings }) {
  const getSettings = () => ({ ...TEST_BUCKET_SETTINGS, ...settings });
  return createS3PhotoStorage({ getSettings, timeoutMs });
}

/** Returns whether SeaweedFS's `weed` is on PATH. */
export function hasStorageServer() {
  return !spawnSync('weed', ['version']).error;
}

function listServerArguments(dataDirectory) {
  return [
    'server',
    `-dir=${dataDirectory}`,
    `-ip=${HOST}`,
    `-ip.bind=${HOST}`,
    '-s3',
    `-s3.port=${S3_PORT}`,
    '-s3.port.iceberg=0',
    `-s3.localSocket=${path.join(dataDirectory, 's3.sock')}`,
    `-filer.port=${S3_PORT + 1}`,
    `-filer.localSocket=${path.join(dataDirectory, 'filer.sock')}`,
    `-volume.port=${S3_PORT + 2}`,
    '-volume.max=32',
    '-volume.minFreeSpace=100MiB',
    `-master.port=${S3_PORT + 3}`,
    '-master.peers=none',
    '-master.telemetry=false',
  ];
}

/** Starts the server and returns a function that kills it. */
function spawnServer(dataDirectory) {
  const child = spawn('weed', listServerArguments(dataDirectory), {
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: TEST_BUCKET_SETTINGS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: TEST_BUCKET_SETTINGS.secretAccessKey,
    },
    stdio: 'ignore',
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));

  return async () => {
    child.kill('SIGKILL');
    await exitPromise;
  };
}

// SeaweedFS creates the bucket on an administrator's first write.
function waitUntilWritable() {
  const storage = createTestS3Storage({ endpoint: STORAGE_SERVER_URL });
  return waitUntil(() => storage.putObject('ready', Buffer.from('ready')), { timeoutMs: 120_000 });
}

async function serveDirectory(dataDirectory, task) {
  let killServer = spawnServer(dataDirectory);

  async function killAndRestart() {
    await killServer();
    killServer = spawnServer(dataDirectory);
    await waitUntilWritable();
  }

  try {
    await waitUntilWritable();
    return await task({ killAndRestart });
  } finally {
    await killServer();
  }
}

/** Runs `task({ killAndRestart })` while an empty storage server runs, and returns its result. */
export async function runWithStorageServer(task) {
  if (!hasStorageServer()) throw new Error('No weed on PATH. Install SeaweedFS.');
  if (await isPortInUse(S3_PORT)) {
    throw new Error(`Port ${S3_PORT} is in use. Set PATHCHITRA_STORAGE_PORT to a free one.`);
  }
  return runInTemporaryDirectory((dataDirectory) => serveDirectory(dataDirectory, task));
}
