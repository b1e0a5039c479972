import { useTranslation } from 'react-i18next';

import { useMoneyFormat } from '../hooks/useMoneyFormat';
import { hasPence } from '../lib/money';
import { Badge } from './ui';

const APPEARANCE_BY_STATUS = {
  within_budget: { tone: 'success', icon: 'checkmark-circle' },
  within_reach: { tone: 'warning', icon: 'trending-up' },
  over_budget: { tone: 'danger', icon: 'alert-circle' },
};

/** `badge` comes from the home pricer; it is null until income and savings are entered. */
export function BudgetBadge({ badge, style }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  if (!badge) return null;
  const amount = badge.overBy && format(badge.overBy, { showPence: hasPence(badge.overBy) });
  const label = t(`badge.${badge.status}`, { amount });
  return <Badge label={label} style={style} {...APPEARANCE_BY_STATUS[badge.status]} />;
}
