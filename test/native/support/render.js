import { NavigationContainer, NavigationContext } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ServicesContext } from '../../../app/contexts/ServicesContext.js';
import ConnectivityProvider from '../../../app/contexts/ConnectivityProvider.js';
import { createI18n } from '../../../app/locales/index.js';
import { api } from '../../../app/store/api.js';
import { createStore } from '../../../app/store/create-store.js';
import { connectOutbox } from '../../../app/store/outbox-slice.js';
import { createFakeServices } from '../fakes/index.js';
import { DEFAULT_USER } from './records.js';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const NAVIGATION_METHODS = [
  'goBack',
  'navigate',
  'pop',
  'popTo',
  'popToTop',
  'push',
  'replace',
  'reset',
];

const Stack = createNativeStackNavigator();
const cleanupCallbacks = [];

afterEach(() => act(async () => cleanupCallbacks.splice(0).forEach((runCleanup) => runCleanup())));

function ScreenWithSpies({ Component, spies, navigation, route }) {
  const spiedNavigation = useMemo(() => ({ ...navigation, ...spies }), [navigation, spies]);
  return (
    <NavigationContext value={spiedNavigation}>
      <Component navigation={spiedNavigation} route={route} />
    </NavigationContext>
  );
}

/**
 * Renders a screen on fake services. `user` overrides fields of DEFAULT_USER, and null is signed
 * out. `prepareServices(services)` runs first. The methods of the returned `navigation` are mocks.
 */
export async function renderScreen(Component, options = {}) {
  const { params, language = 'en', prepareServices } = options;
  const user = options.user === null ? null : { ...DEFAULT_USER, ...options.user };
  const services = createFakeServices({ user, language, overrides: options.services });
  const navigation = Object.fromEntries(NAVIGATION_METHODS.map((name) => [name, jest.fn()]));
  await prepareServices?.(services);

  const store = createStore(services);
  if (user) cleanupCallbacks.push(connectOutbox({ store, services, uid: user.id }));
  cleanupCallbacks.push(() => store.dispatch(api.util.resetApiState()));

  render(
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <I18nextProvider i18n={createI18n(language)}>
          <Provider store={store}>
            <NavigationContainer>
              <ConnectivityProvider isFormOpen={false}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Screen" initialParams={params}>
                    {(props) => (
                      <ScreenWithSpies Component={Component} spies={navigation} {...props} />
                    )}
                  </Stack.Screen>
                </Stack.Navigator>
              </ConnectivityProvider>
            </NavigationContainer>
          </Provider>
        </I18nextProvider>
      </SafeAreaProvider>
    </ServicesContext>,
  );
  // Renders the fakes' first responses.
  await act(async () => {});
  return { services, navigation, store };
}
