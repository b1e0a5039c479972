import {
  calculateAffordability,
  calculateMonthlyPayment,
  calculateTransferTax,
  formatNumber,
  parseAmount,
  parsePercent,
} from '../../src/lib/money';
import cases from './boundaryCases.json';
import { RULES } from './fixtures';

const normalizeDecimal = (value) => value && formatNumber(value);

test.each(cases.transferTax)('tax case $#: $input.price in $region', (testCase) => {
  const { total } = calculateTransferTax(testCase.input, RULES[testCase.region]);

  expect(normalizeDecimal(total)).toBe(normalizeDecimal(testCase.expected));
});

test.each(cases.monthlyPayment)('payment on $input.loan at $input.ratePct', (testCase) => {
  expect(calculateMonthlyPayment(testCase.input)).toBe(testCase.expected);
});

test.each(cases.affordability)('affordability case $# in $region', (testCase) => {
  const affordability = calculateAffordability(testCase.input, RULES[testCase.region]);

  expect(affordability).toMatchObject(testCase.expected);
});

test.each(cases.amountText)('parseAmount($input) is $expected', ({ input, expected }) => {
  expect(parseAmount(input)).toBe(normalizeDecimal(expected));
});

test.each(cases.percentText)('parsePercent($input) is $expected', ({ input, expected }) => {
  expect(parsePercent(input)).toBe(expected);
});
