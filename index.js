import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './src/App';
import { createDeviceServices } from './src/services';

const services = createDeviceServices({ apiUrl: Constants.expoConfig.extra.apiUrl });
services.splashScreen.keepVisible();

registerRootComponent(() => <App services={services} />);
