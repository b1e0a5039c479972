import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useGetCurrentUserQuery } from '../api/users';
import {
  selectIsForeground,
  selectIsNetworkConnected,
  socketStatusChanged,
} from '../redux/connectionSlice';
import { useServices } from '../services/ServicesContext';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket open and the user and their records current, while signed in and onboarded. */
export function useServerConnection() {
  const dispatch = useDispatch();
  const { socket, syncEngine } = useServices();
  const isNetworkConnected = useSelector(selectIsNetworkConnected);
  const isForeground = useSelector(selectIsForeground);
  useGetCurrentUserQuery(undefined, { refetchOnFocus: true });

  useSocketEvent('socket.opened', () => {
    dispatch(socketStatusChanged('open'));
    syncEngine.syncNow();
  });
  useSocketEvent('socket.closed', () => dispatch(socketStatusChanged('closed')));
  useSocketEvent('journey.updated', syncEngine.syncNow);
  useSocketEvent('rating.changed', syncEngine.syncNow);

  useEffect(() => {
    if (!isNetworkConnected || !isForeground) return undefined;
    syncEngine.syncNow();
    socket.start();
    dispatch(socketStatusChanged('connecting'));
    return socket.stop;
  }, [dispatch, socket, syncEngine, isNetworkConnected, isForeground]);

  useEffect(() => syncEngine.cancelScheduledSync, [syncEngine]);
}
