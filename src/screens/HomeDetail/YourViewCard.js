import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { HomeFieldsSheet } from '../../components/homeForm';
import { RatingInput, RatingStars } from '../../components/RatingStars';
import { Avatar, DisclosureRow, ListCard, Row, SelectRow, Text } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { STATUSES } from '../../lib/homes';
import { selectBudget } from '../../redux/budgetSelectors';
import { editHome, rateHome } from '../../redux/homeActions';
import { selectRaters } from '../../redux/homeSelectors';
import { NotesField } from './NotesField';

function RatingRow({ home, rater }) {
  const dispatch = useDispatch();
  const value = home.ratings[rater.id];
  return (
    <Row wrap spread gap="none" style={styles.ratingRow}>
      <Row gap="sm" style={styles.rater}>
        <Avatar name={rater.displayName} tone={rater.tone} size="small" />
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {rater.displayName}
        </Text>
      </Row>
      {rater.isCurrentUser ? (
        <RatingInput value={value} onChange={(rating) => dispatch(rateHome(home.id, rating))} />
      ) : (
        <RatingStars name={rater.displayName} value={value} size={20} />
      )}
    </Row>
  );
}

function AmountRow({ home, field, currency }) {
  const { t } = useTranslation('homes');
  const formatMoney = useMoneyFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DisclosureRow
        label={t(`fields.${field}`)}
        valueLabel={
          home[field] === null ? t('detail.addAmount') : formatMoney(home[field], { currency })
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HomeFieldsSheet home={home} fields={[field]} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function YourViewCard({ home, currency }) {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();
  const raters = useSelector(selectRaters);
  const { isInvestor } = useSelector(selectBudget);
  return (
    <ListCard>
      {raters.map((rater) => (
        <RatingRow key={rater.id} home={home} rater={rater} />
      ))}
      <SelectRow
        label={t('detail.status')}
        options={STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) }))}
        value={home.status}
        onChange={(status) => dispatch(editHome(home.id, { status }))}
      />
      <AmountRow home={home} field="offerPrice" currency={currency} />
      {isInvestor && <AmountRow home={home} field="expectedRent" currency={currency} />}
      <NotesField home={home} style={styles.notes} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  ratingRow: { paddingVertical: SPACING.xs },
  rater: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  name: { flexShrink: 1 },
  notes: { paddingVertical: SPACING.md },
});
