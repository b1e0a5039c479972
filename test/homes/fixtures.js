export const ALDER_ID = '00000000-0000-4000-8000-0000000000a1';
export const LINDEN_ID = '00000000-0000-4000-8000-0000000000a2';
export const MILL_ID = '00000000-0000-4000-8000-0000000000a3';

const FREEHOLD_HOUSE = { region: 'england', type: 'house', tenure: 'freehold', serviceCharge: '0' };

export const ALDER = {
  ...FREEHOLD_HOUSE,
  address: '14 Alder Road',
  area: 'Heaton Moor',
  price: '325000',
  bedrooms: 3,
  bathrooms: 1,
  floorAreaSqm: '92',
  councilTax: '2184',
  energyRating: 'D',
  features: ['garden', 'near_station'],
};

export const LINDEN = {
  ...FREEHOLD_HOUSE,
  address: '8 Linden Avenue',
  area: 'Cheadle',
  price: '335000',
  bedrooms: 3,
  bathrooms: 2,
  floorAreaSqm: '104',
  councilTax: '2460',
  features: ['garden', 'parking'],
};

export const MILL = {
  address: '12 Weaver’s Mill',
  area: 'Reddish',
  price: '245000',
  region: 'england',
  type: 'flat',
  bedrooms: 2,
  bathrooms: 1,
  floorAreaSqm: '71',
  tenure: 'leasehold',
  leaseYears: 142,
  serviceCharge: '2020',
  groundRent: '200',
  councilTax: '1920',
  energyRating: 'B',
  features: [],
};

export const BUDGET_FIELDS = {
  legalFee: '1500',
  surveyFee: '600',
  movingCost: '900',
  savings: '40000',
  income: '75000',
  ratePct: '4.5',
};

export const THREE_HOMES = { [ALDER_ID]: ALDER, [LINDEN_ID]: LINDEN, [MILL_ID]: MILL };

export const buildHomeId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Returns the server's records for saved feed listings, which list in the order of `properties`. */
export function buildRecords({ properties = THREE_HOMES, savedHomes = {}, ...otherRecords } = {}) {
  const ids = Object.keys(properties);
  const mapIds = (buildFields) =>
    Object.fromEntries(ids.map((id, index) => [id, buildFields(id, index)]));
  return {
    budget: { current: BUDGET_FIELDS },
    property: mapIds((id) => ({ source: 'feed', ...properties[id] })),
    savedHome: mapIds((id, index) => ({
      savedAt: new Date(Date.UTC(2020, 0, 1, 0, -index)).toISOString(),
      ...savedHomes[id],
    })),
    ...otherRecords,
  };
}

/** Returns `rating` records from `[propertyId, userId, value]` tuples. */
export const buildRatings = (...ratings) =>
  Object.fromEntries(
    ratings.map(([propertyId, userId, value]) => [
      `${propertyId}:${userId}`,
      { propertyId, userId, value },
    ]),
  );
