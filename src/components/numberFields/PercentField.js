import { formatNumber, formatPercent, readPercent } from '../../lib/money';
import { NumberField } from './NumberField';

const DISPLAYED_DIGITS = 4;
const DEFAULT_LIMITS = { min: '0', max: '100', maxDigits: DISPLAYED_DIGITS };

const NOTATION = {
  readText: readPercent,
  formatPlain: (percent) => formatNumber(percent),
  formatMasked: (percent) => formatNumber(percent, DISPLAYED_DIGITS),
  formatLimit: (limit) => formatPercent(limit),
};

/** `value` is a decimal string or null. */
export function PercentField({ limits = DEFAULT_LIMITS, ...props }) {
  return <NumberField notation={NOTATION} limits={limits} suffix="%" {...props} />;
}
