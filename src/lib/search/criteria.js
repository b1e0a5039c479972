import { compareDecimals } from '../money';

/**
 * @typedef {object} Criteria The filters of Browse and of an alert. Null matches every listing.
 * @property {string | null} area "Town" or "Area, Town".
 * @property {'GBP' | 'EUR'} currency Of the listings, and of both price bounds.
 * @property {string | null} minPrice
 * @property {string | null} maxPrice
 * @property {number | null} minBeds
 * @property {string | null} type
 */

export const NO_FILTERS = { area: null, minPrice: null, maxPrice: null, minBeds: null, type: null };

export const MIN_BEDS_OPTIONS = [1, 2, 3, 4, 5];

export const MAX_AREA_LENGTH = 202;

export function hasFilters(criteria) {
  return Object.keys(NO_FILTERS).some((name) => criteria[name] !== null);
}

/** Clears the price bounds when the currency changes, because nothing is converted. */
export function changeArea(criteria, { area, currency }) {
  const priceBounds = currency === criteria.currency ? {} : { minPrice: null, maxPrice: null };
  return { ...criteria, ...priceBounds, area, currency };
}

/** Criteria without an area follow `budgetCurrency`, which may have changed since they were set. */
export function resolveCriteria(storedCriteria, budgetCurrency) {
  const criteria = { ...NO_FILTERS, ...storedCriteria };
  return criteria.area ? criteria : changeArea(criteria, { area: null, currency: budgetCurrency });
}

export function isPriceRangeValid({ minPrice, maxPrice }) {
  return minPrice === null || maxPrice === null || compareDecimals(minPrice, maxPrice) <= 0;
}

/** Fills an unset maximum with `budgetPrice`, unless that is null or below the minimum. */
export function suggestMaxPrice(criteria, budgetPrice) {
  const suggested = { ...criteria, maxPrice: criteria.maxPrice ?? budgetPrice };
  return isPriceRangeValid(suggested) ? suggested : criteria;
}
