import fc from 'fast-check';

import englandRules from '../../server/gable/regions/data/england.json';
import irelandRules from '../../server/gable/regions/data/ireland.json';
import northernIrelandRules from '../../server/gable/regions/data/northern_ireland.json';
import scotlandRules from '../../server/gable/regions/data/scotland.json';
import walesRules from '../../server/gable/regions/data/wales.json';
import schemes from '../../server/gable/schemes/data/schemes.json';
import { BUYER_TYPES } from '../../src/constants/profile';
import { resolveBudget } from '../../src/lib/money';
import {
  buildSchemeFacts,
  estimateBenefit,
  evaluateSchemes,
  listOpenQuestions,
  SCHEME_QUESTIONS,
} from '../../src/lib/schemes';
import { i18n } from '../../src/locales';

const FIRST_TIME_BUYER = { buyerType: 'first_time', firstPurchase: true };

function evaluateBuyer({
  rules = englandRules,
  buyer = FIRST_TIME_BUYER,
  owners = [buyer],
  fields = {},
  answers = {},
  today = '2027-01-12',
} = {}) {
  const hasPartnerOwnedBefore = owners.slice(1).some((owner) => !owner.firstPurchase);
  const storedFields = { price: '240000', income: '50000', ...fields };
  const budget = resolveBudget(storedFields, { ...buyer, hasPartnerOwnedBefore }, rules);
  const facts = buildSchemeFacts({ budget, owners, answers });
  const results = evaluateSchemes({ schemes, region: budget.region, facts, today });
  return {
    results,
    byId: Object.fromEntries(results.map((result) => [result.scheme.id, result])),
    openFacts: listOpenQuestions(results).map(({ fact }) => fact),
    getBenefit: (id) =>
      estimateBenefit(
        schemes.find((scheme) => scheme.id === id),
        budget,
        rules,
      ),
  };
}

const listIds = (results, status) =>
  results.filter((result) => result.status === status).map(({ scheme }) => scheme.id);

describe('buyers', () => {
  test('a couple of whom one has owned keeps the Lifetime ISA and loses the relief', () => {
    const { results, byId } = evaluateBuyer({
      owners: [FIRST_TIME_BUYER, { firstPurchase: false }],
      answers: { lifetimeIsa: 'over_year', ageBand: '18_to_70' },
    });

    expect(listIds(results, 'possibly_eligible')).toEqual(['lifetime_isa', 'shared_ownership']);
    expect(byId.first_time_relief_sdlt.decidingCheck.code).toBe('firstTime');
  });

  test('a Scottish family that must sell is asked only about the exceptions', () => {
    const { openFacts } = evaluateBuyer({
      rules: scotlandRules,
      buyer: { buyerType: 'moving_up', firstPurchase: false },
      owners: [{ firstPurchase: false }, { firstPurchase: false }],
    });

    expect(openFacts).toEqual(['isPriorityGroup']);
  });

  test('a Welsh downsizer paying cash matches nothing and is asked nothing', () => {
    const buyer = { buyerType: 'downsizing', firstPurchase: false };

    const { results } = evaluateBuyer({ rules: walesRules, buyer });

    expect(listIds(results, 'not_eligible')).toHaveLength(results.length);
  });

  test('an investor fails every open scheme on the main home rule', () => {
    const { results } = evaluateBuyer({ buyer: { buyerType: 'investor', firstPurchase: true } });

    const openResults = results.filter(({ availability }) => availability !== 'closed');

    expect(new Set(openResults.map(({ decidingCheck }) => decidingCheck.code))).toEqual(
      new Set(['isMainHome']),
    );
  });

  test('an Irish first-time buyer of a new build matches both State schemes', () => {
    const { results } = evaluateBuyer({ rules: irelandRules, answers: { isNewBuild: true } });

    expect(listIds(results, 'possibly_eligible')).toEqual([
      'help_to_buy_ireland',
      'first_home_ireland',
    ]);
  });
});

describe('limits', () => {
  test.each([
    ['500000', 'possibly_eligible'],
    ['500000.01', 'not_eligible'],
  ])('first-time relief at a price of %s is %s', (price, expectedStatus) => {
    expect(evaluateBuyer({ fields: { price } }).byId.first_time_relief_sdlt.status).toBe(
      expectedStatus,
    );
  });

  test.each([
    ['4.99', 'not_eligible'],
    ['5', 'possibly_eligible'],
    ['9', 'possibly_eligible'],
    ['10', 'not_eligible'],
  ])('the mortgage guarantee with a %s%% deposit is %s', (depositPct, expectedStatus) => {
    expect(evaluateBuyer({ fields: { depositPct } }).byId.mortgage_guarantee.status).toBe(
      expectedStatus,
    );
  });

  test.each([
    ['30000', undefined, 'possibly_eligible'],
    ['35000', undefined, 'need_more_info'],
    ['35000', true, 'possibly_eligible'],
    ['35000', false, 'not_eligible'],
    ['40001', undefined, 'not_eligible'],
  ])(
    'Shared Ownership with partnerIncome %s and isInLondon %s is %s',
    (partnerIncome, isInLondon, expectedStatus) => {
      const { byId } = evaluateBuyer({
        fields: { partnerIncome },
        answers: { isInLondon, ageBand: '18_to_70' },
      });

      expect(byId.shared_ownership.status).toBe(expectedStatus);
    },
  );
});

describe('unconfirmed rules', () => {
  test('a price above an unconfirmed cap needs more info', () => {
    const { byId } = evaluateBuyer({
      rules: northernIrelandRules,
      fields: { price: '900000' },
      answers: { ageBand: '18_to_70' },
    });

    expect(byId.co_ownership).toMatchObject({ status: 'need_more_info', missingFacts: [] });
  });

  test('an unconfirmed scheme status needs more info', () => {
    const { byId } = evaluateBuyer({ rules: scotlandRules });

    expect(byId.open_market_shared_equity.decidingCheck).toEqual({
      code: 'status',
      outcome: 'unconfirmed',
    });
  });
});

describe('dates', () => {
  test.each([
    ['2027-03-31', { status: 'possibly_eligible', availability: null }],
    ['2027-04-01', { status: 'not_eligible', availability: 'closed' }],
  ])('Help to Buy Wales on %s is %j', (today, expectedResult) => {
    const { byId } = evaluateBuyer({ rules: walesRules, answers: { isNewBuild: true }, today });

    expect(byId.help_to_buy_wales).toMatchObject(expectedResult);
  });

  test.each([
    ['2027-01-31', 'notYetOpen'],
    ['2027-02-01', null],
  ])('Your First Home on %s has availability %s', (today, expectedAvailability) => {
    expect(evaluateBuyer({ today }).byId.your_first_home.availability).toBe(expectedAvailability);
  });
});

describe('questions', () => {
  test('skip the facts that the budget holds', () => {
    expect(evaluateBuyer().openFacts).toEqual([
      'isNewBuild',
      'housing',
      'ageBand',
      'lifetimeIsa',
      'hasHelpToBuyIsa',
    ]);
  });

  test('start with price and income when the budget is empty', () => {
    const { openFacts } = evaluateBuyer({ fields: { price: null, income: null } });

    expect(openFacts.slice(0, 2)).toEqual(['price', 'income']);
  });
});

describe('estimateBenefit', () => {
  test('gives the tax with and without relief', () => {
    const benefit = evaluateBuyer({ fields: { price: '325000' } }).getBenefit(
      'first_time_relief_sdlt',
    );

    expect(benefit.amounts).toMatchObject({ standardTax: '6250.00', reducedTax: '1250.00' });
  });

  test('returns null when the relief saves nothing', () => {
    expect(
      evaluateBuyer({ fields: { price: '120000' } }).getBenefit('first_time_relief_sdlt'),
    ).toBeNull();
  });

  test.each([
    ['300000', '30000.00'],
    ['400000', '35000'],
  ])('limits Irish Help to Buy at a price of %s to %s', (price, expectedAmount) => {
    const { getBenefit } = evaluateBuyer({ rules: irelandRules, fields: { price } });

    expect(getBenefit('help_to_buy_ireland').amounts.amount).toBe(expectedAmount);
  });
});

describe('for any buyer', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
  const amountArbitrary = (max) => fc.option(fc.integer({ min: 1, max }).map(String));
  const choiceEntries = SCHEME_QUESTIONS.filter(({ options }) => options).map(
    ({ fact, options }) => [fact, fc.option(fc.constantFrom(...options))],
  );
  const optionsArbitrary = fc.record({
    rules: fc.constantFrom(
      englandRules,
      scotlandRules,
      walesRules,
      northernIrelandRules,
      irelandRules,
    ),
    buyer: fc.record({ buyerType: fc.constantFrom(...BUYER_TYPES), firstPurchase: fc.boolean() }),
    fields: fc.record({
      price: amountArbitrary(900000),
      income: amountArbitrary(150000),
      depositPct: fc.constantFrom('0', '5', '10', '40', '100'),
      isInterestOnly: fc.boolean(),
    }),
    answers: fc.record(Object.fromEntries(choiceEntries)),
  });

  test('every check has a message', () => {
    const hasMessage = (scheme, { code, outcome, context }) =>
      code === 'price' && outcome === 'unconfirmed'
        ? Boolean(scheme.priceNote)
        : i18n.exists(`schemes:checks.${code}.${outcome}`, { context });

    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const checksWithoutMessage = evaluateBuyer(options).results.flatMap(({ scheme, checks }) =>
          checks.filter((check) => !hasMessage(scheme, check)),
        );
        expect(checksWithoutMessage).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every missing fact has a question', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const { results, openFacts } = evaluateBuyer(options);
        expect(new Set(openFacts)).toEqual(
          new Set(results.flatMap(({ missingFacts }) => missingFacts)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a scheme excluded without answers stays excluded with any answers', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const excludedIds = listIds(
          evaluateBuyer({ ...options, answers: {} }).results,
          'not_eligible',
        );
        expect(listIds(evaluateBuyer(options).results, 'not_eligible')).toEqual(
          expect.arrayContaining(excludedIds),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
