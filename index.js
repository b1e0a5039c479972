import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { defineBackgroundCollection } from './src/api/pushReceiver';
import { App } from './src/App';
import { createDeviceServices } from './src/services';

const services = createDeviceServices({ apiUrl: Constants.expoConfig.extra.apiUrl });
services.splashScreen.keepVisible();
defineBackgroundCollection(services);

registerRootComponent(() => <App services={services} />);
