import england from '../../server/gable/regions/data/england.json';
import ireland from '../../server/gable/regions/data/ireland.json';
import northernIreland from '../../server/gable/regions/data/northern_ireland.json';
import scotland from '../../server/gable/regions/data/scotland.json';
import wales from '../../server/gable/regions/data/wales.json';
import { resolveBudget } from '../../src/lib/money';

export const RULES = { england, ireland, northern_ireland: northernIreland, scotland, wales };

/** Only the required fields of `RegionRules`. */
export const TWO_BAND_RULES = {
  region: 'england',
  taxBands: [
    { from: '0', to: '250000', ratePct: '0' },
    { from: '250000', to: null, ratePct: '5' },
  ],
  incomeMultiple: '4.5',
  defaultRatePct: '5',
};

export const FIRST_TIME_BUYER = { buyerType: 'first_time', firstPurchase: true };
export const MOVER = { buyerType: 'moving_up', firstPurchase: false };
export const DOWNSIZER = { buyerType: 'downsizing', firstPurchase: false };
export const INVESTOR = { buyerType: 'investor', firstPurchase: false };

export const COUPLE_FIELDS = {
  price: '325000',
  legalFee: '1500',
  surveyFee: '600',
  movingCost: '900',
  savings: '40000',
  income: '42000',
  partnerIncome: '36000',
  monthlyCommitments: '250',
  ratePct: '4.5',
  monthlyLimit: '2000',
};

export const PROPERTY_TEST_OPTIONS = { seed: 20270110, numRuns: 300 };

export const buildBudget = (fields = {}, buyer = FIRST_TIME_BUYER) =>
  resolveBudget(fields, buyer, RULES[fields.region ?? 'england']);
