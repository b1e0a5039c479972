import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Icon, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { selectAffordability, selectCosts } from '../../redux/budgetSelectors';
import { useOpenTool } from '../Journey/tools';

/** Shows `amount`, or `prompt` while it is undefined. */
function KpiTile({ label, amount, prompt, onPress }) {
  const formatAmount = useMoneyFormat();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row spread gap="xs">
        <Text variant="small" color="foregroundMuted">
          {label}
        </Text>
        <Icon name="chevron-forward" size={15} color="outline" />
      </Row>
      {amount ? (
        <Text variant="title2">{formatAmount(amount)}</Text>
      ) : (
        <Text variant="headline" color="accent">
          {prompt}
        </Text>
      )}
    </Card>
  );
}

export function BudgetTiles() {
  const { t } = useTranslation('dashboard');
  const openTool = useOpenTool();
  const affordability = useSelector(selectAffordability);
  const costs = useSelector(selectCosts);
  return (
    <Row wrap style={styles.row}>
      <KpiTile
        label={t('budget.limit')}
        amount={affordability?.priceAfterCosts}
        prompt={t('budget.limitEmpty')}
        onPress={() => openTool('afford')}
      />
      <KpiTile
        label={t('budget.cash')}
        amount={costs?.totalCash}
        prompt={t('budget.cashEmpty')}
        onPress={() => openTool('costs')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  // A tile is at least as wide as its figure, so long figures stack the tiles instead of clipping.
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: SPACING.xs },
});
