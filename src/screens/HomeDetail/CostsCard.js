import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Column, Divider, Notice, Row, Text } from '../../components/ui';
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
import { selectBudget, selectRulesByRegion } from '../../redux/budgetSelectors';

/** `unknownFields` makes the amount a lower bound. */
function CostLine({ label, amount, unknownFields = [], currency, isTotal = false, color }) {
  const { t } = useTranslation('compare');
  const value = useMoneyFormat()(amount, { currency });
  const isLowerBound = amount !== null && unknownFields.length > 0;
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
        color={color}
        align="right"
        style={styles.value}
      >
        {isLowerBound ? t('atLeast', { value }) : value}
      </Text>
    </Row>
  );
}

function PurchaseLines({ pricing, budget, rules }) {
  const { t } = useTranslation('homes');
  const { cashBalance } = pricing;
  const isShort = cashBalance !== null && isNegative(cashBalance);
  return (
    <Column gap="sm">
      <CostLine isTotal label={t('costs.cashNeeded')} amount={pricing.totalCash} />
      <CostLine
        label={t('costs.deposit', { percent: formatPercent(budget.depositPct) })}
        amount={pricing.deposit}
      />
      <CostLine label={rules.taxShortName} amount={pricing.tax} />
      <CostLine label={t('costs.fees')} amount={pricing.totalFees} />
      {cashBalance !== null && (
        <CostLine
          label={t(isShort ? 'costs.shortBy' : 'costs.leftOver')}
          amount={getMagnitude(cashBalance)}
          color={isShort ? 'danger' : 'success'}
        />
      )}
    </Column>
  );
}

function MonthlyLines({ home, pricing, budget, rules }) {
  const { t } = useTranslation('compare');
  const { charges, councilTax, total, stressedTotal } = calculateMonthlyCosts(home, pricing);
  const hasMortgage = !isCashPurchase(budget);
  const hasCharges = charges.unknownFields.length > 0 || isPositive(charges.amount);
  const paymentLabel = t(budget.isInterestOnly ? 'rows.interestOnlyPayment' : 'rows.payment', {
    rate: formatPercent(budget.ratePct, 4),
  });
  return (
    <Column gap="sm">
      <CostLine isTotal label={t('rows.total')} {...total} />
      {hasMortgage && <CostLine label={paymentLabel} amount={pricing.monthlyPayment} />}
      {hasCharges && <CostLine label={t('rows.charges')} {...charges} />}
      <CostLine label={rules.localTaxName} {...councilTax} />
      {hasMortgage && (
        <CostLine label={t('rows.stressedTotal', { points: MAX_RATE_RISE })} {...stressedTotal} />
      )}
    </Column>
  );
}

export function CostsCard({ home, pricing }) {
  const { t } = useTranslation('homes');
  const budget = useSelector(selectBudget);
  const rules = useSelector(selectRulesByRegion)[home.region];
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
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
