import {
  buildRegionChange,
  buildScenarioFields,
  calculateResults,
  restoreScenarioFields,
} from '../../src/lib/money';
import { buildBudget, DOWNSIZER, FIRST_TIME_BUYER, INVESTOR, MOVER, RULES } from './fixtures';

test.each([
  ['england', FIRST_TIME_BUYER, '10'],
  ['england', MOVER, '10'],
  ['england', DOWNSIZER, '100'],
  ['england', INVESTOR, '25'],
  ['ireland', INVESTOR, '30'],
])('the default deposit in %s for %j is %s', (region, buyer, expected) => {
  expect(buildBudget({ region }, buyer).depositPct).toBe(expected);
});

test.each([
  [false, true],
  [true, false],
])('an investor with firstPurchase %s has isAdditionalProperty %s', (firstPurchase, expected) => {
  expect(buildBudget({}, { ...INVESTOR, firstPurchase }).isAdditionalProperty).toBe(expected);
});

test.each([
  ['investor', {}, { ...INVESTOR, firstPurchase: true }],
  ['partner', {}, { ...FIRST_TIME_BUYER, hasPartnerOwnedBefore: true }],
  ['additionalProperty', { isAdditionalProperty: true }, FIRST_TIME_BUYER],
  ['homeToSell', { hasHomeToSell: true }, FIRST_TIME_BUYER],
])('the %s blocker overrides a stored first-time flag', (firstTimeBlocker, fields, buyer) => {
  const budget = buildBudget({ ...fields, isFirstTimeBuyer: true }, buyer);

  expect(budget).toMatchObject({ isFirstTimeBuyer: false, firstTimeBlocker });
});

test('available cash includes the sale, less the mortgage and estimated selling costs', () => {
  const fields = { savings: '10000', salePrice: '200000', mortgageOwed: '120000' };

  expect(buildBudget(fields, MOVER)).toMatchObject({
    sellingCosts: '3540',
    availableCash: '86460.00',
  });
});

test('available cash ignores a sale price when there is no home to sell', () => {
  const fields = { savings: '10000', salePrice: '200000', hasHomeToSell: false };

  expect(buildBudget(fields, MOVER).availableCash).toBe('10000.00');
});

test('a region change within a currency keeps the typed fees', () => {
  expect(buildRegionChange(RULES.england, RULES.wales)).toEqual({ region: 'wales' });
});

test('a region change across currencies resets the fees and the rate', () => {
  expect(buildRegionChange(RULES.england, RULES.ireland)).toMatchObject({
    region: 'ireland',
    legalFee: null,
    ratePct: null,
  });
});

describe('a restored scenario', () => {
  const budget = buildBudget({ price: '300000', legalFee: '1200' });
  const scenario = buildScenarioFields(budget, calculateResults(budget, RULES.england));
  const restoreScenario = (regionRules) =>
    restoreScenarioFields(scenario, {
      buyer: FIRST_TIME_BUYER,
      regionRules,
      currentCurrency: 'GBP',
    });

  test('resolves to the budget that was saved', () => {
    const fields = restoreScenario(RULES.england);

    expect(buildBudget(fields)).toEqual(budget);
  });

  test('keeps its rate after the default rate changes', () => {
    const laterRules = { ...RULES.england, defaultRatePct: '3' };

    expect(restoreScenario(laterRules).ratePct).toBe('5.9');
  });
});
