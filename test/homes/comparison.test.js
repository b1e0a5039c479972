import { findBestIndexes, keepDifferences } from '../../src/lib/compare';
import { INVESTOR } from '../money/fixtures';
import { compareHomes, PARTNER, USER } from './compareHomes';
import { ALDER, LINDEN, MILL } from './fixtures';

const BARE_HOME = { address: 'The Old Forge', price: '300000', region: 'england' };
const IRISH_HOME = { ...ALDER, price: '200000', region: 'ireland', energyRating: 'A2' };

const listRows = (groups) => groups.flatMap((group) => group.rows);

const findRow = (key, homes, options) =>
  listRows(compareHomes(homes, options).groups).find((row) => row.key === key);

/** Returns each cell as "text (detail) ✓". */
const readRow = (...args) =>
  findRow(...args).cells.map(({ text, detail, isBest }) =>
    [text, detail && `(${detail})`, isBest && '✓'].filter(Boolean).join(' '),
  );

describe('rows', () => {
  test.each([
    ['price', ['£325,000', '£335,000', '£245,000 ✓']],
    ['bedrooms', ['3 ✓', '3 ✓', '2']],
    ['bathrooms', ['1', '2 ✓', '1']],
    ['type', ['House', 'House', 'Flat']],
    ['floorArea', ['92 m²', '104 m² ✓', '71 m²']],
    ['pricePerArea', ['£3,533', '£3,221 ✓', '£3,451']],
    ['tenure', ['Freehold', 'Freehold', 'Leasehold']],
    ['lease', ['No lease', 'No lease', '142 years']],
    ['energyRating', ['D', '—', 'B ✓']],
    ['tax', ['£1,250', '£1,750', '£0 ✓']],
    ['cashNeeded', ['£36,750', '£38,250', '£27,500 ✓']],
    ['cashBalance', ['£3,250 (left over)', '£1,750 (left over)', '£12,500 (left over) ✓']],
    ['payment', ['£1,626', '£1,676', '£1,226 ✓']],
    ['charges', ['£0 ✓', '£0 ✓', '£185']],
    ['councilTax', ['£182', '£205', '£160 ✓']],
    ['total', ['£1,808', '£1,881', '£1,571 ✓']],
    ['stressedTotal', ['£2,344', '£2,433', '£1,974 ✓']],
    ['status', ['Interested', 'Interested', 'Interested']],
  ])('%s', (key, expectedCells) => {
    expect(readRow(key, [ALDER, LINDEN, MILL])).toEqual(expectedCells);
  });

  test('uses the offer price for price and tax', () => {
    const homes = [{ ...ALDER, offerPrice: '310000' }, LINDEN];

    expect(readRow('price', homes)[0]).toBe('£310,000 (your offer) ✓');
    expect(readRow('tax', homes)[0]).toBe('£500 ✓');
  });

  test('taxes each home by its own region', () => {
    const homes = [ALDER, { ...ALDER, region: 'wales' }];

    expect(findRow('tax', homes).label).toBe('Stamp duty / LTT');
    expect(readRow('tax', homes)).toEqual(['£1,250 ✓', '£6,000']);
    expect(readRow('region', homes)).toEqual(['England', 'Wales']);
  });

  test('shows no mortgage and no stressed total for a cash purchase', () => {
    const options = { budgetFields: { depositPct: '100' } };

    expect(readRow('noPayment', [ALDER, MILL], options)).toEqual(['No mortgage', 'No mortgage']);
    expect(findRow('stressedTotal', [ALDER, MILL], options)).toBeUndefined();
  });

  test('a cash buyer’s total is missing, not 0, while no running cost is known', () => {
    const home = { address: '1 Mill Lane', price: '200000', region: 'england' };

    const texts = readRow('total', [home, ALDER], { budgetFields: { depositPct: '100' } });

    expect(texts).toEqual(['—', '£182']);
  });

  test('ignores the lease fields of a freehold', () => {
    const homes = [{ ...MILL, tenure: 'freehold', serviceCharge: '1200' }, ALDER];

    expect(readRow('charges', homes)[0]).toBe('£100');
    expect(readRow('lease', homes)[0]).toBe('No lease');
  });

  test('states the deposit, rate and term', () => {
    expect(compareHomes([ALDER, MILL]).assumptions).toBe(
      'Estimates with a 10% deposit, at 4.5% over 25 years.',
    );
  });
});

describe('missing values', () => {
  test.each([
    ['bedrooms', ['bedrooms']],
    ['pricePerArea', ['floorAreaSqm']],
    ['lease', ['tenure', 'leaseYears']],
    ['charges', ['serviceCharge', 'groundRent']],
    ['councilTax', ['councilTax']],
    ['notes', ['notes']],
  ])('%s is a dash that edits %j', (key, editFields) => {
    expect(findRow(key, [BARE_HOME, ALDER]).cells[0]).toMatchObject({ text: '—', editFields });
  });

  test('a known 0 is not missing', () => {
    expect(readRow('bedrooms', [{ ...MILL, bedrooms: 0 }, MILL])).toEqual(['0', '2 ✓']);
  });

  test('the cash balance asks for savings when they are unknown', () => {
    const row = findRow('cashBalance', [ALDER, MILL], { budgetFields: { savings: null } });

    expect(row.cells[0]).toMatchObject({ text: '—', editFields: ['savings'] });
  });

  test('a partly known charge is a lower bound', () => {
    expect(readRow('charges', [{ ...MILL, serviceCharge: null }, MILL])[0]).toBe('at least £17');
  });
});

describe('best cells', () => {
  test('no total is best while an incomplete one could be lower', () => {
    const homes = [ALDER, LINDEN, { ...MILL, councilTax: null }];

    expect(readRow('total', homes)).toEqual(['£1,808', '£1,881', 'at least £1,411']);
  });

  test('a complete total is best when it is below every lower bound', () => {
    const homes = [{ ...ALDER, councilTax: null }, MILL];

    expect(readRow('total', homes)).toEqual(['at least £1,626', '£1,571 ✓']);
  });

  test('equal values have no best', () => {
    expect(readRow('bedrooms', [ALDER, LINDEN])).toEqual(['3', '3']);
  });

  test('a single known value is not best', () => {
    expect(readRow('energyRating', [ALDER, LINDEN])).toEqual(['D', '—']);
  });

  test('values that round to the same text tie', () => {
    const homes = [ALDER, { ...ALDER, councilTax: '2185' }, LINDEN];

    expect(readRow('councilTax', homes)).toEqual(['£182 ✓', '£182 ✓', '£205']);
  });

  test('a shortfall is never best', () => {
    expect(readRow('cashBalance', [ALDER, LINDEN], { budgetFields: { savings: '30000' } })).toEqual(
      ['£6,750 (short)', '£8,250 (short)'],
    );
  });

  test('the longest lease is best only when no home is freehold', () => {
    const leaseholds = [MILL, { ...MILL, leaseYears: 90 }];

    expect(readRow('lease', leaseholds)).toEqual(['142 years ✓', '90 years']);
    expect(readRow('lease', [...leaseholds, ALDER])).toEqual(['142 years', '90 years', 'No lease']);
  });

  test('findBestIndexes compares numerically and skips null', () => {
    expect(findBestIndexes(['100', null, '99.5', '99.50'], 'lowest')).toEqual([2, 3]);
  });

  test('findBestIndexes returns nothing when no value is known', () => {
    expect(findBestIndexes([null, null], 'highest')).toEqual([]);
  });
});

describe('a home in another currency', () => {
  const homes = [ALDER, IRISH_HOME];

  test.each([
    ['price', ['£325,000', '€200,000']],
    ['tax', ['£1,250', '€2,000']],
    ['energyRating', ['D', 'A2']],
  ])('shows its %s unranked', (key, expectedCells) => {
    expect(readRow(key, homes)).toEqual(expectedCells);
  });

  test.each(['cashNeeded', 'cashBalance', 'payment', 'charges', 'councilTax', 'total'])(
    'has no %s, and offers no edit',
    (key) => {
      const { text, editFields } = findRow(key, homes).cells[1];

      expect({ text, editFields }).toEqual({ text: '—' });
    },
  );
});

describe('investor rows', () => {
  const options = { buyer: INVESTOR, budgetFields: { isInterestOnly: true } };
  const homes = [{ ...ALDER, expectedRent: '1000' }, { ...MILL, expectedRent: '1300' }, LINDEN];

  test.each([
    ['rent', ['£1,000', '£1,300 ✓', '—']],
    ['grossYield', ['3.7%', '6.4% ✓', '—']],
    ['cashFlow', ['−£96', '£266 ✓', '—']],
  ])('%s', (key, expectedCells) => {
    expect(readRow(key, homes, options)).toEqual(expectedCells);
  });

  test('cash flow with an unknown cost is an upper bound', () => {
    const incompleteHomes = [homes[0], { ...homes[1], councilTax: null }];

    expect(readRow('cashFlow', incompleteHomes, options)[1]).toBe('at most £426');
  });

  test('are absent for other buyers', () => {
    expect(findRow('rent', homes)).toBeUndefined();
  });
});

describe('your view', () => {
  const options = { raters: [USER, PARTNER] };
  const homes = [
    { ...ALDER, ratings: { user: 5, partner: 4 } },
    { ...LINDEN, ratings: { user: 4, partner: 5 } },
    MILL,
  ];

  test('ranks each partner’s ratings separately', () => {
    expect(readRow('rating:user', homes, options)).toEqual(['5 ✓', '4', '—']);
    expect(readRow('rating:partner', homes, options)).toEqual(['4', '5 ✓', '—']);
  });

  test('offers to edit only the user’s own rating', () => {
    expect(findRow('rating:user', homes, options).cells[2].editFields).toEqual(['rating']);
    expect(findRow('rating:partner', homes, options).cells[2].editFields).toBeUndefined();
  });

  test('names the quiz priorities that each home meets', () => {
    expect(readRow('priorities', homes, { priorityIds: ['garden', 'commute', 'quiet'] })).toEqual([
      expect.stringMatching(/^2 of 3 \(Garden, .+\) ✓$/),
      '1 of 3 (Garden)',
      '0 of 3',
    ]);
  });

  test('treats an unknown fact as possibly meeting a priority', () => {
    const priorityIds = ['garden', 'low_bills'];

    expect(readRow('priorities', [ALDER, LINDEN, BARE_HOME], { priorityIds })).toEqual([
      '1 of 2 (Garden)',
      'at least 1 of 2 (Garden)',
      '—',
    ]);
  });

  test('has no priorities row before the quiz', () => {
    expect(findRow('priorities', homes)).toBeUndefined();
  });
});

describe('differences only', () => {
  test('keeps only rows that differ', () => {
    const { groups } = compareHomes([ALDER, { ...ALDER, bathrooms: 2, energyRating: null }]);

    expect(listRows(keepDifferences(groups)).map(({ key }) => key)).toEqual([
      'bathrooms',
      'energyRating',
    ]);
  });

  test('drops groups that become empty', () => {
    expect(keepDifferences(compareHomes([ALDER, ALDER]).groups)).toEqual([]);
  });
});

describe('ask the agent', () => {
  const listFields = (kind, home) =>
    compareHomes([home, ALDER]).columns[0][kind].map(({ field }) => field);

  test.each([
    [{ leaseYears: 85, groundRent: '245', serviceCharge: '2450' }, []],
    [{ leaseYears: 84 }, ['leaseYears']],
    [{ groundRent: '245.01' }, ['groundRent']],
    [{ serviceCharge: '2450.01' }, ['serviceCharge']],
    [{ offerPrice: '199000' }, ['groundRent', 'serviceCharge']],
    [{ tenure: 'freehold', leaseYears: 60, groundRent: '900' }, []],
  ])('a £245,000 flat with %j warns about %j', (fields, expectedFields) => {
    expect(listFields('warnings', { ...MILL, ...fields })).toEqual(expectedFields);
  });

  test('asks only about unknown facts that apply', () => {
    expect(listFields('questions', LINDEN)).toEqual(['energyRating']);
  });

  test('asks about the lease while the tenure is unknown', () => {
    expect(listFields('questions', BARE_HOME)).toEqual(
      expect.arrayContaining(['tenure', 'leaseYears', 'groundRent']),
    );
  });
});
