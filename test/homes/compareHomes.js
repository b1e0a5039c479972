import { buildComparison } from '../../src/lib/compare';
import { mergeHome } from '../../src/lib/homes';
import { createHomePricer, formatMoney, resolveBudget } from '../../src/lib/money';
import { i18n } from '../../src/locales';
import { FIRST_TIME_BUYER, RULES } from '../money/fixtures';
import { BUDGET_FIELDS } from './fixtures';

export const USER = { id: 'user', displayName: 'Priya', isCurrentUser: true };
export const PARTNER = { id: 'partner', displayName: 'Tom', isCurrentUser: false };

/** Compares homes given as flat fields (and `ratings`) for an English budget. */
export function compareHomes(homeFields, options = {}) {
  const { budgetFields, buyer = FIRST_TIME_BUYER, raters = [USER], priorityIds = null } = options;
  const storedFields = { ...BUDGET_FIELDS, ...budgetFields };
  const budgetRules = RULES.england;
  const homes = homeFields.map(({ ratings, ...fields }, index) =>
    mergeHome({ id: String(index), property: {}, savedHome: fields, ratings }),
  );
  return buildComparison(homes, {
    budget: resolveBudget(storedFields, buyer, budgetRules),
    priceHome: createHomePricer({ storedFields, buyer, budgetRules, rulesByRegion: RULES }),
    rulesByRegion: RULES,
    raters,
    priorityIds,
    t: i18n.t,
    formatMoney,
  });
}
