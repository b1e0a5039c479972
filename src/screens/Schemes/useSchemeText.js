import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { estimateBenefit } from '../../lib/schemes';
import { selectBudget, selectBudgetRules } from '../../redux/budgetSelectors';

export const formatCalendarDate = (date) => format(parseISO(date), 'd MMMM yyyy');

export function useSchemeText({ scheme, status }) {
  const { t } = useTranslation('schemes');
  const formatAmount = useMoneyFormat();
  const budget = useSelector(selectBudget);
  const regionRules = useSelector(selectBudgetRules);

  function describeCheck({ code, outcome, context, value, limit, limitPct, date }) {
    if (code === 'price' && outcome === 'unconfirmed') return scheme.priceNote;
    return t(`checks.${code}.${outcome}`, {
      context,
      limitPct,
      ...(value && { value: formatAmount(value), limit: formatAmount(limit) }),
      ...(date && { date: formatCalendarDate(date), month: format(parseISO(date), 'MMMM yyyy') }),
    });
  }

  function describeBenefit() {
    const benefit = status === 'possibly_eligible' && estimateBenefit(scheme, budget, regionRules);
    if (!benefit) return null;
    const amounts = Object.entries(benefit.amounts).map(([name, amount]) => [
      name,
      formatAmount(amount),
    ]);
    return t(`benefit.${benefit.kind}`, Object.fromEntries(amounts));
  }

  return { describeCheck, benefitText: describeBenefit() };
}
