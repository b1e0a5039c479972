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
  /** iOS's brief "inactive" state, as under a permission prompt, counts as the foreground. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status !== 'background'),
    );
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
