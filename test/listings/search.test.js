import {
  changeArea,
  flattenPages,
  NO_FILTERS,
  resolveCriteria,
  suggestMaxPrice,
} from '../../src/lib/search';

const CRITERIA = { ...NO_FILTERS, currency: 'GBP', minPrice: '200000' };

test('keeps the price bounds for an area in the same currency', () => {
  expect(changeArea(CRITERIA, { area: 'Leeds', currency: 'GBP' }).minPrice).toBe('200000');
});

test('clears the price bounds for an area in another currency', () => {
  expect(changeArea(CRITERIA, { area: 'Cork', currency: 'EUR' }).minPrice).toBeNull();
});

test('follows the budget currency when there is no area', () => {
  expect(resolveCriteria(CRITERIA, 'EUR')).toEqual({ ...NO_FILTERS, currency: 'EUR' });
});

test('keeps the currency of a stored area', () => {
  expect(resolveCriteria({ ...CRITERIA, area: 'Leeds' }, 'EUR').currency).toBe('GBP');
});

test.each([
  ['fills an unset maximum', {}, '300000', '300000'],
  ['keeps a chosen maximum', { maxPrice: '250000' }, '300000', '250000'],
  ['ignores a budget below the minimum', {}, '150000', null],
])('the suggested price %s', (_name, overrides, budgetPrice, expected) => {
  expect(suggestMaxPrice({ ...CRITERIA, ...overrides }, budgetPrice).maxPrice).toBe(expected);
});

test('lists a listing once when it is on two pages', () => {
  const pages = [{ items: [{ id: 'a' }, { id: 'b' }] }, { items: [{ id: 'b' }, { id: 'c' }] }];

  expect(flattenPages(pages).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
