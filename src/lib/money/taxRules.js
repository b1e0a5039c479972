import { parseDecimal, roundDown, roundHalfUp } from './decimal';

const ROUNDING_FUNCTIONS = { down: roundDown, half_up: roundHalfUp };
const DEFAULT_ROUNDING = { totalDigits: 2, mode: 'half_up' };

const parsedRulesCache = new WeakMap();

const parseOptional = (text) => (text == null ? null : parseDecimal(text));

const parseBands = (bands) =>
  bands?.map((band) => ({
    source: band,
    from: parseDecimal(band.from),
    to: parseOptional(band.to),
    ratePct: parseDecimal(band.ratePct),
  }));

const parseSurcharge = (surcharge) =>
  surcharge && {
    minPrice: parseDecimal(surcharge.minPrice),
    ratePct: parseOptional(surcharge.surchargePct),
    bands: parseBands(surcharge.bands),
  };

function parseTaxRules(regionRules) {
  const { priceDigits, totalDigits, mode } = regionRules.rounding ?? DEFAULT_ROUNDING;
  return {
    standardBands: parseBands(regionRules.taxBands),
    firstTimeBands: parseBands(regionRules.firstTimeBands),
    firstTimePriceCap: parseOptional(regionRules.firstTimePriceCap),
    additionalProperty: parseSurcharge(regionRules.additionalProperty),
    nonResident: parseSurcharge(regionRules.nonResident),
    newBuildVatPct: parseOptional(regionRules.newBuildVatPct),
    roundPrice: (price) => (priceDigits == null ? price : roundDown(price, priceDigits)),
    roundTotal: (total) => ROUNDING_FUNCTIONS[mode](total, totalDigits),
  };
}

/** Returns the tax part of `regionRules` as decimals. Cached, as `regionRules` is immutable. */
export function getTaxRules(regionRules) {
  if (!parsedRulesCache.has(regionRules)) {
    parsedRulesCache.set(regionRules, parseTaxRules(regionRules));
  }
  return parsedRulesCache.get(regionRules);
}
