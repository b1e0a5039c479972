import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, HeroDivider, Row, Text } from '../../../components/ui';
import { TYPOGRAPHY } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { calculateCosts, compareDecimals, isPositive, listMissingInputs } from '../../../lib/money';
import { BalanceBadge, HeroLabel, NoResultBadge, ResultHero } from '../ResultHero';

function explainResult(affordability, budget, { t, format }) {
  if (!affordability) return t('afford.missingHint');
  const { maxPrice, priceAfterCosts, maxFundablePrice, limitingFactor } = affordability;
  if (compareDecimals(budget.availableCash, budget.totalFees) <= 0) {
    return t('afford.noCash', { amount: format(budget.totalFees) });
  }
  if (limitingFactor === 'costs') return t('afford.whyLower', { amount: format(priceAfterCosts) });
  return compareDecimals(maxFundablePrice, maxPrice) > 0
    ? t('afford.withinReach', { amount: format(maxFundablePrice) })
    : t('afford.coversCosts');
}

/** The maximum price never appears without the price after tax and fees, which leads when lower. */
export function AffordHero({ form, results: { affordability }, isCompact }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { budget, rules } = form;
  const [primary, secondary] =
    affordability?.limitingFactor === 'costs'
      ? ['priceAfterCosts', 'maxPrice']
      : ['maxPrice', 'priceAfterCosts'];

  function renderBadge() {
    if (!affordability) {
      const prompt = form.isValid && t(`afford.missing.${listMissingInputs(budget).join('_')}`);
      return <NoResultBadge form={form} prompt={prompt} />;
    }
    const price = affordability.priceAfterCosts;
    if (primary !== 'maxPrice' || !isPositive(price)) return null;
    return <BalanceBadge cashBalance={calculateCosts({ ...budget, price }, rules).cashBalance} />;
  }

  if (isCompact) {
    return (
      <ResultHero
        isCompact
        label={t('afford.priceAfterCosts')}
        figure={format(affordability?.priceAfterCosts)}
        badge={renderBadge()}
      />
    );
  }
  return (
    <ResultHero
      label={t(`afford.${primary}`)}
      figure={format(affordability?.[primary])}
      badge={!affordability && renderBadge()}
    >
      <HeroDivider />
      <Row gap="xs" spread wrap>
        <Column accessible gap="none">
          <HeroLabel>{t(`afford.${secondary}`)}</HeroLabel>
          <Text testID="hero-second-figure" variant="title2" color="white">
            {format(affordability?.[secondary])}
          </Text>
        </Column>
        {affordability && renderBadge()}
      </Row>
      <Text variant="small" color="heroForegroundMuted" style={styles.explanation}>
        {form.isValid && explainResult(affordability, budget, { t, format })}
      </Text>
    </ResultHero>
  );
}

const styles = StyleSheet.create({
  // The sentence changes with each keystroke; a steady height keeps the fields below in place.
  explanation: { minHeight: 2 * TYPOGRAPHY.small.lineHeight },
});
