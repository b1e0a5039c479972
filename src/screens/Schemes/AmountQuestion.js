import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AmountField, useInvalidEntries } from '../../components/numberFields';
import { Button } from '../../components/ui';
import { BUDGET_LIMITS } from '../../lib/money';
import { updateBudget } from '../../redux/budgetActions';
import { selectStoredBudget } from '../../redux/budgetSelectors';

/** Asks for the budget fields of `question.amountFields`, and saves them on "Next". */
export function AmountQuestion({ question: { fact, amountFields }, onAnswered }) {
  const { t } = useTranslation('schemes');
  const dispatch = useDispatch();
  const storedBudget = useSelector(selectStoredBudget);
  const entries = useInvalidEntries();
  const [changedFields, setChangedFields] = useState({});
  const values = { ...storedBudget, ...changedFields };

  function saveAmounts() {
    if (Object.keys(changedFields).length > 0) dispatch(updateBudget(changedFields));
    onAnswered();
  }

  return (
    <>
      {amountFields.map((field) => (
        <AmountField
          key={field}
          label={t(`questions.${fact}.fields.${field}`)}
          value={values[field]}
          limits={BUDGET_LIMITS[field]}
          onChangeValue={(value) => setChangedFields((fields) => ({ ...fields, [field]: value }))}
          {...entries.getFieldProps(field)}
        />
      ))}
      <Button
        title={t('common:actions.next')}
        disabled={entries.hasInvalidEntry || amountFields.every((field) => values[field] === null)}
        onPress={saveAmounts}
      />
    </>
  );
}
