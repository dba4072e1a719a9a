import { useEffect, useState } from 'react';

import { useServices } from '../useServices.js';

const getFallbackState = () => 'undetermined';

/**
 * Follows the permission of the service `deviceName` ('camera' or 'location') without asking for
 * it, and checks again on each return from the phone's settings. `state` is null until it is known.
 */
export function usePermissionState(deviceName) {
  const { appState, [deviceName]: device } = useServices();
  const [state, setState] = useState(null);

  useEffect(() => {
    const checkPermission = () => device.getPermission().catch(getFallbackState).then(setState);
    checkPermission();
    return appState.subscribe((isActive) => isActive && checkPermission());
  }, [appState, device]);

  return {
    state,
    requestPermission: () => device.requestPermission().catch(getFallbackState).then(setState),
  };
}
