// `npm run screenshots [-- SCENE…]` plays the files of scenes/ on the seed data.
import { mkdir } from 'node:fs/promises';

import '../support/default-port.js';
import { closeBrowser, consoleProblems, getBrowser } from '../support/chromium.js';
import { listRequestedModules } from '../support/modules.js';
import { ensureEmulators, ensureWebBundle, runWithServers } from '../support/servers.js';
import { OUTPUT_DIRECTORY } from './contact-sheet.js';

async function captureFailure(sceneName) {
  const [page] = (await getBrowser()).contexts().at(-1)?.pages() ?? [];
  await page?.screenshot({ path: `${OUTPUT_DIRECTORY}/${sceneName}-failure.png` });
}

await runWithServers(async () => {
  const scenes = await listRequestedModules(new URL('scenes/', import.meta.url), '.js');
  if (await ensureEmulators()) {
    const { seedProject } = await import('../../dev/seed/index.js');
    await seedProject();
  }
  await ensureWebBundle();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const { name, url } of scenes) {
    const { default: playScene } = await import(url);
    try {
      await playScene();
    } catch (error) {
      await captureFailure(name);
      throw error;
    } finally {
      await closeBrowser();
      new Set(consoleProblems.splice(0)).forEach((problem) => console.warn(`Console: ${problem}`));
    }
  }
});
