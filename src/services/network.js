import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener` with whether the phone is connected, now and on every change. */
  subscribe(listener) {
    const handleState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(handleState);
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};
