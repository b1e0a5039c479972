import { addAmounts, divideAmount, isPositive } from '../money';
import { isFieldApplicable, listUnknownFields } from './fields';

const CHARGE_FIELDS = ['serviceCharge', 'groundRent'];

/**
 * @typedef {object} MonthlySum
 * @property {string | null} amount The sum of the known parts; null when no part is known.
 * @property {string[]} unknownFields When not empty, `amount` is a lower bound.
 */

function sumAnnualFields(home, fields) {
  const knownAmounts = fields
    .filter((field) => home[field] !== null && isFieldApplicable(home, field))
    .map((field) => home[field]);
  return {
    amount: knownAmounts.length > 0 ? divideAmount(addAmounts(...knownAmounts), '12') : null,
    unknownFields: listUnknownFields(home, fields),
  };
}

/**
 * Returns a `MonthlySum` for each of `charges`, `councilTax`, `total` and `stressedTotal`, or null
 * for a home in another currency than the budget. `pricing` comes from the home pricer.
 */
export function calculateMonthlyCosts(home, pricing) {
  if (pricing.isOtherCurrency) return null;
  const charges = sumAnnualFields(home, CHARGE_FIELDS);
  const councilTax = sumAnnualFields(home, ['councilTax']);
  const unknownFields = [...charges.unknownFields, ...councilTax.unknownFields];

  function addRunningCosts(payment) {
    const amount = addAmounts(payment, charges.amount ?? '0', councilTax.amount ?? '0');
    // With no mortgage, a lower bound of 0 would only be a missing value shown as 0.
    const isKnown = isPositive(amount) || unknownFields.length === 0;
    return { amount: isKnown ? amount : null, unknownFields };
  }

  return {
    charges,
    councilTax,
    total: addRunningCosts(pricing.monthlyPayment),
    stressedTotal: addRunningCosts(pricing.stressedPayment),
  };
}
