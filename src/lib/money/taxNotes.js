import { applyPercent, formatAmount, parseDecimal } from './decimal';
import { assessTax } from './transferTax';

/** A price up to this percentage of the first-time cap counts as just above the cap. */
const CAP_PROXIMITY_PCT = parseDecimal('110');

const formatIfPositive = (amount) => (amount > 0n ? formatAmount(amount) : null);

function calculateCapStep(price, tax, purchase, regionRules) {
  if (!purchase.isFirstTimeBuyer || regionRules.firstTimePriceCap == null) return null;
  const cap = parseDecimal(regionRules.firstTimePriceCap);
  if (price <= cap || price > applyPercent(cap, CAP_PROXIMITY_PCT)) return null;
  const taxAtCap = assessTax(cap, purchase, regionRules).total;
  return {
    cap: regionRules.firstTimePriceCap,
    taxAtCap: formatAmount(taxAtCap),
    extraTax: formatAmount(tax - taxAtCap),
  };
}

/** Returns what relief, the additional rate and the relief cap change; each is null if nothing. */
export function calculateTaxNotes(purchase, regionRules) {
  const price = parseDecimal(purchase.price);
  const calculateTotal = (overrides) =>
    assessTax(price, { ...purchase, ...overrides }, regionRules).total;
  const tax = calculateTotal({});
  const standardTax = calculateTotal({ isFirstTimeBuyer: false, isAdditionalProperty: false });
  return {
    reliefSaving: formatIfPositive(standardTax - tax),
    additionalTax: formatIfPositive(tax - standardTax),
    capStep: calculateCapStep(price, tax, purchase, regionRules),
  };
}
