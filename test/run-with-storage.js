// `node test/run-with-storage.js COMMAND…` runs a command while SeaweedFS serves TEST_S3_ENDPOINT.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { runWithServers } from './support/servers.js';
import { runWithStorageServer, STORAGE_SERVER_URL } from './support/storage-server.js';

async function runCommand([command, ...args]) {
  const env = { ...process.env, TEST_S3_ENDPOINT: STORAGE_SERVER_URL };
  const [exitCode] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  process.exitCode = exitCode ?? 1;
}

await runWithServers(() => runWithStorageServer(() => runCommand(process.argv.slice(2))));
