import fc from 'fast-check';

import {
  assessBudget,
  calculateCosts,
  createHomePricer,
  isNegative,
  isPositive,
} from '../../src/lib/money';
import {
  buildBudget,
  COUPLE_FIELDS,
  FIRST_TIME_BUYER,
  MOVER,
  PROPERTY_TEST_OPTIONS,
  RULES,
} from './fixtures';

const generateDecimal = (max) =>
  fc.integer({ min: 0, max: max * 100 }).map((hundredths) => (hundredths / 100).toFixed(2));

const budgetFields = fc.record({
  region: fc.constantFrom(...Object.keys(RULES)),
  income: generateDecimal(400000),
  monthlyCommitments: generateDecimal(3000),
  savings: generateDecimal(600000),
  depositPct: fc.oneof(generateDecimal(100), fc.constantFrom('0', '10', '100')),
  isFirstTimeBuyer: fc.boolean(),
  isAdditionalProperty: fc.boolean(),
  isNonResident: fc.boolean(),
  isNewBuild: fc.boolean(),
});

const assessFields = (fields, buyer) => assessBudget(buildBudget(fields, buyer), RULES.england);

function priceHome(home, storedFields = COUPLE_FIELDS) {
  const context = { storedFields, buyer: FIRST_TIME_BUYER, budgetRules: RULES.england };
  return createHomePricer({ ...context, rulesByRegion: RULES })({ region: 'england', ...home });
}

test('Costs at the price after tax and fees never exceeds the available cash', () => {
  fc.assert(
    fc.property(budgetFields, (fields) => {
      const rules = RULES[fields.region];
      const { priceAfterCosts } = assessBudget(buildBudget(fields), rules);
      fc.pre(isPositive(priceAfterCosts));
      const costs = calculateCosts(buildBudget({ ...fields, price: priceAfterCosts }), rules);
      expect(isNegative(costs.cashBalance)).toBe(false);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test.each([{ income: '40000' }, { savings: '40000' }])('%j alone gives no result', (fields) => {
  expect(assessFields(fields)).toBeNull();
});

test('savings of 0 count as entered', () => {
  expect(assessFields({ income: '40000', savings: '0' }).priceAfterCosts).toBe('0');
});

test('a cash buyer needs no income', () => {
  expect(assessFields({ savings: '200000', depositPct: '100' }).maxPrice).toBe('200000');
});

test('negative equity gives limits of 0', () => {
  const fields = { income: '60000', savings: '0', salePrice: '150000', mortgageOwed: '170000' };

  expect(assessFields(fields, MOVER)).toMatchObject({ maxPrice: '0', maxFundablePrice: '0' });
});

describe('home pricer', () => {
  test.each([
    ['337500', { status: 'within_budget', overBy: null }],
    ['346670', { status: 'within_reach', overBy: '9170.00' }],
    ['346671', { status: 'over_budget', overBy: '9171.00' }],
  ])('classifies %s as %j', (price, expected) => {
    expect(priceHome({ price }).badge).toEqual(expected);
  });

  test('gives no badge until income and savings are entered', () => {
    expect(priceHome({ price: '300000' }, {}).badge).toBeNull();
  });

  test('prefers the offer price', () => {
    expect(priceHome({ price: '335000', offerPrice: '325000' }).totalCash).toBe('36750.00');
  });

  test('taxes a home by its own region', () => {
    expect(priceHome({ price: '325000', region: 'wales' }).tax).toBe('6000.00');
  });

  test('does not call a home within budget when its own tax leaves a shortfall', () => {
    const pricing = priceHome({ price: '335000', region: 'wales' });

    expect([pricing.cashBalance, pricing.badge.status]).toEqual(['-3100.00', 'over_budget']);
  });

  test('gives only the price and tax of a home in another currency', () => {
    expect(priceHome({ price: '300000', region: 'ireland' })).toMatchObject({
      currency: 'EUR',
      tax: '3000.00',
      totalCash: null,
      monthlyPayment: null,
      badge: null,
    });
  });
});
