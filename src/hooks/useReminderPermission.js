import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../redux/connectionSlice';
import { useServices } from '../services/ServicesContext';
import { useLocalValue } from './useLocalValue';

/**
 * The notification permission: 'granted', 'undetermined', 'denied', or undefined until it is read.
 * It is read again on foreground, because the user may have changed it in the phone's settings.
 */
export function useReminderPermission() {
  const { notifications } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useLocalValue('notificationPermission');

  useEffect(() => {
    if (isForeground) notifications.getPermission().then(setStatus);
  }, [isForeground, notifications, setStatus]);

  async function requestPermission() {
    if (status === 'undetermined') setStatus(await notifications.requestPermission());
  }

  return { status, requestPermission };
}
