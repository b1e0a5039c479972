import { useDeferredValue } from 'react';

/**
 * Updates `children` in a background render, so that a keystroke first paints its field and the
 * hero. Use it for output only: for that moment, handlers within it hold the previous values.
 */
export function Deferred({ children }) {
  return useDeferredValue(children);
}
