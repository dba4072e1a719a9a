// `node dev/draw-icons.js` redraws assets/ from the logo's paths.
import path from 'node:path';

import sharp from 'sharp';

import { LIGHT_COLORS } from '../app/constants/colors.js';
import { LOGO_PATHS } from '../app/constants/logo.js';
import { ROOT_DIRECTORY } from './environment.js';

const { heroGradient, logoBackground, onBrand, brand } = LIGHT_COLORS;

// The pin is cut out of the screen, so that Android's monochrome icon shows it too.
const MARK = `
  <path d="${LOGO_PATHS.screen}${LOGO_PATHS.pin}" fill="${onBrand}" fill-rule="evenodd"/>
  <path d="${LOGO_PATHS.stand}" fill="none" stroke="${onBrand}" stroke-width="4.5" stroke-linecap="round"/>`;

const IMAGES = {
  'icon.png': `
    <linearGradient id="hero" x2="1" y2="1">
      <stop stop-color="${heroGradient[0]}"/><stop offset="1" stop-color="${heroGradient[1]}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#hero)"/>${MARK}`,
  // Android's masks keep only a central circle of these two.
  'adaptive-icon.png': `<g transform="translate(19 18) scale(0.62)">${MARK}</g>`,
  'splash-icon.png': `
    <g transform="translate(15 15) scale(0.7)">
      <rect width="100" height="100" rx="28" fill="${logoBackground}"/>
      <rect x="30" y="24" width="40" height="42" fill="${brand}"/>${MARK}
    </g>`,
};

for (const [fileName, shapes] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(ROOT_DIRECTORY, 'assets', fileName));
}
