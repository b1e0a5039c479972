import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Linking } from 'react-native';

export const appearance = {
  /** Makes native pickers and share sheets follow the app's theme. */
  setThemePreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};

export const appState = {
  /**
   * Calls `listener` with whether the app is in the foreground, now and on every change: iOS mounts
   * the app for a background task too. Its brief "inactive" state counts as the foreground.
   */
  subscribe(listener) {
    const handleStatus = (status) => listener(status !== 'background');
    handleStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleStatus);
    return () => subscription.remove();
  },
};

export const clipboard = { copyText: setStringAsync };

export const haptics = {
  playSelection: selectionAsync,
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openSettings: () => Linking.openSettings(),
  openWebPage: (url) => openBrowserAsync(url),
};

export const splashScreen = { keepVisible: preventAutoHideAsync, hide };
