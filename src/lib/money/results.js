import { assessBudget } from './affordability';
import { calculateCosts } from './costs';
import { calculateStress } from './stress';

/** Returns the result of each Money tool; a result is null while one of its inputs is missing. */
export function calculateResults(budget, regionRules) {
  const costs = budget.price === null ? null : calculateCosts(budget, regionRules);
  return {
    costs,
    stress: costs && calculateStress(budget, costs.loan),
    affordability: assessBudget(budget, regionRules),
  };
}
