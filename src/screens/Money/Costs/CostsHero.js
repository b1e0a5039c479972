import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, createThemedStyles, HeroBadge, Row, Text } from '../../../components/ui';
import { RADII, SPACING } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { calculateShortfallBeforeSale, hasPence, isPositive } from '../../../lib/money';
import { getTaxName } from '../describeCosts';
import { BalanceBadge, NoResultBadge, ResultHero } from '../ResultHero';
import { DOT_SIZE, SeriesDot } from '../SeriesDot';

/** Decorative: the legend and the breakdown give the same amounts as text. */
function StackedBar({ series, isCompact }) {
  const styles = useStyles();
  const segments = series.filter(({ amount }) => amount && isPositive(amount));
  return (
    <View
      aria-hidden
      style={[styles.bar, isCompact && styles.compactBar, segments.length === 0 && styles.emptyBar]}
    >
      {segments.map(({ color, amount }) => {
        const sizeStyle = { flexGrow: Number(amount) };
        return <View key={color} style={[styles.segment, styles[color], sizeStyle]} />;
      })}
    </View>
  );
}

function Legend({ series, format }) {
  const styles = useStyles();
  return (
    <Row spread wrap>
      {series.map(({ color, label, amount }) => (
        <Column key={color} accessible gap="none">
          <Row gap="sm">
            <SeriesDot color={color} />
            <Text variant="small" color="heroForegroundMuted">
              {label}
            </Text>
          </Row>
          <Text weight="semibold" color="white" style={styles.legendAmount}>
            {format(amount)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function CostsBadge({ form, costs }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  if (!costs) return <NoResultBadge form={form} prompt={t('costs.enterPrice')} />;
  const shortfall = calculateShortfallBeforeSale(form.budget, costs);
  if (!shortfall) return <BalanceBadge cashBalance={costs.cashBalance} />;
  const amount = format(shortfall, { showPence: hasPence(shortfall) });
  return (
    <HeroBadge
      icon="alert-circle"
      iconColor="heroTax"
      label={t('balance.shortBeforeSale', { amount })}
    />
  );
}

export function CostsHero({ form, results: { costs }, isCompact }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const showPence = costs !== null && hasPence(costs.totalCash);
  const formatFigure = (amount) => format(amount, { showPence });
  const series = [
    { color: 'heroDeposit', label: t('costs.deposit'), amount: costs?.deposit },
    { color: 'heroTax', label: getTaxName(form.rules, t), amount: costs?.tax.total },
    { color: 'heroFees', label: t('costs.fees'), amount: costs?.totalFees },
  ];
  return (
    <ResultHero
      isCompact={isCompact}
      label={t('costs.totalCash')}
      figure={formatFigure(costs?.totalCash)}
      badge={<CostsBadge form={form} costs={costs} />}
    >
      <StackedBar series={series} isCompact={isCompact} />
      {!isCompact && <Legend series={series} format={formatFigure} />}
    </ResultHero>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 10, flexDirection: 'row', gap: 3, borderRadius: RADII.pill },
  compactBar: { height: 6 },
  emptyBar: { backgroundColor: colors.heroTrack },
  segment: { flexBasis: 10, borderRadius: RADII.pill },
  heroDeposit: { backgroundColor: colors.heroDeposit },
  heroTax: { backgroundColor: colors.heroTax },
  heroFees: { backgroundColor: colors.heroFees },
  legendAmount: { paddingLeft: DOT_SIZE + SPACING.sm },
}));
