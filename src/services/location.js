import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_TIMEOUT_MS = 15000;
// About 100 m: enough to sort by distance, and no more leaves the phone.
const COORDINATE_DIGITS = 3;

const roundCoordinate = (degrees) => Number(degrees.toFixed(COORDINATE_DIGITS));

/** expo-location has no timeout, and indoors it can wait for a fix indefinitely. */
function waitForFix() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export const location = {
  /**
   * Asks for permission when it is needed, then reads the position once.
   *
   * @returns {Promise<{status: 'found', position: {lat: number, lng: number}}
   *   | {status: 'denied' | 'unavailable'}>}
   */
  async requestPosition() {
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
      const { latitude, longitude } = (await waitForFix()).coords;
      return {
        status: 'found',
        position: { lat: roundCoordinate(latitude), lng: roundCoordinate(longitude) },
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
