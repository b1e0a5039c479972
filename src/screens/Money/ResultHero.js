import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, HeroBadge, HeroCard, Row, Text } from '../../components/ui';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { getMagnitude, hasPence, isNegative } from '../../lib/money';

const HERO_INSETS = 2 * (SPACING.lg + SPACING.xl);
const CHARACTER_WIDTH_EM = 0.6;
const FRACTION_WIDTH_EM = 0.9;
const FIGURE_VARIANTS = ['display', 'displayWords', 'title1', 'title2'];

/** Returns the largest text variant in which the figure fits on one line. */
function useFigureVariant({ whole, fraction, reservedWidth }) {
  const { width, fontScale } = useWindowDimensions();
  const widthEm = whole.length * CHARACTER_WIDTH_EM + (fraction ? FRACTION_WIDTH_EM : 0);
  const maxFontSize = (width - HERO_INSETS - reservedWidth) / widthEm;
  const isWithinWidth = (variant) => TYPOGRAPHY[variant].fontSize * fontScale <= maxFontSize;
  return FIGURE_VARIANTS.find(isWithinWidth) ?? 'headline';
}

export function HeroFigure({ text, isCompact, reservedWidth = 0 }) {
  const [whole, fraction] = text.split('.');
  const fittedVariant = useFigureVariant({ whole, fraction, reservedWidth });
  const isLarge = fittedVariant.startsWith('display');
  const variant = isCompact && isLarge ? 'title1' : fittedVariant;
  return (
    <Text testID="hero-figure" variant={variant} color="white">
      {whole}
      {fraction && (
        <Text variant={variant === 'display' ? 'title2' : 'headline'} color="white">
          .{fraction}
        </Text>
      )}
    </Text>
  );
}

export function HeroLabel({ children }) {
  return (
    <Text variant="control" weight="regular" color="heroForegroundMuted">
      {children}
    </Text>
  );
}

export function HeroFrame({ isCompact, children }) {
  return <HeroCard style={isCompact && styles.compact}>{children}</HeroCard>;
}

/** A label and a figure with `badge` beside it, then `children`. */
export function ResultHero({ label, figure, badge, isCompact, children }) {
  return (
    <HeroFrame isCompact={isCompact}>
      <Column gap="none">
        <HeroLabel>{label}</HeroLabel>
        <Row gap="xs" spread wrap>
          <HeroFigure text={figure} isCompact={isCompact} />
          {badge}
        </Row>
      </Column>
      {children}
    </HeroFrame>
  );
}

export function BalanceBadge({ cashBalance }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  if (cashBalance === null) return null;
  const amount = format(getMagnitude(cashBalance), { showPence: hasPence(cashBalance) });
  return isNegative(cashBalance) ? (
    <HeroBadge icon="alert-circle" iconColor="heroTax" label={t('balance.short', { amount })} />
  ) : (
    <HeroBadge icon="checkmark-circle" label={t('balance.leftOver', { amount })} />
  );
}

/** Says why there is no result: an invalid entry or, failing that, the `prompt`. */
export function NoResultBadge({ form, prompt }) {
  const { t } = useTranslation('money');
  if (form.isValid) return <HeroBadge icon="create-outline" iconColor="white" label={prompt} />;
  const entry = form.invalidEntries.find(({ message }) => message);
  if (!entry) return null;
  const label = t('check', { subject: t(`fields.${entry.name}.subject`) });
  return <HeroBadge icon="alert-circle" iconColor="heroTax" label={label} />;
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.sm, paddingVertical: SPACING.md, boxShadow: 'none' },
});
