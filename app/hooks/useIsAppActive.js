import { useEffect, useState } from 'react';

import { useServices } from './useServices.js';

/** Returns false while the app is in the background. */
export function useIsAppActive() {
  const { appState } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => appState.subscribe(setIsAppActive), [appState]);
  return isAppActive;
}
