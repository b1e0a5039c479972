import { useTranslation } from 'react-i18next';

import { BudgetFieldRow, useBudgetForm } from './budgetForm';
import { BottomSheet, Button } from './ui';

/** Edits the budget's deposit, rate and term from outside the Money tab. */
export function MortgageTermsSheet({ onClose }) {
  const { t } = useTranslation('money');
  const form = useBudgetForm();
  return (
    <BottomSheet
      title={t('mortgageTerms.title')}
      hasUnsavedChanges={!form.isValid}
      onClose={onClose}
      footer={
        <Button title={t('common:actions.done')} disabled={!form.isValid} onPress={onClose} />
      }
    >
      <BudgetFieldRow
        form={form}
        names={['depositPct', 'ratePct', 'termYears']}
        hint={t('mortgageTerms.note')}
      />
    </BottomSheet>
  );
}
