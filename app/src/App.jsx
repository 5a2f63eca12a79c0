import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from './components/ui/Toast';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { QueryCacheProvider } from './queries/queryCache';
import { ServicesContext } from './stores/services';
import { fontFiles } from './theme/fontFiles';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const { session, tracker, queryCache, i18n } = services;
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasSession = useStore(session.store, (state) => state.status !== 'starting');
  const isReady = hasSession && (hasFonts || Boolean(fontError));

  useEffect(() => {
    session.restore().then(tracker.syncTracking);
  }, [session, tracker]);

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
