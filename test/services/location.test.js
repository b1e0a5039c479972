import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { location } from '../../src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 53.42217, longitude: -2.18561 },
  });
});

afterEach(() => jest.useRealTimers());

test('rounds the position to about 100 m', async () => {
  expect(await location.requestPosition()).toEqual({
    status: 'found',
    position: { lat: 53.422, lng: -2.186 },
  });
});

test('reads no position when permission is denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('notices permission that was revoked after an earlier read', async () => {
  await location.requestPosition();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
});

test('is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.requestPosition();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});
