import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { BudgetBadge } from '../../components/BudgetBadge';
import { Column, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { formatFullAddress } from '../../lib/homes';
import { selectAffordability } from '../../redux/budgetSelectors';

export function PriceHeading({ home, pricing: { price, currency, badge, budgetLimit } }) {
  const { t } = useTranslation('homes');
  const formatMoney = useMoneyFormat();
  const affordability = useSelector(selectAffordability);
  const hasOwnLimit = budgetLimit !== null && budgetLimit !== affordability.priceAfterCosts;
  return (
    <Column gap="none" style={styles.heading}>
      <Row spread wrap gap="xs">
        <Text variant="title1">{formatMoney(price, { currency })}</Text>
        <BudgetBadge badge={badge} />
      </Row>
      {home.offerPrice !== null && (
        <Text variant="small" color="foregroundMuted">
          {t('detail.askingPrice', { price: formatMoney(home.price, { currency }) })}
        </Text>
      )}
      <Text role="heading" color="foregroundMuted">
        {formatFullAddress(home)}
      </Text>
      {hasOwnLimit && (
        <Text variant="small" color="foregroundMuted">
          {t('detail.ownLimit', { amount: formatMoney(budgetLimit) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
});
