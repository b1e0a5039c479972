import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../../components/ui';
import { RADII, SPACING } from '../../../constants/theme';
import { useMoneyOptions } from '../../../hooks/useMoneyFormat';
import { formatMoney, MAX_RATE_RISE } from '../../../lib/money';
import { formatRate } from '../describeMortgage';
import { buildChartGeometry, CHART_HEIGHT } from './chartGeometry';
import { ChartLabels } from './ChartLabels';
import { ChartPlot } from './ChartPlot';

const AXIS_CHARACTER_WIDTH = 8;

function ChartContent({ budget, stress, width, format }) {
  const widestLabel = format(stress.rows[MAX_RATE_RISE].payment);
  const left = widestLabel.length * AXIS_CHARACTER_WIDTH + SPACING.sm;
  const geometry = buildChartGeometry(budget, stress, { left, right: width });
  return (
    <View aria-hidden>
      <ChartPlot geometry={geometry} />
      <ChartLabels geometry={geometry} budget={budget} stress={stress} format={format} />
    </View>
  );
}

/** The payment against the rate. Without rows it is a blank panel of the same height. */
export function StressChart({ budget, stress }) {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const moneyOptions = useMoneyOptions();
  const [width, setWidth] = useState(0);
  if (!stress?.rows.length) return <View style={[styles.chart, styles.blank]} />;

  const format = (amount) => formatMoney(amount, { ...moneyOptions, showPence: false });
  const [firstRow, lastRow] = [stress.rows[0], stress.rows[MAX_RATE_RISE]];
  const label = t('stress.chartLabel', {
    firstPayment: format(firstRow.payment),
    firstRate: formatRate(firstRow.ratePct),
    lastPayment: format(lastRow.payment),
    lastRate: formatRate(lastRow.ratePct),
  });
  return (
    <View
      key="chart"
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <ChartContent budget={budget} stress={stress} width={width} format={format} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { height: CHART_HEIGHT },
  blank: { borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
}));
