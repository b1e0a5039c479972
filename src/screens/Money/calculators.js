import { FEE_FIELDS } from '../../lib/money';
import { AffordBody } from './Afford/AffordBody';
import { AffordHero } from './Afford/AffordHero';
import { CostsBody } from './Costs/CostsBody';
import { CostsHero } from './Costs/CostsHero';
import { StressBody } from './Stress/StressBody';
import { StressHero } from './Stress/StressHero';

/** `resultName` is a key of `calculateResults`; `fieldNames` are the number fields in `Body`. */
export const CALCULATORS = {
  costs: {
    Hero: CostsHero,
    Body: CostsBody,
    resultName: 'costs',
    isShareable: true,
    fieldNames: ['price', 'depositPct', 'depositAmount', ...FEE_FIELDS],
  },
  afford: {
    Hero: AffordHero,
    Body: AffordBody,
    resultName: 'affordability',
    isShareable: false,
    fieldNames: ['income', 'partnerIncome', 'monthlyCommitments', 'savings', 'depositPct'],
  },
  stress: {
    Hero: StressHero,
    Body: StressBody,
    resultName: 'stress',
    isShareable: true,
    fieldNames: [
      'ratePct',
      'termYears',
      'monthlyLimit',
      'price',
      'depositPct',
      'takeHomePay',
      'otherSpending',
      'expectedRent',
    ],
  },
};

export const TOOL_NAMES = [...Object.keys(CALCULATORS), 'schemes'];
