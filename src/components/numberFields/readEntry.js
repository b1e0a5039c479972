import { validateNumber } from '../../lib/money';

/** Further keystrokes can still resolve these reasons, so their message waits for blur. */
const PENDING_REASONS = ['empty', 'incomplete', 'belowMin'];

/** Returns `{value}` for acceptable text (null for an empty optional field), else `{reason}`. */
export function readEntry(text, { readText, limits, isRequired }) {
  const { value, reason: parseReason } = readText(text);
  if (parseReason === 'empty' && !isRequired) return { value: null };
  const reason = parseReason ?? validateNumber(value, limits);
  return reason ? { reason, isPending: PENDING_REASONS.includes(reason) } : { value };
}
