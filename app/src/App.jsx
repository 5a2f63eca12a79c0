import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashBoundary } from './components/CrashBoundary';
import { Toast } from './components/Toast';
import { ServicesContext } from './hooks/useServices';
import { watchDestinations } from './navigation/destinations';
import { RootNavigator } from './navigation/RootNavigator';
import { fontFiles } from './theme/fontFiles';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const { session, tracker, serverData, i18n } = services;
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasSession = useStore(session.store, (state) => state.status !== 'starting');
  const isReady = hasSession && (hasFonts || Boolean(fontError));

  useEffect(() => {
    session.restore().then(tracker.matchBooking);
    return watchDestinations(services);
  }, [services, session, tracker]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={serverData.queries}>
              <CrashBoundary>
                {isReady && <RootNavigator />}
                <Toast />
              </CrashBoundary>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
