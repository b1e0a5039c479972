import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BudgetFieldRow } from '../../../components/budgetForm';
import { Column, Text } from '../../../components/ui';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import {
  AMOUNT_LIMITS,
  calculateDeposit,
  calculateDepositPct,
  isPositive,
  MISSING_VALUE,
} from '../../../lib/money';
import { DepositSlider } from './DepositSlider';

function useAmountProps(form) {
  const { t } = useTranslation('money');
  const { price } = form.budget;
  const hasPrice = price !== null && !form.getInvalidEntry('price');
  const isKnown = hasPrice && !form.getInvalidEntry('depositPct');
  return {
    isRequired: true,
    readOnly: !hasPrice,
    value: isKnown ? calculateDeposit(form.budget) : null,
    placeholder: isKnown ? undefined : MISSING_VALUE,
    limits: { ...AMOUNT_LIMITS, max: price ?? '0' },
    rangeMessage: t('fields.depositAmount.range'),
    onChangeValue: (deposit) =>
      form.setValue('depositPct', calculateDepositPct({ price, deposit })),
  };
}

/** The deposit as a percentage, an amount and a slider. Only the percentage is stored. */
export function DepositInput({ form, costs }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const amountProps = useAmountProps(form);

  function describeLoan() {
    if (!costs) return t('costs.mortgageUnknown');
    if (!isPositive(costs.loan)) return t('costs.noMortgage');
    return t('costs.mortgageOf', { amount: format(costs.loan) });
  }

  return (
    <Column gap="none">
      <BudgetFieldRow
        form={form}
        names={['depositPct', 'depositAmount']}
        propsByName={{ depositAmount: amountProps }}
      />
      <DepositSlider
        depositPct={form.budget.depositPct}
        onChange={(depositPct) => form.setValue('depositPct', depositPct)}
      />
      <Text variant="small" color="foregroundMuted" align="center" style={styles.loan}>
        {describeLoan()}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  loan: { marginTop: -6 },
});
