import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_800ExtraBold } from '@expo-google-fonts/noto-sans-bengali/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary.js';
import ToastHost from './components/ToastHost.js';
import AppearanceProvider from './contexts/AppearanceProvider.js';
import { ServicesContext } from './contexts/ServicesContext.js';
import StoreProvider from './contexts/StoreProvider.js';
import RootNavigator from './navigation/RootNavigator.js';

const FONTS = {
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  NotoSansBengali_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

/** The whole app, on the `services` that an entry point created. Start-up needs no network. */
export default function App({ services }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const { preferences, session } = services;
    Promise.allSettled([loadFonts(FONTS), preferences.loadChoices(), session.ensureStarted()]).then(
      () => {
        setIsReady(true);
        SplashScreen.hide();
      },
    );
  }, [services]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <AppearanceProvider>
          <StoreProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </StoreProvider>
          <ToastHost />
        </AppearanceProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
