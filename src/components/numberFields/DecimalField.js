import { formatNumber, readDecimal } from '../../lib/money';
import { NumberField } from './NumberField';

const DEFAULT_LIMITS = { min: '0', max: '1000000', maxDigits: 2 };

const NOTATION = {
  readText: readDecimal,
  formatPlain: (value) => formatNumber(value),
  formatMasked: (value) => formatNumber(value),
  formatLimit: String,
};

/** `value` is a decimal string or null, with at most 2 fractional digits. */
export function DecimalField({ unit, limits = DEFAULT_LIMITS, ...props }) {
  return <NumberField notation={NOTATION} limits={limits} suffix={unit} {...props} />;
}
