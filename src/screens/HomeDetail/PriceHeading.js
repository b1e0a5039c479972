import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BudgetBadge } from '../../components/BudgetBadge';
import { Column, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { formatFullAddress } from '../../lib/homes';

export function PriceHeading({ home, pricing: { price, currency, badge } }) {
  const { t } = useTranslation('homes');
  const formatMoney = useMoneyFormat();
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
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
});
