import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BudgetBadge } from '../../components/BudgetBadge';
import { HomePicture } from '../../components/HomePicture';
import { SaveHomeButton } from '../../components/SaveHomeButton';
import { Badge, Card, Column, Divider, Icon, Row, Text } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { describeHome, formatFullAddress } from '../../lib/homes';
import { isPositive } from '../../lib/money';
import { listMetPriorities } from '../../lib/quiz';
import { selectHomePricer } from '../../redux/budgetSelectors';

export const PICTURE_ASPECT_RATIO = 5 / 3;

export const ListingCard = memo(function ListingCard({ listing, priorityIds }) {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat();
  const priceHome = useSelector(selectHomePricer);
  const pricing = useMemo(() => priceHome(listing), [priceHome, listing]);

  // The heart is a sibling of the card, since a screen reader cannot reach a nested button.
  return (
    <View testID="listing">
      <Card
        onPress={() => navigation.navigate('HomeDetail', { propertyId: listing.id })}
        style={styles.card}
      >
        <View>
          <HomePicture home={listing} style={styles.picture} />
          {listing.agentName && <Badge label={listing.agentName} style={styles.agent} />}
        </View>
        <Column style={styles.body}>
          <View>
            <Row spread wrap gap="xs" style={styles.priceRow}>
              <Text variant="title2">
                {formatAmount(listing.price, { currency: pricing.currency })}
              </Text>
              <BudgetBadge badge={pricing.badge} />
            </Row>
            <Text weight="medium" numberOfLines={2}>
              {formatFullAddress(listing)}
            </Text>
            <Text variant="small" color="foregroundMuted">
              {describeHome(listing, t)}
            </Text>
          </View>
          <MetPriorities priorityIds={listMetPriorities(listing, priorityIds)} />
          <Divider />
          <Costs pricing={pricing} />
        </Column>
      </Card>
      <SaveHomeButton listing={listing} style={styles.saveButton} />
    </View>
  );
});

function MetPriorities({ priorityIds }) {
  const { t } = useTranslation('quiz');
  if (priorityIds.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {priorityIds.map((id) => (
        <Badge key={id} tone="accent" icon="checkmark" label={t(`priorities.${id}.title`)} />
      ))}
    </Row>
  );
}

function Costs({ pricing }) {
  const { t } = useTranslation('browse');
  const formatAmount = useMoneyFormat();
  const { currency, tax, totalCash, monthlyPayment } = pricing;
  if (pricing.isOtherCurrency) {
    return (
      <Cost icon="receipt-outline" amount={formatAmount(tax, { currency })} label={t('card.tax')} />
    );
  }
  return (
    <Row spread wrap gap="sm">
      <Cost icon="wallet-outline" amount={formatAmount(totalCash)} label={t('card.cashNeeded')} />
      {isPositive(monthlyPayment) ? (
        <Cost
          icon="calendar-outline"
          amount={formatAmount(monthlyPayment)}
          label={t('card.monthly')}
        />
      ) : (
        <Cost icon="calendar-outline" label={t('card.noMortgage')} />
      )}
    </Row>
  );
}

function Cost({ icon, amount, label }) {
  return (
    <Row wrap gap="xs" style={styles.cost}>
      <Icon name={icon} size={17} color="accent" style={styles.costIcon} />
      {amount && <Text weight="semibold">{amount}</Text>}
      <Text variant="small" color="foregroundMuted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  agent: { position: 'absolute', left: SPACING.md, bottom: SPACING.md, maxWidth: '70%' },
  body: { padding: SPACING.lg, paddingTop: SPACING.md },
  priceRow: { marginBottom: 2 },
  cost: { flexShrink: 1 },
  costIcon: { marginRight: 2 },
  saveButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
