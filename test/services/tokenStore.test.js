import { setItemAsync } from 'expo-secure-store';

import { tokenStore } from '../../src/services/tokenStore';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

beforeEach(() => tokenStore.setToken('token'));

test('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('token');
});

test('deletes the stored token', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('keeps the token readable while the phone is locked, and out of backups', () => {
  const [, , options] = setItemAsync.mock.lastCall;

  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});
