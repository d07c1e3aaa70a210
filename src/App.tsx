import Ionicons from '@expo/vector-icons/Ionicons';
import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { TiroDevanagariHindi_400Regular } from '@expo-google-fonts/tiro-devanagari-hindi/400Regular';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchFailure } from './components/app/LaunchFailure';
import { TextProvider } from './components/app/TextProvider';
import { FONTS } from './constants/theme';
import { AppStoresContext } from './hooks/useAppStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';
import { loadAppStores, type AppStores } from './stores/appStores';

void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  [FONTS.regular]: Mukta_400Regular,
  [FONTS.semibold]: Mukta_600SemiBold,
  [FONTS.serif]: TiroDevanagariHindi_400Regular,
  ...Ionicons.font,
};

export function App({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [stores, setStores] = useState<AppStores | 'loading' | 'failed'>('loading');
  const isLoading = stores === 'loading' || !(areFontsLoaded || fontError);

  const loadStores = useCallback(() => {
    loadAppStores(services).then(setStores, () => setStores('failed'));
  }, [services]);
  useEffect(loadStores, [loadStores]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  function retryLaunch(): void {
    setStores('loading');
    loadStores();
  }

  if (isLoading) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {stores === 'failed' ? (
          <LaunchFailure onRetry={retryLaunch} />
        ) : (
          <AppStoresContext value={stores}>
            <TextProvider i18n={stores.i18n}>
              <RootNavigator />
            </TextProvider>
          </AppStoresContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
