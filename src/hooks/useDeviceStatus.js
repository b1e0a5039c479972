import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { baseApi } from '../api/baseApi';
import { foregroundChanged, networkChanged } from '../redux/connectionSlice';
import { useServices } from '../services/ServicesContext';

const { onFocus, onFocusLost, onOnline, onOffline } = baseApi.internalActions;

/** Mirrors the network and foreground state to the store, and lets queries refetch on them. */
export function useDeviceStatus() {
  const dispatch = useDispatch();
  const { network, appState } = useServices();

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        dispatch(networkChanged(isConnected));
        dispatch(isConnected ? onOnline() : onOffline());
      }),
    [dispatch, network],
  );

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        dispatch(foregroundChanged(isForeground));
        dispatch(isForeground ? onFocus() : onFocusLost());
      }),
    [dispatch, appState],
  );
}
