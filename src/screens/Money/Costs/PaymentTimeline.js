import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, createThemedStyles, Row, SectionHeader, Text } from '../../../components/ui';
import { RADII, SPACING } from '../../../constants/theme';
import { buildPaymentTimeline } from '../../../lib/money';
import { AmountLine } from '../AmountLine';
import { describeTimelineStep } from '../describeCosts';

function TimelineStep({ title, detail, amount, isLast }) {
  const styles = useStyles();
  return (
    <Row style={styles.step}>
      <View style={styles.rail}>
        <View style={styles.marker} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column fill gap="none" style={!isLast && styles.spaced}>
        <AmountLine label={title} amount={amount} />
        <Text variant="small" color="foregroundMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

export function PaymentTimeline({ budget, rules, costs, formatLine }) {
  const { t } = useTranslation('money');
  const timeline = buildPaymentTimeline(budget, costs, rules);
  if (timeline.length === 0) return null;
  const hasTax = timeline.some((step) => step.items.includes('tax'));
  return (
    <>
      <SectionHeader title={t('timeline.title')} />
      <Card>
        <View>
          {timeline.map((step, index) => (
            <TimelineStep
              key={step.event}
              {...describeTimelineStep(step, timeline, { rules, t })}
              amount={formatLine(step.amount)}
              isLast={index === timeline.length - 1}
            />
          ))}
        </View>
        {hasTax && rules.taxDueDays && (
          <Text variant="caption" color="foregroundMuted">
            {t('timeline.taxDue', { count: rules.taxDueDays })}
          </Text>
        )}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { alignItems: 'stretch' },
  spaced: { paddingBottom: SPACING.md },
  rail: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  marker: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.chartDeposit,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
}));
