export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

/** The gap between neighbouring rows, tiles and buttons. */
export const ITEM_GAP = 12;

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, xxl: 30, full: 999 };

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 56;

/** Text that does not scroll grows only this far, which leaves room for a form and the keyboard. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export const FONT_FAMILIES = {
  regular: 'NotoSansBengali_400Regular',
  semibold: 'NotoSansBengali_600SemiBold',
  bold: 'NotoSansBengali_800ExtraBold',
};

// Line heights leave room for the Bangla vowel signs above and below a letter.
export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 44, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 33, weight: 'bold' },
  section: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  heading: { fontSize: 16, lineHeight: 23, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular' },
};
