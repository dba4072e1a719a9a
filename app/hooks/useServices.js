import { use } from 'react';

import { ServicesContext } from '../contexts/ServicesContext.js';

/** Returns the services that the entry point created. */
export function useServices() {
  return use(ServicesContext);
}
