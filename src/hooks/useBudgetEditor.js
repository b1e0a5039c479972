import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Dialog } from '../components/ui';
import { buildRegionChange, getCurrency } from '../lib/money';
import { updateBudget } from '../redux/budgetActions';
import { selectBudgetRules } from '../redux/budgetSelectors';
import { selectRegionRules } from '../redux/localValuesSlice';

/**
 * `editBudget(fields, onApplied)` sets budget fields. When `fields.region` has another currency it
 * asks first, because no amount is converted; the caller renders `confirmation` for that.
 */
export function useBudgetEditor() {
  const { t } = useTranslation('money');
  const dispatch = useDispatch();
  const currentRules = useSelector(selectBudgetRules);
  const rulesByRegion = useSelector(selectRegionRules);
  const [pendingEdit, setPendingEdit] = useState(null);

  function applyEdit({ fields, nextRules, onApplied }) {
    setPendingEdit(null);
    dispatch(updateBudget({ ...buildRegionChange(currentRules, nextRules), ...fields }));
    onApplied?.();
  }

  function editBudget(fields, onApplied) {
    const nextRules = rulesByRegion[fields.region] ?? currentRules;
    const currency = getCurrency(nextRules);
    const edit = { fields, nextRules, currency, onApplied };
    if (currency === getCurrency(currentRules)) applyEdit(edit);
    else setPendingEdit(edit);
  }

  const confirmation = pendingEdit && (
    <Dialog
      title={t(`currencyChange.title.${pendingEdit.currency}`)}
      message={t('currencyChange.message', {
        region: t(`common:regions.${pendingEdit.nextRules.region}`),
      })}
      confirmLabel={t(`currencyChange.confirm.${pendingEdit.currency}`)}
      onConfirm={() => applyEdit(pendingEdit)}
      onCancel={() => setPendingEdit(null)}
    />
  );

  return { editBudget, confirmation };
}
