import { useTranslation } from 'react-i18next';

import { getMagnitude, isNegative } from '../../lib/money';
import { AmountLine } from './AmountLine';

export function BalanceLine({ cashBalance, format }) {
  const { t } = useTranslation('money');
  const isShort = isNegative(cashBalance);
  return (
    <AmountLine
      kind={isShort ? 'negative' : 'positive'}
      label={t(isShort ? 'balance.shortLabel' : 'balance.leftOverLabel')}
      amount={format(getMagnitude(cashBalance))}
    />
  );
}
