import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { backgroundTasks } from './backgroundTasks';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { fileViewer } from './fileViewer';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { socialAuth } from './socialAuth';
import { appearance, appState, clipboard, haptics, links, splashScreen } from './system';
import { tokenStore } from './tokenStore';

/** Returns the phone's implementation of everything that the app needs from its device. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    createId: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    appearance,
    appState,
    backgroundTasks,
    clipboard,
    dateTimePicker,
    files,
    fileViewer,
    haptics,
    links,
    location,
    network,
    notifications,
    pickers,
    sharing,
    socialAuth,
    splashScreen,
    tokenStore,
  };
}
