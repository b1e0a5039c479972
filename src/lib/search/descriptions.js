/** Returns "Cheadle" for "Cheadle, Stockport". */
export function getShortAreaName(area) {
  return area.split(',')[0].trim() || area;
}

/** Returns null without price bounds. `formatAmount` is the result of `useMoneyFormat`. */
export function describePriceRange({ minPrice, maxPrice, currency }, { t, formatAmount }) {
  const [min, max] = [minPrice, maxPrice].map(
    (price) => price && formatAmount(price, { currency }),
  );
  if (min && max) return t('browse:price.between', { min, max });
  if (max) return t('browse:price.upTo', { max });
  return min && t('browse:price.from', { min });
}

export function describeMinBeds(minBeds, t) {
  return minBeds ? t('browse:beds.atLeast', { minBeds }) : null;
}

export function describeType(type, t) {
  return type && t(`browse:type.plural.${type}`);
}

/** Returns the filters other than the area, such as `['Flats', '2+ beds', 'Up to £250,000']`. */
export function listFilterDescriptions(criteria, { t, formatAmount }) {
  return [
    describeType(criteria.type, t),
    describeMinBeds(criteria.minBeds, t),
    describePriceRange(criteria, { t, formatAmount }),
  ].filter(Boolean);
}
