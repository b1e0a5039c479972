const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/** Returns an exponential delay for the zero-based `attemptIndex`, jittered down by up to half. */
export function getBackoffDelayMs(attemptIndex) {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
