/** The most schools that one list may hold. It covers every district and fits a low-end phone. */
export const MAX_LISTED_SCHOOL_COUNT = 7000;
