import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DELAY_MS = 250;

/** Returns `value` once it has kept its identity for 250 ms. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, DELAY_MS), []);

  useEffect(() => {
    if (value !== debouncedValue) scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value, debouncedValue]);

  return debouncedValue;
}
