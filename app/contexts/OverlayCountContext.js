import { createContext } from 'react';

import { createObservable } from '../utils/observable.js';

/** Holds the observable number of dialogs and sheets that are open below its provider. */
export const OverlayCountContext = createContext(createObservable(0));
