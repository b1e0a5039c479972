/**
 * Returns the largest BigInt in [0, upperBound] that satisfies `predicate`, or null when none does.
 * `predicate` must be monotonic: once false, it is false for every larger argument.
 */
export function findLargestInteger(upperBound, predicate) {
  if (upperBound < 0n || !predicate(0n)) return null;
  let low = 0n;
  let high = upperBound;
  while (low < high) {
    const middle = (low + high + 1n) / 2n;
    if (predicate(middle)) low = middle;
    else high = middle - 1n;
  }
  return low;
}
