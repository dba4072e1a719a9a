import { createContext } from 'react';

export const NoInternetDialogContext = createContext(null);
