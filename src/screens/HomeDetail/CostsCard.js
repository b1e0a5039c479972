import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge, Card, Column, Divider, Notice, Row, Text } from '../../components/ui';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { calculateMonthlyCosts } from '../../lib/homes';
import {
  formatPercent,
  getMagnitude,
  isCashPurchase,
  isNegative,
  isPositive,
  MAX_RATE_RISE,
} from '../../lib/money';
import { selectBudget } from '../../redux/budgetSelectors';
import { selectRegionRules } from '../../redux/localValuesSlice';

/** Returns a formatter for `{amount, unknownFields}`; unknown parts make the amount a lower bound. */
function useSumFormat() {
  const { t } = useTranslation('compare');
  const formatMoney = useMoneyFormat();
  return ({ amount, unknownFields = [], currency }) => {
    const value = formatMoney(amount, { currency });
    return amount !== null && unknownFields.length > 0 ? t('atLeast', { value }) : value;
  };
}

function CostLine({ label, isTotal = false, ...sum }) {
  const formatSum = useSumFormat();
  const variant = isTotal ? 'headline' : 'body';
  return (
    <Row accessible spread>
      <Text
        variant={variant}
        color={isTotal ? 'foreground' : 'foregroundMuted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={variant}
        weight={isTotal ? 'bold' : 'medium'}
        align="right"
        style={styles.value}
      >
        {formatSum(sum)}
      </Text>
    </Row>
  );
}

function CashBalanceBadge({ cashBalance }) {
  const { t } = useTranslation('homes');
  const amount = useMoneyFormat()(getMagnitude(cashBalance));
  const appearance = isNegative(cashBalance)
    ? { tone: 'danger', icon: 'alert-circle', label: t('costs.short', { amount }) }
    : { tone: 'success', icon: 'checkmark-circle', label: t('costs.leftOver', { amount }) };
  return <Badge {...appearance} style={styles.badge} />;
}

function PurchaseLines({ pricing, budget, rules }) {
  const { t } = useTranslation('homes');
  return (
    <Column gap="sm">
      <CostLine isTotal label={t('costs.cashNeeded')} amount={pricing.totalCash} />
      <CostLine
        label={t('costs.deposit', { percent: formatPercent(budget.depositPct) })}
        amount={pricing.deposit}
      />
      <CostLine label={rules.taxShortName} amount={pricing.tax} />
      <CostLine label={t('costs.fees')} amount={pricing.totalFees} />
      {pricing.cashBalance !== null && <CashBalanceBadge cashBalance={pricing.cashBalance} />}
    </Column>
  );
}

function MonthlyLines({ home, pricing, budget, rules }) {
  const { t } = useTranslation('compare');
  const formatSum = useSumFormat();
  const { charges, councilTax, total, stressedTotal } = calculateMonthlyCosts(home, pricing);
  const hasMortgage = !isCashPurchase(budget);
  const hasCharges = charges.unknownFields.length > 0 || isPositive(charges.amount);
  const paymentLabel = t(budget.isInterestOnly ? 'rows.interestOnlyPayment' : 'rows.payment', {
    rate: formatPercent(budget.ratePct, 4),
  });
  const stressLabel = t('homes:costs.stressed', {
    points: MAX_RATE_RISE,
    amount: formatSum(stressedTotal),
  });
  return (
    <Column gap="sm">
      <CostLine isTotal label={t('rows.total')} {...total} />
      {hasMortgage && <CostLine label={paymentLabel} amount={pricing.monthlyPayment} />}
      {hasCharges && <CostLine label={t('rows.charges')} {...charges} />}
      <CostLine label={rules.localTaxName} {...councilTax} />
      {hasMortgage && <Badge icon="trending-up" label={stressLabel} style={styles.badge} />}
    </Column>
  );
}

export function CostsCard({ home, pricing }) {
  const { t } = useTranslation('homes');
  const budget = useSelector(selectBudget);
  const rules = useSelector(selectRegionRules)[home.region];
  if (pricing.isOtherCurrency) {
    return (
      <Card>
        <CostLine label={rules.taxShortName} amount={pricing.tax} currency={pricing.currency} />
        <Notice message={t('costs.otherCurrency')} />
      </Card>
    );
  }
  return (
    <Card>
      <PurchaseLines pricing={pricing} budget={budget} rules={rules} />
      <Divider />
      <MonthlyLines home={home} pricing={pricing} budget={budget} rules={rules} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
