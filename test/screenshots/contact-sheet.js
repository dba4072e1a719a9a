import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../dev/environment.js';
import { getVisibleText } from '../e2e/pages/controls.js';
import { PHONE_VIEWPORT } from '../support/chromium.js';
import { setSafeAreaInsets } from './phone.js';
import { setTextScale } from './text-scale.js';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const GAP = 12;
const LAYOUT_DELAY_MS = 200;

const DEFAULT_VARIANT = {
  language: 'en',
  themeMode: 'light',
  viewport: PHONE_VIEWPORT,
  insets: { top: 36, bottom: 16 },
  textScale: 1,
};
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, language: 'bn', themeMode: 'dark' },
  {
    ...DEFAULT_VARIANT,
    language: 'bn',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  { ...DEFAULT_VARIANT, textScale: 2 },
];

async function applyVariant(page, { viewport, insets, textScale, ...choices }) {
  await page.setViewportSize(viewport);
  await setSafeAreaInsets(page, insets);
  await page.evaluate(async ({ language, themeMode }) => {
    const { preferences } = globalThis.devServices;
    await Promise.all([preferences.setLanguage(language), preferences.setThemeMode(themeMode)]);
    await new Promise(requestAnimationFrame);
  }, choices);
  await page.evaluate(setTextScale, textScale);
}

/**
 * Writes the current screen to `<name>.png`: English, Bangla dark, 320 × 568 and 200% text.
 * With `expectedText`, it first waits until that text is visible.
 */
export async function captureSheet(page, name, expectedText) {
  if (expectedText) await getVisibleText(page, expectedText).waitFor();
  const panels = [];
  let left = GAP;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    panels.push({ input: await page.screenshot(), left, top: GAP });
    left += variant.viewport.width + GAP;
  }
  await applyVariant(page, DEFAULT_VARIANT);

  const height = PHONE_VIEWPORT.height + 2 * GAP;
  await sharp({ create: { width: left, height, channels: 3, background: '#BDBDBD' } })
    .composite(panels)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`screenshots/${name}.png`);
}
