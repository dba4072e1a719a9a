import { createContext } from 'react';

/** Holds the services that the entry point created. */
export const ServicesContext = createContext(null);
