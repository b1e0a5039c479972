import { isFieldApplicable, listUnknownFields } from '../homes';
import { compareDecimals, multiplyAmount } from '../money';

const QUESTION_FIELDS = [
  'type',
  'bedrooms',
  'bathrooms',
  'floorAreaSqm',
  'tenure',
  'leaseYears',
  'serviceCharge',
  'groundRent',
  'councilTax',
  'energyRating',
];

const SHORT_LEASE_YEARS = 85;

/** Scales the charge up rather than the price down, so that no rounding moves the threshold. */
const exceedsShare = (charge, price, divisor) =>
  compareDecimals(multiplyAmount(charge, divisor), price) > 0;

const WARNING_PREDICATES = {
  leaseYears: (years) => years < SHORT_LEASE_YEARS,
  groundRent: (groundRent, price) => exceedsShare(groundRent, price, '1000'),
  serviceCharge: (serviceCharge, price) => exceedsShare(serviceCharge, price, '100'),
};

function listWarningFields({ home, pricing }) {
  return Object.keys(WARNING_PREDICATES).filter(
    (field) =>
      home[field] !== null &&
      isFieldApplicable(home, field) &&
      WARNING_PREDICATES[field](home[field], pricing.price),
  );
}

function describeWarning(field, { home, pricing }, { t, formatMoney }) {
  const value =
    field === 'leaseYears'
      ? t('homes:facts.years', { count: home.leaseYears })
      : formatMoney(home[field], { currency: pricing.currency });
  return t(`compare:warnings.${field}`, { value, minYears: SHORT_LEASE_YEARS });
}

/** Returns the home's `warnings` and its `questions` about unknown facts, each as `{field, text}`. */
export function buildAgentChecklist(entry, context) {
  const { localTaxName, energyRatingName } = entry.rules;
  return {
    warnings: listWarningFields(entry).map((field) => ({
      field,
      text: describeWarning(field, entry, context),
    })),
    questions: listUnknownFields(entry.home, QUESTION_FIELDS).map((field) => ({
      field,
      text: context.t(`compare:questions.${field}`, { localTaxName, energyRatingName }),
    })),
  };
}
