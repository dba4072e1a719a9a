import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

const stopCallbacks = new Set();

/** Ends every server started by `startServer`, and waits until they have exited. */
export async function stopServers() {
  await Promise.all([...stopCallbacks].map((stopServer) => stopServer()));
}

/** Makes Ctrl-C, a closed terminal and `kill` end the servers before this process exits. */
export function stopServersOnSignal() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      await stopServers();
      process.exit(130);
    });
  }
}

/**
 * Starts a server with its output in `logPath`, and resolves to its `stop` function once it prints
 * `readyText`. The server gets its own process group so that it receives exactly one SIGINT: a
 * second one makes the Firebase CLI exit without ending the Firestore emulator.
 */
export function startServer({ command, args, cwd, env, logPath, readyText, onLine = () => {} }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logPath);

  async function stopServer() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    if (!child.killed) child.kill('SIGINT');
    await once(child, 'exit');
  }
  stopCallbacks.add(stopServer);

  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        onLine(line);
        if (line.includes(readyText)) resolve(stopServer);
      });
    }
    child.on('error', ({ code }) => {
      reject(new Error(`Cannot run ${command} (${code}). README.md lists what to install first.`));
    });
    child.on('exit', (exitCode) => {
      reject(new Error(`${command} exited with code ${exitCode}. See ${logPath}.`));
    });
  });
}
