import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../useServices.js';

/**
 * Asks for the camera and for precise location, and checks both again on each return to the app.
 * `states` is `{ camera, location }`, or null until the first answer.
 */
export function useCapturePermissions() {
  const { appState, camera, location } = useServices();
  const [states, setStates] = useState(null);

  const collectStates = useCallback(
    async (methodName) => {
      const getState = (device) => device[methodName]().catch(() => 'undetermined');
      // In sequence, because the system shows one prompt at a time.
      return { camera: await getState(camera), location: await getState(location) };
    },
    [camera, location],
  );

  const requestPermissions = useCallback(
    () => collectStates('requestPermission').then(setStates),
    [collectStates],
  );

  useEffect(() => {
    // Android leaves the app for each prompt, so a return only checks, and after the prompts end.
    const requestPromise = requestPermissions();
    return appState.subscribe(async (isActive) => {
      await requestPromise;
      if (isActive) setStates(await collectStates('getPermission'));
    });
  }, [appState, collectStates, requestPermissions]);

  const areGranted = states?.camera === 'granted' && states.location === 'granted';
  return { states, areGranted, requestPermissions };
}
