import { format as formatDate } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  CheckIndicator,
  Column,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { formatPercent, getMagnitude, isNegative } from '../../../lib/money';

const FIGURE_BY_TOOL = { costs: 'totalCash', stress: 'monthlyPayment', afford: 'priceAfterCosts' };

function describeInputs({ tool, price, depositPct, createdAt }, { t, format }) {
  const date = new Date(createdAt);
  return [
    tool !== 'afford' && format(price),
    t('scenarios.depositSummary', { percent: formatPercent(depositPct) }),
    isToday(date)
      ? t('scenarios.today')
      : formatDate(date, isThisYear(date) ? 'd\u00a0MMM' : 'd\u00a0MMM\u00a0yyyy'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeOutcome({ tool, result: { cashBalance } }, { t, format }) {
  if (tool !== 'costs' || !cashBalance) {
    return { text: t(`scenarios.resultCaption.${tool}`), color: 'foregroundMuted' };
  }
  const amount = format(getMagnitude(cashBalance));
  return isNegative(cashBalance)
    ? { text: t('balance.short', { amount }), color: 'danger' }
    : { text: t('balance.leftOver', { amount }), color: 'success' };
}

/** The figures are those that were saved. */
function ScenarioSummary({ scenario }) {
  const { t } = useTranslation('money');
  const formatInCurrency = useMoneyFormat();
  const format = (amount) => formatInCurrency(amount, { currency: scenario.result.currency });
  const outcome = describeOutcome(scenario, { t, format });
  return (
    <>
      <Column fill gap="none">
        <Text weight="semibold" numberOfLines={2}>
          {scenario.name}
        </Text>
        <Text variant="small" color="foregroundMuted">
          {describeInputs(scenario, { t, format })}
        </Text>
      </Column>
      <Column gap="none" style={styles.result}>
        <Text weight="semibold" align="right">
          {format(scenario.result[FIGURE_BY_TOOL[scenario.tool]])}
        </Text>
        <Text variant="small" color={outcome.color} align="right">
          {outcome.text}
        </Text>
      </Column>
    </>
  );
}

export function ScenarioRow({ scenario, onOpen, onRename, onDelete }) {
  const { t } = useTranslation('money');
  const [isExpanded, setIsExpanded] = useState(false);

  function handleRename() {
    setIsExpanded(false);
    onRename();
  }

  return (
    <>
      <Row gap="none">
        <Touchable onPress={onOpen} style={[styles.row, styles.fill]}>
          <ScenarioSummary scenario={scenario} />
        </Touchable>
        <IconButton
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'ellipsis-vertical'}
          label={t('scenarios.moreActions', { name: scenario.name })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.moreButton}
        />
      </Row>
      {isExpanded && (
        <Row gap="sm" style={styles.actions}>
          <Button
            isCompact
            variant="tinted"
            title={t('common:actions.rename')}
            onPress={handleRename}
            style={styles.fill}
          />
          <Button
            isCompact
            variant="danger"
            title={t('common:actions.delete')}
            onPress={onDelete}
            style={styles.fill}
          />
        </Row>
      )}
    </>
  );
}

export function SelectableScenarioRow({ scenario, isSelected, disabled, onToggle }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      hasHaptic
      disabled={disabled}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckIndicator isChecked={isSelected} style={disabled && styles.disabled} />
      <ScenarioSummary scenario={scenario} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  result: { maxWidth: '48%' },
  actions: { paddingBottom: SPACING.md },
  moreButton: { marginRight: -SPACING.md },
  disabled: { opacity: 0.35 },
});
