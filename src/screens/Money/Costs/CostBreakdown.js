import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, SectionHeader, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { calculateShortfallBeforeSale } from '../../../lib/money';
import { AmountLine } from '../AmountLine';
import { BalanceLine } from '../BalanceLine';
import { describeCosts } from '../describeCosts';
import { DOT_SIZE } from '../SeriesDot';
import { TaxNotes } from './TaxNotes';

function CostGroup({ group, dotColor, formatLine, testID, children }) {
  return (
    <Column testID={testID} gap="xs">
      <AmountLine dotColor={dotColor} label={group.label} amount={formatLine(group.amount)} />
      {group.lines.length > 0 && (
        <Column gap="xs" style={styles.lines}>
          {group.lines.map(({ label, amount }) => (
            <AmountLine key={label} kind="detail" label={label} amount={formatLine(amount)} />
          ))}
          {group.note && (
            <Text variant="caption" color="foregroundMuted">
              {group.note}
            </Text>
          )}
          {children}
        </Column>
      )}
    </Column>
  );
}

function Totals({ budget, costs, formatLine }) {
  const { t } = useTranslation('money');
  const shortfall = calculateShortfallBeforeSale(budget, costs);
  return (
    <Column gap="sm">
      <AmountLine kind="total" label={t('costs.totalCash')} amount={formatLine(costs.totalCash)} />
      {['savings', 'saleProceeds']
        .filter((name) => budget[name] !== null)
        .map((name) => (
          <AmountLine
            key={name}
            kind="muted"
            label={t(`costs.${name}`)}
            amount={formatLine(budget[name])}
          />
        ))}
      {costs.cashBalance && <BalanceLine cashBalance={costs.cashBalance} format={formatLine} />}
      {shortfall && (
        <AmountLine
          kind="negative"
          label={t('balance.shortBeforeSaleLabel')}
          amount={formatLine(shortfall)}
        />
      )}
    </Column>
  );
}

export function CostBreakdown({ budget, rules, costs, formatLine }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { deposit, tax, fees } = describeCosts({ budget, rules, costs }, { t, format });
  return (
    <>
      <SectionHeader title={t('costs.lineByLine')} />
      <Card>
        <CostGroup group={deposit} dotColor="chartDeposit" formatLine={formatLine} />
        <Divider />
        <CostGroup testID="cost-tax" group={tax} dotColor="chartTax" formatLine={formatLine}>
          <TaxNotes budget={budget} rules={rules} formatLine={formatLine} />
        </CostGroup>
        <Divider />
        <CostGroup group={fees} dotColor="chartFees" formatLine={formatLine} />
        <Divider />
        <Totals budget={budget} costs={costs} formatLine={formatLine} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingLeft: DOT_SIZE + SPACING.sm },
});
