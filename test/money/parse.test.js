import fc from 'fast-check';

import {
  formatMoney,
  formatNumber,
  formatPercent,
  parseAmount,
  parsePercent,
  readAmount,
  readInteger,
  readPercent,
} from '../../src/lib/money';
import { PROPERTY_TEST_OPTIONS } from './fixtures';

const FUZZ_OPTIONS = { ...PROPERTY_TEST_OPTIONS, numRuns: 3000 };
const numberLikeText = fc.string({ unit: fc.constantFrom(...'0011259.., £€kme-%'), maxLength: 30 });
const anyText = fc.oneof(numberLikeText, fc.string({ unit: 'binary' }));
const amounts = fc.integer({ min: 0, max: 1e10 }).map((pence) => (pence / 100).toFixed(2));

describe('readAmount', () => {
  test.each([
    ['1.250.000', '1250000'],
    ['300\u00a0000', '300000'],
    ['\u202a£325,000\u202c', '325000'],
    ['GBP 1,200', '1200'],
    ['450 000,00 €', '450000'],
    ['£1.125M', '1125000'],
    ['300,000.', '300000'],
  ])('reads %s as %s', (text, expected) => {
    expect(readAmount(text).value).toBe(expected);
  });

  test.each([
    ['300.000', 'ambiguous'],
    ['£-500', 'negative'],
    ['1E5', 'exponent'],
    ['12,34,5', 'grouping'],
    ['1250,500', 'grouping'],
    ['1000.999', 'tooManyDecimals'],
    ['1.2345678k', 'tooManyDecimals'],
    ['1,250,0', 'incomplete'],
    ['$500', 'notNumber'],
    ['9'.repeat(25), 'tooLong'],
  ])('refuses %s as %s', (text, reason) => {
    expect(readAmount(text)).toMatchObject({ value: null, reason });
  });

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom('symbol', 'code'), (amount, currencyFormat) => {
        const text = formatMoney(amount, { currencyFormat, showPence: true });
        expect(parseAmount(text)).toBe(formatNumber(amount));
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  test('treats every prefix of a formatted amount as valid or incomplete', () => {
    fc.assert(
      fc.property(amounts, fc.nat(), (amount, offset) => {
        const text = formatMoney(amount, { showPence: true });
        const { reason } = readAmount(text.slice(0, 1 + (offset % text.length)));
        expect([undefined, 'incomplete']).toContain(reason);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});

test.each([
  ['readAmount', readAmount, /^(0|[1-9]\d*)(\.\d{1,2})?$/],
  ['readPercent', readPercent, /^(0|[1-9]\d*)(\.\d+)?$/],
  ['readInteger', readInteger, /^(0|[1-9]\d*)$/],
])('%s returns a canonical decimal or a reason for any text', (_, readText, pattern) => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { value, reason } = readText(text);
      expect(value ?? reason).toMatch(value === null ? /^[a-z]+$/i : pattern);
    }),
    FUZZ_OPTIONS,
  );
});

test('parsePercent reads a comma before three digits as a decimal separator', () => {
  expect(parsePercent('4,125 %')).toBe('4.125');
});

test('readInteger refuses a fraction', () => {
  expect(readInteger('25.5').reason).toBe('notWhole');
});

describe('formatMoney', () => {
  test.each([
    ['100000000', {}, '£100,000,000'],
    ['1625.50', {}, '£1,626'],
    ['450.5', { showPence: true }, '£450.50'],
    ['-2750', { currency: 'EUR' }, '−€2,750'],
    ['-0.4', {}, '£0'],
    ['1250', { currencyFormat: 'code' }, 'GBP\u00a01,250'],
    [null, {}, '—'],
  ])('formats %s with %j as %s', (amount, options, expected) => {
    expect(formatMoney(amount, options)).toBe(expected);
  });

  test('throws on a Number', () => {
    expect(() => formatMoney(0.1)).toThrow(TypeError);
  });
});

test.each([
  ['100', '100%'],
  ['0', '0%'],
  ['9.230769', '9.23%'],
])('formatPercent formats %s as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});
