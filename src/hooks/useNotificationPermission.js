import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../redux/connectionSlice';
import { useServices } from '../services/ServicesContext';
import { useLocalValue } from './useLocalValue';

/**
 * `status` is 'granted', 'undetermined', 'denied', or undefined until it is read. It is read again
 * on foreground, because the user may have changed it in the phone's settings.
 */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useLocalValue('notificationPermission');

  useEffect(() => {
    if (isForeground) notifications.getPermission().then(setStatus);
  }, [isForeground, notifications, setStatus]);

  /** Shows the system's prompt, unless the user has already answered it. */
  async function requestPermission() {
    if (status === 'undetermined') setStatus(await notifications.requestPermission());
  }

  return { status, requestPermission };
}
