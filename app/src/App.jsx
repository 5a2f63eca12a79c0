import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from './components/ui/Toast';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { startLiveUpdates } from './queries/liveUpdates';
import { QueryCacheProvider } from './queries/queryCache';
import { ServicesContext } from './stores/services';
import { fontFiles } from './theme/fontFiles';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const { session, tracker, queryCache, i18n } = services;
  const [hasFonts, fontError] = useFonts(fontFiles);
  const status = useStore(session.store, (state) => state.status);
  const isReady = status !== 'starting' && (hasFonts || Boolean(fontError));

  useEffect(() => {
    session.restore().then(tracker.syncTracking);
  }, [session, tracker]);

  // A layout effect, so that it runs before any screen begins to fetch.
  useLayoutEffect(() => {
    if (status === 'signedIn') return startLiveUpdates(services);
    return undefined;
  }, [services, status]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <QueryCacheProvider queryCache={queryCache}>
              <CrashBoundary>
                {isReady && <RootNavigator />}
                <Toast />
              </CrashBoundary>
            </QueryCacheProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
