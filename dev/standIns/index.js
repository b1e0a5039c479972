import { backgroundTasks } from './backgroundTasks';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { fileViewer } from './fileViewer';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { socialAuth } from './socialAuth';

const TOKEN_KEY = 'sessionToken';

/** Replacements for the device features that a browser does not have. */
export function createBrowserStandIns(deviceServices) {
  return {
    appearance: { setThemePreference() {} },
    backgroundTasks,
    dateTimePicker,
    files,
    fileViewer,
    haptics: { playSelection() {}, playSuccess() {} },
    links: { ...deviceServices.links, openSettings() {} },
    notifications,
    sharing,
    socialAuth,
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
