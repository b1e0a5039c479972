import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { PRICE_LIMITS } from '../../lib/money';
import { isPriceRangeValid } from '../../lib/search';
import { selectBudgetPrice } from '../../redux/searchSelectors';
import { AmountField } from '../numberFields';
import { Chip, Column, Row } from '../ui';

/** `entries` comes from `useInvalidEntries`. `onChange` receives the changed bound. */
export function PriceRangeFields({ criteria, entries, onChange }) {
  const { t } = useTranslation('browse');
  const formatAmount = useMoneyFormat();
  const budgetPrice = useSelector(selectBudgetPrice(criteria.currency));

  const getFieldProps = (name) => ({
    ...entries.getFieldProps(name),
    label: t(`price.${name}`),
    placeholder: t('any'),
    currency: criteria.currency,
    value: criteria[name],
    onChangeValue: (value) => onChange({ [name]: value }),
    style: styles.field,
  });

  function applyBudgetPrice() {
    Keyboard.dismiss();
    entries.setEntry('maxPrice', null);
    onChange({ maxPrice: budgetPrice });
  }

  return (
    <Column>
      <Row wrap style={styles.fields}>
        <AmountField {...getFieldProps('minPrice')} />
        <AmountField
          {...getFieldProps('maxPrice')}
          limits={PRICE_LIMITS}
          error={isPriceRangeValid(criteria) ? undefined : t('price.belowMinimum')}
        />
      </Row>
      {budgetPrice && (
        <Chip
          icon="wallet-outline"
          label={t('price.useBudget', { price: formatAmount(budgetPrice) })}
          isSelected={criteria.maxPrice === budgetPrice}
          onPress={applyBudgetPrice}
          style={styles.budgetChip}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 150, minWidth: 0 },
  budgetChip: { alignSelf: 'flex-start' },
});
