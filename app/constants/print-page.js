/** An A4 page, in points. */
export const PRINT_PAGE = { width: 595, height: 842, margin: 40 };
