import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import ConnectivityProvider from '../contexts/ConnectivityProvider.js';
import { useSession } from '../hooks/useSession.js';
import { useTheme } from '../hooks/useTheme.js';
import { ROUTES } from './routes/index.js';

const Stack = createNativeStackNavigator();

/** The stack of the screens that the session allows. */
export default function RootNavigator() {
  const { status, user } = useSession();
  const { colors, isDark, isMotionReduced } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState(null);
  const trackRoute = () => setRouteName(navigationRef.getCurrentRoute().name);

  const audience = status === 'signedIn' ? user.role : status;
  const routes = ROUTES.filter(({ roles }) => roles.includes(audience));
  const isFormOpen = routes.some(({ name, isForm }) => isForm && name === routeName);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      key={audience}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={trackRoute}
      onStateChange={trackRoute}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ConnectivityProvider isFormOpen={isFormOpen}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          {routes.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
      </ConnectivityProvider>
    </NavigationContainer>
  );
}
