import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Calls `listener` with the data of each socket event of `type`. */
export function useSocketEvent(type, listener) {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(type, (data) => handleEvent(data)), [socket, type]);
}
