import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '../../src/services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(() => new Promise(() => {})),
}));

test('reports the state at subscription', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });

  network.subscribe(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[false]]));
});

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reports a change to %j as %s', (state, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitChange] = addNetworkStateListener.mock.lastCall;

  emitChange(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('removes its listener on unsubscription', () => {
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
