import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useLocalValue } from '../../hooks/useLocalValue';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { buildPurchaseSummary } from '../../lib/chats';
import {
  selectAffordability,
  selectBudget,
  selectBuyer,
  selectCosts,
} from '../../redux/budgetSelectors';
import { selectPartner } from '../../redux/records';

/** The summary for `professional`. It follows the budget until the buyer edits it. */
export function usePurchaseSummary(professional) {
  const { t } = useTranslation('chats');
  const formatAmount = useMoneyFormat();
  const [stored, setStored] = useLocalValue(`chatSummary:${professional.id}`);
  const purchase = {
    budget: useSelector(selectBudget),
    costs: useSelector(selectCosts),
    affordability: useSelector(selectAffordability),
    buyerType: useSelector(selectBuyer).buyerType,
    hasPartner: Boolean(useSelector(selectPartner)),
    professionalKind: professional.kind,
  };
  return {
    isIncluded: stored?.isIncluded ?? false,
    text: stored?.text ?? buildPurchaseSummary(purchase, { t, formatAmount }),
    updateSummary: (fields) => setStored({ ...stored, ...fields }),
    clearSummary: () => setStored(null),
  };
}
