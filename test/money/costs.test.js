import fc from 'fast-check';

import {
  addAmounts,
  buildPaymentTimeline,
  calculateCosts,
  calculateDeposit,
  calculateDepositPct,
  calculateTaxNotes,
  calculateTransferTax,
} from '../../src/lib/money';
import { buildBudget, COUPLE_FIELDS, MOVER, PROPERTY_TEST_OPTIONS, RULES } from './fixtures';

const formatPence = (pence) => (pence / 100).toFixed(2);

function buildTimeline(fields) {
  const budget = buildBudget(fields);
  const rules = RULES[budget.region];
  return buildPaymentTimeline(budget, calculateCosts(budget, rules), rules);
}

test('total cash is the deposit, the tax and every fee', () => {
  const budget = buildBudget({ ...COUPLE_FIELDS, otherCosts: '999' });

  expect(calculateCosts(budget, RULES.england)).toMatchObject({
    deposit: '32500.00',
    loan: '292500.00',
    totalCash: '37749.00',
    cashBalance: '2251.00',
  });
});

test('the cash balance is null until savings are entered', () => {
  expect(calculateCosts(buildBudget({ price: '325000' }), RULES.england).cashBalance).toBeNull();
});

test('a typed deposit amount survives being stored as a percentage', () => {
  const purchases = fc
    .integer({ min: 1, max: 1e10 })
    .chain((pence) => fc.tuple(fc.constant(pence), fc.integer({ min: 0, max: pence })));
  fc.assert(
    fc.property(purchases, (purchase) => {
      const [price, deposit] = purchase.map(formatPence);
      const depositPct = calculateDepositPct({ price, deposit });
      expect(calculateDeposit({ price, depositPct })).toBe(deposit);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

describe('tax workings', () => {
  test('list only the bands that the price reaches', () => {
    const { bands } = calculateTransferTax({ price: '250000' }, RULES.england);

    expect(bands.map((band) => band.tax)).toEqual(['0.00', '2500.00']);
  });

  test('never combine first-time relief with the additional rate', () => {
    const purchase = { price: '300000', isFirstTimeBuyer: true, isAdditionalProperty: true };

    expect(calculateTransferTax(purchase, RULES.england)).toMatchObject({
      schedule: 'additional',
      total: '20000.00',
    });
  });

  test('give the step just above the first-time cap', () => {
    const { capStep } = calculateTaxNotes(buildBudget({ price: '500001' }), RULES.england);

    expect(capStep).toEqual({ cap: '500000', taxAtCap: '10000.00', extraTax: '5000.00' });
  });

  test.each(['500000', '800000'])('give no cap step at %s', (price) => {
    expect(calculateTaxNotes(buildBudget({ price }), RULES.england).capStep).toBeNull();
  });

  test('derive the surcharge of a region that has its own higher bands', () => {
    const budget = buildBudget({ price: '300000', isAdditionalProperty: true }, MOVER);

    expect(calculateTaxNotes(budget, RULES.wales).additionalTax).toBe('15450.00');
  });
});

describe('payment timeline', () => {
  test('splits a deposit above 10% between exchange and completion', () => {
    const timeline = buildTimeline({ ...COUPLE_FIELDS, depositPct: '20' });

    expect(timeline.map(({ event, amount }) => [event, amount])).toEqual([
      ['offer_accepted', '600.00'],
      ['exchange', '32500.00'],
      ['completion', '35250.00'],
      ['moving_day', '900.00'],
    ]);
  });

  test('omits an event with nothing to pay', () => {
    const timeline = buildTimeline({ price: '200000', region: 'scotland' });

    expect(timeline.map((step) => step.event)).toEqual(['settlement', 'moving_day']);
  });

  test.each(Object.keys(RULES))('sums to the total cash in %s', (region) => {
    const fields = { ...COUPLE_FIELDS, region, depositPct: '17.5', otherCosts: '999.99' };

    const amounts = buildTimeline(fields).map((step) => step.amount);

    expect(addAmounts(...amounts)).toBe(
      calculateCosts(buildBudget(fields), RULES[region]).totalCash,
    );
  });
});
