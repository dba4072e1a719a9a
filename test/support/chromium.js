// The app in Chromium. Tests import browser.js, which also closes it after the test file.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { BASE_PORT } from '../../dev/environment.js';
import { TEST_PASSWORD } from '../../dev/test-logins.js';
import { ensureWebBundle, WEB_URL } from './servers.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SCHOOL_POSITION = { latitude: 23.85831, longitude: 90.26672, accuracy: 8 };
const ACTION_TIMEOUT_MS = 60_000;

// What Chromium and the Firebase SDK print by themselves when a request fails.
const NETWORK_MESSAGE = /^Failed to load resource|@firebase\/firestore|blocked by CORS policy/;

/** The errors and warnings that any page has printed. */
export const consoleProblems = [];

const assetResponses = new Map();
let browserPromise = null;

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Returns the one Chromium of this process, which has a fake camera. */
export function getBrowser() {
  browserPromise ??= chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream=fps=4',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  });
  return browserPromise;
}

/** Closes Chromium if it was started. */
export async function closeBrowser() {
  await (await browserPromise)?.close();
  browserPromise = null;
}

async function fetchAsset(url) {
  const response = await fetch(url);
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, contentType: response.headers.get('content-type'), body };
}

// A phone has the app installed, so its code must load while the page is offline too.
async function serveInstalledApp(context) {
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  await context.route(`${WEB_URL}/**`, async (route) => {
    const url = route.request().url();
    if (!assetResponses.has(url)) assetResponses.set(url, fetchAsset(url));
    await route.fulfill(await assetResponses.get(url));
  });
}

function recordConsoleProblems(page) {
  page.on('pageerror', (error) => consoleProblems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_MESSAGE.test(message.text())) consoleProblems.push(message.text());
  });
}

/** Signs in without the Sign in screen, and waits for the tabs. */
export async function signIn(page, { username, phone, password = TEST_PASSWORD }) {
  await page.evaluate(
    (credentials) => globalThis.devServices.session.signInWithPassword(credentials),
    {
      identifier: username ?? phone,
      password,
    },
  );
  await page.getByRole('tablist').waitFor();
}

/** Opens the app on a new phone, signed in when `user` is given. */
export async function openApp({
  user,
  geolocation = SCHOOL_POSITION,
  permissions = ['camera', 'geolocation'],
  ...contextOptions
} = {}) {
  if (assetResponses.size === 0) await ensureWebBundle();
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    reducedMotion: 'reduce',
    geolocation,
    // Chromium treats a page that Playwright serves as remote, and guards loopback against it.
    permissions: [...permissions, 'local-network-access'],
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await serveInstalledApp(context);

  const page = await context.newPage();
  recordConsoleProblems(page);
  await page.goto(`${WEB_URL}/?basePort=${BASE_PORT}`);
  await page.waitForFunction(
    () => globalThis.devServices?.session.getState().status === 'signedOut',
  );
  if (user) await signIn(page, user);

  return {
    page,
    context,
    setOffline: (isOffline) => context.setOffline(isOffline),
    restartApp: () => page.reload(),
    closeApp: () => context.close(),
  };
}
