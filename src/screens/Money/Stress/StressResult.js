import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { formatPercent, isPositive, RATE_RISES } from '../../../lib/money';
import { StressChart } from './StressChart';
import { StressRow } from './StressRow';

/** Returns the card's title and subtitle. */
function describeLimit(stress, t) {
  if (!stress?.rows.length) return [t('stress.title'), t('stress.noResult')];
  if (!stress.limitCrossing) return [t('stress.title'), t('stress.setLimit')];
  const { ratePct, headroomPoints } = stress.limitCrossing;
  if (ratePct === null) return [t('stress.limitNotReached'), t('stress.limitNotReachedDetail')];
  const rate = formatPercent(ratePct);
  if (stress.rows[0].isOverLimit) {
    const detailKey = isPositive(ratePct) ? 'limitBelowToday' : 'limitBelowAnyRate';
    return [t('stress.overLimitToday'), t(`stress.${detailKey}`, { rate })];
  }
  const detailKey = isPositive(headroomPoints) ? 'headroom' : 'noHeadroom';
  return [
    t('stress.limitReachedAt', { rate }),
    t(`stress.${detailKey}`, { points: headroomPoints }),
  ];
}

/** Keeps its shape while `stress` is null. */
export function StressResult({ budget, stress }) {
  const { t } = useTranslation('money');
  const [title, subtitle] = describeLimit(stress, t);
  return (
    <Card style={styles.card}>
      <Column gap="none">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="small" color="foregroundMuted">
          {subtitle}
        </Text>
      </Column>
      <StressChart budget={budget} stress={stress} />
      <Column gap="none">
        {RATE_RISES.map((risePoints, index) => (
          <StressRow
            key={risePoints}
            budget={budget}
            risePoints={risePoints}
            row={stress?.rows[index]}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
