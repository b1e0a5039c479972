import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { MortgageTermsSheet } from '../../components/MortgageTermsSheet';
import { Icon, OptionSheet, Row, Text, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useLocalValue } from '../../hooks/useLocalValue';
import { formatNumber, formatPercent } from '../../lib/money';
import { selectBudget } from '../../redux/budgetSelectors';
import {
  BROWSE_SORT_KEY,
  selectBrowseSort,
  selectKnownPriorityIds,
} from '../../redux/searchSelectors';

const PLAIN_SORTS = ['newest', 'price_asc', 'price_desc'];
const QUIZ_OPTION = 'quiz';

function selectMortgageTerms(state) {
  const { depositPct, ratePct, currency } = selectBudget(state);
  return { depositPct, ratePct, currency };
}

/** The result count, the terms that each card is priced on, and the sort order. */
export function ResultsBar({ page }) {
  const { t } = useTranslation('browse');
  const terms = useSelector(selectMortgageTerms, shallowEqual);
  const sort = useSelector(selectBrowseSort);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const homes = t(page.isCountCapped ? 'results.capped' : 'results.count', {
    count: page.totalCount,
    total: formatNumber(String(page.totalCount), 0),
  });
  const isPriced = page.currency === terms.currency;
  const summary = t(isPriced ? 'results.withTerms' : `results.inCurrency.${page.currency}`, {
    homes,
    deposit: formatPercent(terms.depositPct),
    rate: formatPercent(terms.ratePct),
  });

  return (
    <Row spread style={styles.bar}>
      <Touchable
        accessibilityHint={t('results.editTerms')}
        disabled={!isPriced}
        onPress={() => setOpenSheet('terms')}
        style={[styles.control, styles.summary]}
      >
        <Text variant="small" color="foregroundMuted" style={styles.summary}>
          {summary}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('filterLabel', { filter: t('sort.title'), value: t(`sort.${sort}`) })}
        onPress={() => setOpenSheet('sort')}
        style={styles.control}
      >
        <Icon name="swap-vertical" size={15} color="accent" />
        <Text variant="small" weight="semibold" color="accent">
          {t(`sort.${sort}`)}
        </Text>
      </Touchable>
      {openSheet === 'terms' && <MortgageTermsSheet onClose={closeSheet} />}
      {openSheet === 'sort' && <SortSheet sort={sort} onClose={closeSheet} />}
    </Row>
  );
}

function SortSheet({ sort, onClose }) {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const priorityIds = useSelector(selectKnownPriorityIds);
  const [, setSort] = useLocalValue(BROWSE_SORT_KEY);
  const createOption = (value, hint) => ({ value, hint, label: t(`sort.${value}`) });
  const priorityNames = priorityIds.map((id) => t(`quiz:priorities.${id}.title`)).join(' · ');
  const plainOptions = PLAIN_SORTS.map((value) => createOption(value));
  const options = priorityNames
    ? [createOption('best_match', priorityNames), ...plainOptions, createOption(QUIZ_OPTION)]
    : [{ ...createOption('best_match', t('sort.quizHint')), value: QUIZ_OPTION }, ...plainOptions];

  return (
    <OptionSheet
      title={t('sort.title')}
      options={options}
      value={sort}
      onChange={(value) => (value === QUIZ_OPTION ? navigation.navigate('Quiz') : setSort(value))}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  // The touch areas overlap the list's gap, which keeps the text close to the first card.
  bar: { marginBottom: -SPACING.md, paddingHorizontal: SPACING.xs },
  control: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  summary: { flexShrink: 1 },
});
