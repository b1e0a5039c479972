import { createNumberMask, formatWithMask } from 'react-native-mask-input';

import { useMoneyOptions } from '../../hooks/useMoneyFormat';
import {
  AMOUNT_LIMITS,
  formatMoney,
  formatPlainAmount,
  getCurrencyLabel,
  hasPence,
  readAmount,
} from '../../lib/money';
import { NumberField } from './NumberField';

const WHOLE_MASK = createNumberMask({ delimiter: ',', separator: '.', precision: 0 });
const PENCE_MASK = createNumberMask({ delimiter: ',', separator: '.', precision: 2 });

/** A number mask keeps only digits, so it is given a parsed amount and never typed text. */
function maskAmount(amount) {
  const mask = hasPence(amount) ? PENCE_MASK : WHOLE_MASK;
  return formatWithMask({ text: formatPlainAmount(amount), mask }).masked;
}

function readAmountInCurrency(text, currency) {
  const reading = readAmount(text);
  const isOtherCurrency = reading.value && reading.currency && reading.currency !== currency;
  return isOtherCurrency ? { value: null, reason: `otherCurrency.${currency}` } : reading;
}

/**
 * `value` is a decimal string or null. `currency` defaults to the budget's. `defaultAmount` is what
 * an empty field stands for, and is shown as its placeholder.
 */
export function AmountField({ currency, defaultAmount, limits = AMOUNT_LIMITS, ...props }) {
  const budgetOptions = useMoneyOptions();
  const options = { ...budgetOptions, currency: currency ?? budgetOptions.currency };
  const notation = {
    readText: (text) => readAmountInCurrency(text, options.currency),
    formatPlain: formatPlainAmount,
    formatMasked: maskAmount,
    formatLimit: (limit) => formatMoney(limit, { ...options, showPence: hasPence(limit) }),
  };
  return (
    <NumberField
      notation={notation}
      limits={limits}
      prefix={getCurrencyLabel(options)}
      placeholder={defaultAmount ? maskAmount(defaultAmount) : undefined}
      {...props}
    />
  );
}
