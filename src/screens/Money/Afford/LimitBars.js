import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Badge, Card, Column, Row, Text, useTheme } from '../../../components/ui';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { formatPercent, isCashPurchase, isPositive, MISSING_VALUE } from '../../../lib/money';

const CHART_HEIGHT = 22;
const BAR_HEIGHT = 14;
const MARKER_WIDTH = 2;
/** The longest bar stops short of the edge, which leaves room for the marker. */
const FULL_WIDTH_PCT = 99;

/** Which limits apply follows from `budget`, so the chart keeps its shape while it is blank. */
function listLimits(budget, affordability, { t, format }) {
  const isCash = isCashPurchase(budget);
  const cash = { amount: format(affordability && budget.availableCash) };
  return [
    !isCash && {
      factor: 'income',
      label: t('afford.limits.income'),
      amount: affordability?.incomeLimit,
      detail: t('afford.incomeDetail', {
        multiple: affordability?.incomeMultiple,
        amount: format(affordability?.netIncome),
      }),
    },
    isPositive(budget.depositPct) && {
      factor: 'savings',
      label: t(budget.saleProceeds ? 'afford.limits.cash' : 'afford.limits.savings'),
      amount: affordability?.savingsLimit,
      detail: isCash
        ? t('afford.cashDetail', cash)
        : t('afford.savingsDetail', { ...cash, percent: formatPercent(budget.depositPct) }),
    },
    {
      factor: 'costs',
      label: t('afford.limits.costs'),
      amount: affordability?.maxFundablePrice,
      detail: t(isCash ? 'afford.cashCostsDetail' : 'afford.costsDetail'),
    },
  ].filter(Boolean);
}

function Bar({ width, markerX, isLimiting }) {
  const { colors } = useTheme();
  const bar = { y: (CHART_HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT, rx: 5 };
  return (
    <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
      <Rect {...bar} width={`${FULL_WIDTH_PCT}%`} fill={colors.surfaceMuted} />
      <Rect {...bar} width={width} fill={isLimiting ? colors.chartDeposit : colors.accentBorder} />
      {markerX && (
        <Rect
          x={markerX}
          width={MARKER_WIDTH}
          height={CHART_HEIGHT}
          rx={1}
          fill={colors.foreground}
        />
      )}
    </Svg>
  );
}

/** The limits on one scale, with a marker at the price after tax and fees. */
export function LimitBars({ budget, affordability }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const limits = listLimits(budget, affordability, { t, format });
  const scaleMax = Math.max(1, ...limits.map(({ amount = '0' }) => Number(amount)));
  const getBarWidth = (amount = '0') => `${(Number(amount) / scaleMax) * FULL_WIDTH_PCT}%`;
  return (
    <Card>
      <Text role="heading" variant="headline">
        {t('afford.limitsTitle')}
      </Text>
      {limits.map(({ factor, label, amount, detail }) => {
        const isLimiting = factor === affordability?.limitingFactor;
        return (
          <Column key={factor} accessible testID={`limit-${factor}`} gap="none">
            <Row gap="sm" style={styles.heading}>
              <Row fill wrap gap="sm">
                <Text weight="medium">{label}</Text>
                {isLimiting && <Badge tone="accent" label={t('afford.setsMaximum')} />}
              </Row>
              <Text weight="semibold">{format(amount)}</Text>
            </Row>
            <Bar
              width={getBarWidth(amount)}
              markerX={affordability && getBarWidth(affordability.priceAfterCosts)}
              isLimiting={isLimiting}
            />
            <Text variant="small" color="foregroundMuted">
              {affordability ? detail : MISSING_VALUE}
            </Text>
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 26 },
});
