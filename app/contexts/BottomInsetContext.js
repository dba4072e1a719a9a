import { createContext } from 'react';

/** The height that scrolling content must leave clear for the tab bar or the home indicator. */
export const BottomInsetContext = createContext(0);
