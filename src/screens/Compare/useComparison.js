import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { buildComparison } from '../../lib/compare';
import { selectBudget, selectHomePricer } from '../../redux/budgetSelectors';
import { selectRegionRules } from '../../redux/localValuesSlice';
import { selectPriorityIds, selectRaters } from '../../redux/homeSelectors';

/** Returns `buildComparison` of `homes` for the signed-in buyer. */
export function useComparison(homes) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const budget = useSelector(selectBudget);
  const priceHome = useSelector(selectHomePricer);
  const rulesByRegion = useSelector(selectRegionRules);
  const raters = useSelector(selectRaters);
  const priorityIds = useSelector(selectPriorityIds);
  return useMemo(
    () =>
      buildComparison(homes, {
        budget,
        priceHome,
        rulesByRegion,
        raters,
        priorityIds,
        t,
        formatMoney,
      }),
    [homes, budget, priceHome, rulesByRegion, raters, priorityIds, t, formatMoney],
  );
}
