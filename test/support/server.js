import { BASE_PORT, PORTS } from '../../dev/environment.js';
import { isPortInUse } from '../../dev/ports.js';

export { clearProject } from '../../dev/emulator-control.js';
export { serverContext } from '../../dev/server-context.js';
export { waitUntil } from './wait.js';

// The Admin SDK retries a refused connection for minutes and prints nothing.
if (!(await isPortInUse(PORTS.firestore))) {
  throw new Error(
    `No Firestore emulator listens on port ${PORTS.firestore}. Start the emulators with: ` +
      `PATHCHITRA_BASE_PORT=${BASE_PORT} node dev/start-emulators.js`,
  );
}
