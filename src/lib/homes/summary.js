import { formatNumber } from '../money';

const joinKnownParts = (parts) => parts.filter(Boolean).join(' · ');

/** Returns "3 bed house", as much of it as is known, or null. */
function describeKind({ bedrooms, type }, t) {
  if (bedrooms === 0) return t('homes:facts.studio');
  if (!bedrooms) return type && t(`homes:type.${type}`);
  const typeName = t(`homes:typeInSummary.${type ?? 'other'}`);
  return t('homes:facts.bedsAndType', { count: bedrooms, type: typeName });
}

export function formatFloorArea(floorAreaSqm, t) {
  return t('homes:facts.floorArea', { area: formatNumber(floorAreaSqm, 1) });
}

/** Returns "3 bed house · 92 m² · Freehold", without the parts that are unknown. */
export function describeHome(home, t) {
  return joinKnownParts([
    describeKind(home, t),
    home.floorAreaSqm && formatFloorArea(home.floorAreaSqm, t),
    home.tenure && t(`homes:tenure.${home.tenure}`),
  ]);
}

/** Returns "3 bed house · Heaton Moor", without the parts that are unknown. */
export function describeHomeAndArea(home, t) {
  return joinKnownParts([describeKind(home, t), home.area]);
}
