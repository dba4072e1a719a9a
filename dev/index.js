import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import App from '../app/App.js';

// A static import of the phone's services would load react-native-maps in the browser too.
const servicesModule =
  Platform.OS === 'web' ? import('./browser-services.js') : import('./phone-services.js');

function AppWithServices() {
  return <App services={use(servicesModule).services} />;
}

function DevRoot() {
  return (
    <Suspense>
      <AppWithServices />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
