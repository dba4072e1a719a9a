/** The logo in a 100 × 100 box: a projector screen that shows a map pin. */
export const LOGO_PATHS = {
  screen: 'M25 20h50a9 9 0 0 1 9 9v31a9 9 0 0 1-9 9H25a9 9 0 0 1-9-9V29a9 9 0 0 1 9-9z',
  stand: 'M50 68v9M39 83l11-6 11 6',
  pin: 'M50 27a12 12 0 0 1 12 12c0 9-12 23-12 23S38 48 38 39a12 12 0 0 1 12-12zm0 7a5 5 0 1 0 0 10 5 5 0 0 0 0-10z',
};
