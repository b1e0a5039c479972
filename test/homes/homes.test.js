import {
  describeHome,
  formatFullAddress,
  listShortNames,
  mergeHome,
  pickChangedFields,
  validateHomeDraft,
} from '../../src/lib/homes';
import { i18n } from '../../src/locales';
import { ALDER } from './fixtures';

const validateField = (field, value) => validateHomeDraft({ [field]: value }, [field]);

describe('validateHomeDraft', () => {
  test.each([
    ['address', '  14  Alder\nRoad ', '14 Alder Road'],
    ['area', '   ', null],
    ['notes', ' Line one\nLine two\n', 'Line one\nLine two'],
    ['listingUrl', 'www.example.com/homes/14', 'https://www.example.com/homes/14'],
    ['listingUrl', 'Https://example.com/A?b=1#c', 'https://example.com/A?b=1#c'],
    ['listingUrl', 'Look at this one: https://example.com/14 (3 beds)', 'https://example.com/14'],
    ['listingUrl', ' ', null],
  ])('normalises %s %j', (field, value, expectedValue) => {
    expect(validateField(field, value)).toEqual({
      values: { [field]: expectedValue },
      errorCodes: {},
    });
  });

  test.each([
    ['address', ' ', 'required'],
    ['price', null, 'required'],
    ['listingUrl', 'the agent’s site', 'invalidUrl'],
    ['listingUrl', 'javascript:alert(1)', 'invalidUrl'],
    ['listingUrl', 'ftp://example.com/14', 'invalidUrl'],
  ])('rejects %s %j', (field, value, expectedCode) => {
    expect(validateField(field, value).errorCodes).toEqual({ [field]: expectedCode });
  });

  test('rejects text only past its limit', () => {
    expect(validateField('address', 'a'.repeat(200)).errorCodes).toEqual({});
    expect(validateField('address', 'a'.repeat(201)).errorCodes).toEqual({ address: 'tooLong' });
  });
});

test('pickChangedFields compares lists by content', () => {
  const values = { features: ['garden'], bedrooms: null };

  expect(pickChangedFields(values, { features: ['garden'], bedrooms: 3 })).toEqual({
    bedrooms: null,
  });
});

test('mergeHome prefers every override that is not null', () => {
  const home = mergeHome({ property: ALDER, savedHome: { bedrooms: 0, price: null } });

  expect(home).toMatchObject({ bedrooms: 0, price: '325000', leaseYears: null });
});

test.each([
  ['14 Alder Road', 'Alder Road'],
  ['Flat 3, 12a Weaver’s Mill, Reddish', 'Weaver’s Mill'],
  ['2/1, 40 Byres Road', 'Byres Road'],
  ['The Old Forge', 'The Old Forge'],
  ['Flat 9', 'Flat 9'],
])('listShortNames shortens %j to %j', (address, expectedName) => {
  expect(listShortNames([{ address }])).toEqual([expectedName]);
});

test('listShortNames keeps the numbers of homes on one street', () => {
  const addresses = ['14 Alder Road', '20 Alder Road'];

  expect(listShortNames(addresses.map((address) => ({ address })))).toEqual(addresses);
});

test('formatFullAddress does not repeat the area', () => {
  expect(formatFullAddress({ address: '1 Mill Lane, Marple', area: 'marple' })).toBe(
    '1 Mill Lane, Marple',
  );
});

test.each([
  [ALDER, '3 bed house · 92 m² · Freehold'],
  [{ bedrooms: 0, type: 'flat' }, 'Studio'],
  [{ bedrooms: 2 }, '2 bed home'],
  [{ type: 'bungalow' }, 'Bungalow'],
  [{}, ''],
])('describeHome case %#', (home, expectedText) => {
  expect(describeHome(home, i18n.t)).toBe(expectedText);
});
