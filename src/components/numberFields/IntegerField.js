import { readInteger } from '../../lib/money';
import { NumberField } from './NumberField';

const DEFAULT_LIMITS = { min: 0, max: 1000000 };

const NOTATION = {
  readText: readInteger,
  formatPlain: String,
  formatMasked: String,
  formatLimit: String,
};

/** `value` is a Number or null. `limits.min` and `limits.max` are Numbers or decimal strings. */
export function IntegerField({ unit, limits = DEFAULT_LIMITS, onChangeValue, ...props }) {
  return (
    <NumberField
      notation={NOTATION}
      limits={{ min: String(limits.min), max: String(limits.max), maxDigits: 0 }}
      inputMode="numeric"
      suffix={unit}
      onChangeValue={(value) => onChangeValue(value === null ? null : Number(value))}
      {...props}
    />
  );
}
