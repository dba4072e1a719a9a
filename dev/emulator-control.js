import { HOST, PORTS } from './environment.js';
import { PROJECT_ID } from './project.js';

/** Sends an administrative request to the emulator on `port` and returns its JSON reply. */
export async function requestEmulator(method, port, requestPath) {
  const response = await fetch(`http://${HOST}:${port}${requestPath}`, { method });
  if (!response.ok) throw new Error(`${method} ${requestPath} returned ${response.status}.`);
  return response.json();
}

/** Runs `task` with Firestore triggers off, so that bulk writes do not start one each. */
export async function runWithoutTriggers(task) {
  await requestEmulator('PUT', PORTS.hub, '/functions/disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await requestEmulator('PUT', PORTS.hub, '/functions/enableBackgroundTriggers');
  }
}

/** Deletes every document and account. */
export async function clearProject() {
  const projectPath = `/emulator/v1/projects/${PROJECT_ID}`;
  await runWithoutTriggers(() =>
    requestEmulator('DELETE', PORTS.firestore, `${projectPath}/databases/(default)/documents`),
  );
  await requestEmulator('DELETE', PORTS.auth, `${projectPath}/accounts`);
}
