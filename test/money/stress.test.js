import Decimal from 'decimal.js';
import fc from 'fast-check';

import { calculateMonthlyPayment, calculateStress } from '../../src/lib/money';
import { buildBudget, COUPLE_FIELDS, INVESTOR, PROPERTY_TEST_OPTIONS } from './fixtures';

const PreciseDecimal = Decimal.clone({ precision: 50 });

const runStress = (fields, buyer) =>
  calculateStress(buildBudget({ ...COUPLE_FIELDS, ...fields }, buyer), '292500');

test('the monthly payment equals the annuity formula on decimal.js', () => {
  const mortgages = fc.record({
    loan: fc.integer({ min: 1, max: 1e8 }).map(String),
    ratePct: fc.integer({ min: 1, max: 230000 }).map((units) => (units / 1e4).toFixed(4)),
    termYears: fc.integer({ min: 5, max: 40 }),
  });
  fc.assert(
    fc.property(mortgages, (mortgage) => {
      const rate = new PreciseDecimal(mortgage.ratePct).div(1200);
      const discount = rate.plus(1).pow(-12 * mortgage.termYears);
      const expected = rate.times(mortgage.loan).div(discount.neg().plus(1)).toFixed(2);
      expect(calculateMonthlyPayment(mortgage)).toBe(expected);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test('each row has the payment, the increase and the share of gross income', () => {
  expect(runStress().rows[3]).toMatchObject({
    ratePct: '7.5',
    payment: '2161.55',
    increase: '535.74',
    incomeSharePct: '33',
  });
});

test('a stressed rate may exceed 20%', () => {
  expect(runStress({ ratePct: '20' }).rows[3].ratePct).toBe('23');
});

test('no loan gives no rows', () => {
  expect(calculateStress(buildBudget(COUPLE_FIELDS), '0.00').rows).toEqual([]);
});

test('an income of 0 gives no share of income', () => {
  expect(runStress({ income: '0', partnerIncome: null }).rows[0].incomeSharePct).toBeNull();
});

test('a payment equal to the monthly limit is not over it', () => {
  const { rows } = runStress({ monthlyLimit: '1796.21' });

  expect(rows.map((row) => row.isOverLimit)).toEqual([false, false, true, true]);
});

test.each([
  ['2000', { ratePct: '6.64', headroomPoints: '2.14' }],
  ['900', { ratePct: '0', headroomPoints: '-4.5' }],
  ['100000', { ratePct: null, headroomPoints: null }],
])('a monthly limit of %s is reached at %j', (monthlyLimit, expected) => {
  expect(runStress({ monthlyLimit }).limitCrossing).toEqual(expected);
});

test('money left is take-home pay less spending and the payment', () => {
  const { rows } = runStress({ takeHomePay: '4000', otherSpending: '2000' });

  expect([rows[0].moneyLeft, rows[3].moneyLeft]).toEqual(['374.19', '-161.55']);
});

test('an interest-only payment is loan × rate ÷ 12', () => {
  expect(runStress({ isInterestOnly: true }).rows[0].payment).toBe('1096.88');
});

test('rent gives an investor a gross yield and a cash flow', () => {
  const stress = runStress({ expectedRent: '1500' }, INVESTOR);

  expect([stress.grossYieldPct, stress.rows[0].cashFlow]).toEqual(['5.5', '-125.81']);
});
