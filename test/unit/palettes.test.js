import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DARK_COLORS, LIGHT_COLORS } from '../../app/constants/colors.js';

// WCAG 2.2 AA, criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function assertContrast(foregrounds, backgrounds, minContrast) {
  for (const foreground of foregrounds) {
    for (const background of backgrounds) {
      const luminances = [foreground, background].map(calculateLuminance);
      const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
      assert.ok(
        contrast >= minContrast,
        `${foreground} on ${background} has contrast ${contrast}; expected at least ${minContrast}.`,
      );
    }
  }
}

test('has the same keys in both palettes', () => {
  assert.deepEqual(Object.keys(DARK_COLORS), Object.keys(LIGHT_COLORS));
});

for (const [paletteName, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
  const surfaces = [colors.page, colors.card, colors.muted, colors.tintedPanel];

  describe(`the ${paletteName} palette meets WCAG AA`, () => {
    test('for text on every surface', () => {
      const { text, textSecondary, textHint, brandText, danger } = colors;
      assertContrast(
        [text, textSecondary, textHint, brandText, danger],
        surfaces,
        MIN_TEXT_CONTRAST,
      );
    });

    test('for text on a selected option', () => {
      assertContrast([colors.text, colors.textSecondary], [colors.tintedCard], MIN_TEXT_CONTRAST);
    });

    test('for text on the brand colour', () => {
      const fills = [...colors.brandGradient, ...colors.heroGradient];
      assertContrast([colors.onBrand, colors.onBrandSecondary], fills, MIN_TEXT_CONTRAST);
    });

    test('for pills and notices', () => {
      for (const { text, fill } of Object.values(colors.tones)) {
        assertContrast([text, colors.text], [fill], MIN_TEXT_CONTRAST);
      }
    });

    test('for statistic tiles', () => {
      for (const { text, gradient } of Object.values(colors.tiles)) {
        assertContrast([text], gradient, MIN_TEXT_CONTRAST);
      }
    });

    test('for field borders, focus rings and chart bars', () => {
      const { inputBorder, brandIcon, chartBar, chartHighlight } = colors;
      assertContrast(
        [inputBorder, brandIcon, chartBar, chartHighlight],
        [colors.page, colors.card],
        MIN_CONTROL_CONTRAST,
      );
    });
  });
}
