import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { defineBackgroundCollection } from '../src/api/pushReceiver';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services';
import { createBrowserStandIns } from './standIns';
import { NotificationBanner } from './standIns/NotificationBanner';
import { TestLogins } from './TestLogins';

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the app. Playwright sets `GABLE_API_URL`. */
function getApiUrl() {
  const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return globalThis.GABLE_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const deviceServices = createDeviceServices({ apiUrl: getApiUrl() });
const services = isBrowser
  ? { ...deviceServices, ...createBrowserStandIns(deviceServices) }
  : deviceServices;
defineBackgroundCollection(services);

registerRootComponent(() => (
  <App services={services}>
    {!globalThis.GABLE_HIDES_TEST_LOGINS && <TestLogins />}
    {isBrowser && <NotificationBanner />}
  </App>
));
