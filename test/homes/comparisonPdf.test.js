import { renderComparisonPdf } from '../../src/lib/compare';
import { i18n } from '../../src/locales';
import { compareHomes } from './compareHomes';
import { ALDER, LINDEN, MILL } from './fixtures';

const renderPdf = (homes, options) =>
  renderComparisonPdf(compareHomes(homes, options), { date: '10 January 2027', t: i18n.t });

test.each([
  '14 Alder Road, Heaton Moor',
  '£36,750',
  '10% deposit, at 4.5% over 25 years',
  'What is the EPC rating?',
  'no financial, legal or tax advice',
])('contains %j', (text) => {
  expect(renderPdf([ALDER, LINDEN])).toContain(text);
});

test('does not depend on savings or income', () => {
  const budgetFields = { savings: '1000', income: '12000', takeHomePay: '900' };

  expect(renderPdf([ALDER, MILL], { budgetFields })).toBe(renderPdf([ALDER, MILL]));
});

test('does not depend on notes', () => {
  expect(renderPdf([{ ...ALDER, notes: 'We could go to £340k' }, MILL])).toBe(
    renderPdf([ALDER, MILL]),
  );
});

test('escapes an address', () => {
  const pdf = renderPdf([{ ...LINDEN, address: '<b>Rose & Crown</b>' }, MILL]);

  expect(pdf).toContain('&lt;b&gt;Rose &amp; Crown&lt;/b&gt;');
  expect(pdf).not.toContain('<b>');
});
