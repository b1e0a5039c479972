import { useEffect } from 'react';

import { useGetNotificationSettingsQuery } from '../api/push';
import { useLocalValue } from './useLocalValue';

const SETTINGS_KEY = 'notificationSettings';
const DEFAULT_SETTINGS = { reminder: true, alert: true, message: true };

/** Whether each kind of notification is on, as last read from the server. Works offline. */
export function useNotificationSettings() {
  const [settings] = useLocalValue(SETTINGS_KEY);
  return settings ?? DEFAULT_SETTINGS;
}

/** Keeps the stored copy that `useNotificationSettings` reads current. */
export function useNotificationSettingsSync() {
  const { data } = useGetNotificationSettingsQuery(undefined, { refetchOnFocus: true });
  const [, setSettings] = useLocalValue(SETTINGS_KEY);
  useEffect(() => {
    if (data) setSettings(data);
  }, [data, setSettings]);
}
