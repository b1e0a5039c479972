import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// The background task reads the token while the phone is locked; backups never hold it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
