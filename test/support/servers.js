import { stopServers, stopServersOnSignal } from '../../dev/child-process.js';
import { startEmulators } from '../../dev/emulators.js';
import { PORTS } from '../../dev/environment.js';
import { startExpo, WEB_URL as DEFAULT_WEB_URL } from '../../dev/expo.js';
import { isPortInUse } from '../../dev/ports.js';

/** PATHCHITRA_WEB_URL names an Expo server that several sets of emulators share. */
export const WEB_URL = process.env.PATHCHITRA_WEB_URL ?? DEFAULT_WEB_URL;

/** Starts the emulators unless they are running. Returns whether it started them. */
export async function ensureEmulators() {
  if (await isPortInUse(PORTS.firestore)) return false;
  await startEmulators();
  return true;
}

/** Starts Expo unless it is running, and waits until it has built the browser bundle. */
export async function ensureWebBundle() {
  if (!(await isPortInUse(new URL(WEB_URL).port))) await startExpo();

  const html = await (await fetch(WEB_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, WEB_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The browser bundle failed to build: ${body.slice(0, 1500)}`);
}

/** Runs `task`, ends the servers that it started, and exits; with code 1 if `task` failed. */
export async function runWithServers(task) {
  stopServersOnSignal();
  try {
    await task();
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
  await stopServers();
  process.exit();
}
