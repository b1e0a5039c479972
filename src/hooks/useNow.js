import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, refreshed periodically and whenever the app state changes. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = () => setNow(new Date());
    const intervalId = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
