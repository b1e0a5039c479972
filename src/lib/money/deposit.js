import {
  applyPercent,
  divide,
  formatAmount,
  formatTrimmed,
  HUNDRED,
  parseDecimal,
  roundHalfUp,
} from './decimal';
import { BUDGET_LIMITS } from './limits';

/** Takes and returns decimals. */
export const applyDepositPct = (price, depositPct) =>
  roundHalfUp(applyPercent(price, depositPct), 2);

export const calculateDeposit = ({ price, depositPct }) =>
  formatAmount(applyDepositPct(parseDecimal(price), parseDecimal(depositPct)));

export const isCashPurchase = ({ depositPct }) => parseDecimal(depositPct) === HUNDRED;

/** Returns the shortest percentage from which `calculateDeposit` reproduces `deposit` exactly. */
export function calculateDepositPct({ price, deposit }) {
  const priceValue = parseDecimal(price);
  const depositValue = parseDecimal(deposit);
  const exactPct = divide(100n * depositValue, priceValue);
  let digits = 0;
  while (
    digits < BUDGET_LIMITS.depositPct.maxDigits &&
    applyDepositPct(priceValue, roundHalfUp(exactPct, digits)) !== depositValue
  ) {
    digits += 1;
  }
  return formatTrimmed(exactPct, digits);
}
