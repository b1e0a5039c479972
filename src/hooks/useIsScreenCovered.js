import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** The opposite of `useIsFocused`, which throws outside a navigator. There it returns false. */
export function useIsScreenCovered() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const cleanups = ['focus', 'blur'].map((type) => navigation?.addListener(type, listener));
      return () => cleanups.forEach((cleanup) => cleanup?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}
