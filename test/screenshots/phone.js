import { openApp as openBrowserApp } from '../support/chromium.js';

const devToolsByPage = new WeakMap();

/** Opens the app like the tests' `openApp`, on a phone whose safe areas can be set. */
export async function openApp(options) {
  const app = await openBrowserApp(options);
  const devTools = await app.context.newCDPSession(app.page);
  devToolsByPage.set(app.page, devTools);

  // At a reload, each DevTools session applies its own network state, so both must agree.
  async function setOffline(offline) {
    await app.setOffline(offline);
    const unthrottled = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
    await devTools.send('Network.emulateNetworkConditions', { offline, ...unthrottled });
  }

  return { ...app, setOffline };
}

/** Sets the `{ top, bottom }` safe areas of a page from `openApp`. */
export function setSafeAreaInsets(page, insets) {
  return devToolsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}
