import {
  applyPercent,
  formatAmount,
  formatTrimmed,
  HUNDRED,
  min,
  parseDecimal,
  sum,
} from './decimal';
import { getTaxRules } from './taxRules';

// Caps and minimum prices are inclusive, and are tested against the unrounded price.
const reachesMinPrice = (price, surcharge) => Boolean(surcharge) && price >= surcharge.minPrice;
const isWithinCap = (price, cap) => cap === null || price <= cap;

function chooseSchedule(price, purchase, rules) {
  if (purchase.isAdditionalProperty && reachesMinPrice(price, rules.additionalProperty)) {
    return { name: 'additional', bands: rules.additionalProperty.bands ?? rules.standardBands };
  }
  const hasRelief =
    purchase.isFirstTimeBuyer &&
    !purchase.isAdditionalProperty &&
    rules.firstTimeBands &&
    isWithinCap(price, rules.firstTimePriceCap);
  return hasRelief
    ? { name: 'first_time', bands: rules.firstTimeBands }
    : { name: 'standard', bands: rules.standardBands };
}

function listSurchargeRates(price, purchase, rules, schedule) {
  const rates = [];
  if (schedule.name === 'additional' && rules.additionalProperty.ratePct !== null) {
    rates.push({ kind: 'additional', ratePct: rules.additionalProperty.ratePct });
  }
  if (purchase.isNonResident && reachesMinPrice(price, rules.nonResident)) {
    rates.push({ kind: 'non_resident', ratePct: rules.nonResident.ratePct });
  }
  return rates;
}

/** Assesses the tax on the decimal `price`. Every amount in the result is a decimal. */
export function assessTax(price, purchase, regionRules) {
  const rules = getTaxRules(regionRules);
  const excludesVat = Boolean(purchase.isNewBuild) && rules.newBuildVatPct !== null;
  const netPrice = excludesVat ? (price * HUNDRED) / (HUNDRED + rules.newBuildVatPct) : price;
  const taxablePrice = rules.roundPrice(netPrice);
  const schedule = chooseSchedule(price, purchase, rules);

  const bands = schedule.bands
    .filter((band) => taxablePrice > band.from)
    .map((band) => {
      const taxableAmount = min(taxablePrice, band.to ?? taxablePrice) - band.from;
      return { band, taxableAmount, tax: applyPercent(taxableAmount, band.ratePct) };
    });
  const surcharges = listSurchargeRates(price, purchase, rules, schedule).map((rate) => ({
    ...rate,
    tax: applyPercent(taxablePrice, rate.ratePct),
  }));

  const unroundedTotal = sum(bands.concat(surcharges).map((line) => line.tax));
  const total = rules.roundTotal(unroundedTotal);
  return { total, unroundedTotal, schedule, taxablePrice, excludesVat, bands, surcharges };
}

/**
 * Returns the transfer tax with its workings. `schedule` is standard, first_time or additional;
 * `bands` holds only the bands that the price reaches.
 */
export function calculateTransferTax(purchase, regionRules) {
  const assessment = assessTax(parseDecimal(purchase.price), purchase, regionRules);
  const total = formatAmount(assessment.total);
  return {
    total,
    isRounded: total !== formatAmount(assessment.unroundedTotal),
    schedule: assessment.schedule.name,
    taxablePrice: formatAmount(assessment.taxablePrice),
    excludesVat: assessment.excludesVat,
    bands: assessment.bands.map(({ band, taxableAmount, tax }) => ({
      ...band.source,
      taxableAmount: formatAmount(taxableAmount),
      tax: formatAmount(tax),
    })),
    surcharges: assessment.surcharges.map(({ kind, ratePct, tax }) => ({
      kind,
      ratePct: formatTrimmed(ratePct),
      tax: formatAmount(tax),
    })),
  };
}
