import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider, useSelector, useStore } from 'react-redux';

import { LocalizationProvider } from './src/components/LocalizationProvider';
import { SnackbarProvider } from './src/components/Snackbar';
import { ThemeProvider } from './src/components/ThemeProvider';
import { TouchBlocker } from './src/components/TouchBlocker';
import { useEntitlementRefresh } from './src/components/useEntitlementRefresh';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StorageAlerts } from './src/navigation/StorageAlerts';
import { startClipCompression } from './src/redux/clipCompression';
import { selectLoadStatus } from './src/redux/storageStatusSlice';
import { loadState } from './src/redux/storageThunks';
import { createAppStore } from './src/redux/store';
import { ErrorScreen } from './src/screens/ErrorScreen';
import { ServicesContext } from './src/services/ServicesContext';
import { fontAssets } from './src/theme/typography';

function LoadedApp() {
  const store = useStore();
  useEntitlementRefresh();
  useEffect(() => startClipCompression(store), [store]);

  return (
    <SnackbarProvider>
      <StatusBar style="light" />
      <TouchBlocker>
        <StorageAlerts>
          <RootNavigator />
        </StorageAlerts>
      </TouchBlocker>
    </SnackbarProvider>
  );
}

function StartupGate() {
  const { t } = useTranslation();
  const loadStatus = useSelector(selectLoadStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (loadStatus === 'ready') return <LoadedApp />;

  // There is no retry: after a failed read iOS drops the key until the process restarts.
  return (
    <ErrorScreen
      icon="database-alert-outline"
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
    />
  );
}

export function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(loadState());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <LocalizationProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <StartupGate />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </LocalizationProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
