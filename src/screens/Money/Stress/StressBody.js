import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BudgetField, BudgetFieldRow } from '../../../components/budgetForm';
import { Card, Column, Divider, SectionHeader, SwitchRow } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { formatPercent, isCashPurchase } from '../../../lib/money';
import { AmountLine } from '../AmountLine';
import { ResultAndInputs } from '../ResultAndInputs';
import { StressResult } from './StressResult';

function MortgageCard({ form }) {
  const { t } = useTranslation('money');
  const { isInterestOnly } = form.budget;
  return (
    <Card style={styles.cardEndingInRow}>
      <BudgetFieldRow form={form} names={['price', 'depositPct']} />
      <BudgetFieldRow
        form={form}
        names={['ratePct', 'termYears', 'monthlyLimit']}
        hint={t('stress.limitHint')}
      />
      <Column gap="none">
        <Divider />
        <SwitchRow
          label={t('stress.interestOnly')}
          hint={isInterestOnly ? t('stress.interestOnlyHint') : undefined}
          value={isInterestOnly}
          onChange={(value) => form.setValue('isInterestOnly', value)}
        />
      </Column>
    </Card>
  );
}

function RentSection({ form, stress }) {
  const { t } = useTranslation('money');
  return (
    <>
      <SectionHeader title={t('stress.rentSection')} />
      <Card>
        <BudgetField form={form} name="expectedRent" hint={t('stress.rentHint')} />
        <AmountLine label={t('stress.grossYield')} amount={formatPercent(stress?.grossYieldPct)} />
      </Card>
    </>
  );
}

export function StressBody({ form, results: { stress } }) {
  const { t } = useTranslation('money');
  const { budget } = form;
  return (
    <>
      <ResultAndInputs
        hasResult={stress?.rows.length > 0}
        result={!isCashPurchase(budget) && <StressResult budget={budget} stress={stress} />}
        inputs={<MortgageCard form={form} />}
      />
      {budget.isInvestor && <RentSection form={form} stress={stress} />}
      <SectionHeader title={t('stress.monthlySection')} />
      <Card>
        <BudgetFieldRow
          form={form}
          names={['takeHomePay', 'otherSpending']}
          hint={t('stress.monthlyHint')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cardEndingInRow: { paddingBottom: SPACING.xs },
});
