import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';

import { ThemeProvider, ToastProvider } from './components/ui';
import { useDeviceStatus } from './hooks/useDeviceStatus';
import { i18n } from './locales';
import { RootNavigator } from './navigation/RootNavigator';
import { selectThemePreference } from './redux/deviceSlice';
import { restoreSession } from './redux/sessionActions';
import { selectIsSessionRestored } from './redux/sessionSlice';
import { createRuntime } from './redux/store';
import { CrashScreen } from './screens/Startup/CrashScreen';
import { ServicesContext, useServices } from './services/ServicesContext';

/** Keeps the splash screen up until the stored session is read, so sign-in never flashes. */
function SessionGate({ children }) {
  const dispatch = useDispatch();
  const isRestored = useSelector(selectIsSessionRestored);
  const { splashScreen } = useServices();
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    if (!isRestored) dispatch(restoreSession()).catch(setRestoreError).finally(splashScreen.hide);
  }, [dispatch, isRestored, splashScreen]);

  if (restoreError) throw restoreError;
  return isRestored ? children : null;
}

function ThemedApp({ children }) {
  const { appearance } = useServices();
  const themePreference = useSelector(selectThemePreference);
  useDeviceStatus();

  useEffect(() => {
    appearance.setThemePreference(themePreference);
  }, [appearance, themePreference]);

  return (
    <ThemeProvider preference={themePreference}>
      <ToastProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <SessionGate>
            <RootNavigator />
            {children}
          </SessionGate>
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
}

/** `services` are the device's features; `children` are drawn over every screen. */
export function App({ services, children }) {
  const [{ store, apiClient, socket, syncEngine }] = useState(() => createRuntime(services));
  const contextValue = useMemo(
    () => ({ ...services, apiClient, socket, syncEngine }),
    [services, apiClient, socket, syncEngine],
  );
  return (
    <Provider store={store}>
      <ServicesContext value={contextValue}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemedApp>{children}</ThemedApp>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
