import { useTranslation } from 'react-i18next';

import { BudgetFieldRow } from '../../components/budgetForm';

export function IncomeFields({ form }) {
  const { t } = useTranslation('money');
  return (
    <>
      <BudgetFieldRow form={form} names={['income', 'partnerIncome']} />
      <BudgetFieldRow
        form={form}
        names={['monthlyCommitments', 'savings']}
        hint={t('situation.moneyHint')}
      />
    </>
  );
}
