import { AMOUNT_LIMITS, PRICE_LIMITS } from '../money';

export const HOME_TYPES = ['house', 'flat', 'bungalow', 'other'];

export const TENURES = ['freehold', 'leasehold', 'share_of_freehold'];

export const STATUSES = ['interested', 'viewing_booked', 'viewed', 'offer_made', 'rejected'];

export const FEATURES = [
  'garden',
  'parking',
  'period_features',
  'near_station',
  'near_schools',
  'quiet_street',
  'home_office',
  'chain_free',
  'step_free',
  'balcony',
];

/** Keyed by `regionRules.energyRatingName`. Within a scheme, alphabetical order is best first. */
export const ENERGY_RATINGS = {
  EPC: 'A B C D E F G'.split(' '),
  BER: 'A1 A2 A3 B1 B2 B3 C1 C2 C3 D1 D2 E1 E2 F G'.split(' '),
};

export const MAX_RATING = 5;

export const MAX_PHOTO_COUNT = 20;

export const MAX_SAVED_HOME_COUNT = 1000;

export const REQUIRED_FIELDS = ['address', 'price', 'region'];

export const TEXT_LIMITS = { address: 200, area: 100, listingUrl: 2000, notes: 5000 };

export const NUMBER_LIMITS = {
  price: PRICE_LIMITS,
  offerPrice: PRICE_LIMITS,
  bedrooms: { min: 0, max: 50 },
  bathrooms: { min: 0, max: 50 },
  floorAreaSqm: { min: '1', max: '10000', maxDigits: 2 },
  leaseYears: { min: 0, max: 9999 },
  serviceCharge: AMOUNT_LIMITS,
  groundRent: AMOUNT_LIMITS,
  councilTax: AMOUNT_LIMITS,
  expectedRent: AMOUNT_LIMITS,
};

/** The property fields that a saved home can override. */
export const PROPERTY_FIELDS = [
  ...REQUIRED_FIELDS,
  'area',
  'bedrooms',
  'bathrooms',
  'type',
  'floorAreaSqm',
  'tenure',
  'leaseYears',
  'serviceCharge',
  'groundRent',
  'councilTax',
  'energyRating',
  'isNewBuild',
  'features',
  'listingUrl',
];

/** Every field that a buyer edits on a home. */
export const EDITABLE_FIELDS = [...PROPERTY_FIELDS, 'offerPrice', 'expectedRent', 'notes'];

const LEASE_FIELDS = ['leaseYears', 'groundRent'];

/** A freehold has no lease, and therefore no ground rent. Every other field always applies. */
export function isFieldApplicable(home, field) {
  return home.tenure !== 'freehold' || !LEASE_FIELDS.includes(field);
}

export function listUnknownFields(home, fields) {
  return fields.filter((field) => home[field] === null && isFieldApplicable(home, field));
}
