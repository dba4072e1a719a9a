import { Pressable, View } from 'react-native';

import { createNetworkState } from '../../../app/services/network-state.js';
import { createPreferences } from '../../../app/services/preferences.js';
import { createObservable } from '../../../app/utils/observable.js';
import { createMemoryStorage } from '../../support/memory-storage.js';
import { AREAS, NOW_MS } from '../support/records.js';

function FakeMapView({ markers, circles }) {
  return (
    <View testID="map" circles={circles}>
      {markers.map(({ id, label, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
      ))}
    </View>
  );
}

/** Returns fakes of the system services. Tests change `network` and `appState` with `setState`. */
export function createSystemFakes({ language = 'en' } = {}) {
  const storage = createMemoryStorage();
  const network = createNetworkState(true);

  return {
    animationOptions: { useNativeDriver: false },
    appInfo: { version: '1.0.0', platform: 'android' },
    appState: createObservable(true),
    areas: { fetchAreas: jest.fn(async () => AREAS) },
    clock: { now: () => NOW_MS },
    createId: () => crypto.randomUUID(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    network: { ...network, refreshState: async () => network.getState() },
    preferences: createPreferences({ storage, systemLanguage: language }),
    reviews: { reviewReports: jest.fn(), adoptVisitLocation: jest.fn() },
    storage,
    openSystemSettings: jest.fn(),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    MapView: FakeMapView,
  };
}
