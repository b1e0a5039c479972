import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { findUnmetMinDepositPct, formatPercent } from '../../lib/money';

export function LowDepositNotice({ form }) {
  const { t } = useTranslation('money');
  const minPct = findUnmetMinDepositPct(form.budget, form.rules);
  if (!minPct || !form.isValid) return null;
  const key = form.budget.isInvestor ? 'costs.lowInvestorDeposit' : 'costs.lowDeposit';
  return <Notice tone="warning" message={t(key, { percent: formatPercent(minPct) })} />;
}
