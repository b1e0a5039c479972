import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, Text, useToneStyle } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { formatPercent, getMagnitude, isNegative } from '../../../lib/money';
import { describeRateRise, formatRate } from '../describeMortgage';

function RiseTile({ risePoints, isOverLimit }) {
  const { t } = useTranslation('money');
  const { backgroundStyle, color } = useToneStyle(isOverLimit ? 'danger' : 'neutral');
  return (
    <View
      role="img"
      aria-label={describeRateRise(risePoints, t)}
      style={[useStyles().tile, backgroundStyle]}
    >
      <Text variant="small" weight="semibold" color={color} allowFontScaling={false}>
        {risePoints === 0 ? t('stress.now') : t('stress.rise', { points: risePoints })}
      </Text>
    </View>
  );
}

function DetailLine({ label, value, color = 'foregroundMuted' }) {
  const styles = useStyles();
  return (
    <Row spread wrap gap="none">
      <Text variant="small" color={color}>
        {label}
      </Text>
      <Text variant="small" color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

function getSignColor(amount) {
  if (!amount) return undefined;
  return isNegative(amount) ? 'danger' : 'success';
}

/** `row` is undefined while there is no result; `budget` alone decides which lines appear. */
export function StressRow({ budget, risePoints, row = {} }) {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const format = useMoneyFormat();
  const formatPence = (amount) => format(amount, { showPence: true });
  const { ratePct, payment, increase, incomeSharePct, isOverLimit, moneyLeft, cashFlow } = row;
  const isShort = Boolean(moneyLeft) && isNegative(moneyLeft);
  return (
    <Row accessible testID={`stress-row-${risePoints}`} style={styles.row}>
      <RiseTile risePoints={risePoints} isOverLimit={isOverLimit} />
      <Column fill gap="none">
        <Row wrap gap="none">
          <Text weight="semibold">{formatRate(ratePct)}</Text>
          {isOverLimit && (
            <Text variant="small" weight="semibold" color="danger" style={styles.flag}>
              {t('stress.overLimit')}
            </Text>
          )}
          <Text weight="semibold" color={isOverLimit ? 'danger' : undefined} style={styles.value}>
            {formatPence(payment)}
          </Text>
        </Row>
        <DetailLine
          label={
            incomeSharePct
              ? t('stress.incomeShare', { percent: formatPercent(incomeSharePct) })
              : describeRateRise(risePoints, t)
          }
          value={
            increase && risePoints > 0
              ? t('stress.increase', { amount: formatPence(increase) })
              : null
          }
        />
        {budget.takeHomePay && budget.otherSpending && (
          <DetailLine
            label={t(isShort ? 'stress.moneyShort' : 'stress.moneyLeft')}
            value={formatPence(moneyLeft && getMagnitude(moneyLeft))}
            color={getSignColor(moneyLeft)}
          />
        )}
        {budget.expectedRent && (
          <DetailLine
            label={t('stress.cashFlow')}
            value={formatPence(cashFlow)}
            color={getSignColor(cashFlow)}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 13 },
  flag: { marginLeft: SPACING.sm },
  value: { marginLeft: 'auto', paddingLeft: SPACING.sm },
}));
