import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressRing, Row, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { formatPercent, MISSING_VALUE } from '../../../lib/money';
import { describeMortgage } from '../describeMortgage';
import { HeroFigure, HeroFrame, HeroLabel, NoResultBadge } from '../ResultHero';

const RING_SIZE = 88;
/** The ring has room for three digits. */
const MAX_RING_PCT = 999;

export function StressHero({ form, results: { stress }, isCompact }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const today = stress?.rows[0];
  const sharePct = today?.incomeSharePct;
  const hasRing = !isCompact && Boolean(sharePct) && Number(sharePct) <= MAX_RING_PCT;

  function getFigure() {
    if (!stress) return MISSING_VALUE;
    return today ? format(today.payment, { showPence: true }) : t('stress.noMortgage');
  }

  return (
    <HeroFrame isCompact={isCompact}>
      <Row style={!isCompact && styles.content}>
        <Column fill gap="none">
          <HeroLabel>{t('stress.paymentToday')}</HeroLabel>
          <Row gap="xs" spread wrap>
            <HeroFigure
              text={getFigure()}
              isCompact={isCompact}
              reservedWidth={hasRing ? RING_SIZE + SPACING.md : 0}
            />
            {!stress && <NoResultBadge form={form} prompt={t('costs.enterPrice')} />}
          </Row>
          {stress && (
            <Text variant="small" color="heroForegroundMuted">
              {today
                ? describeMortgage(form.budget, stress.loan, { t, format })
                : t('stress.noMortgageDetail')}
            </Text>
          )}
        </Column>
        {hasRing && (
          <ProgressRing
            progress={Number(sharePct) / 100}
            value={formatPercent(sharePct)}
            caption={t('stress.ofIncome')}
          />
        )}
      </Row>
    </HeroFrame>
  );
}

const styles = StyleSheet.create({
  // The ring comes and goes with the result; a steady height keeps the fields below in place.
  content: { minHeight: RING_SIZE },
});
