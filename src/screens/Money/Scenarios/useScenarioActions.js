import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../../components/ui';
import { updateBudget } from '../../../redux/budgetActions';
import { selectStoredBudget } from '../../../redux/budgetSelectors';
import { openScenario, updateScenario } from '../../../redux/scenarios';

/** Opening overwrites the budget and deleting removes a record, so both offer Undo. */
export function useScenarioActions() {
  const { t } = useTranslation('money');
  const dispatch = useDispatch();
  const showToast = useToast();
  const storedBudget = useSelector(selectStoredBudget);

  function offerUndo(message, undoAction) {
    showToast({
      message,
      actionLabel: t('common:actions.undo'),
      onAction: () => dispatch(undoAction),
    });
  }

  return {
    open(scenario) {
      dispatch(openScenario(scenario));
      offerUndo(t('scenarios.opened', { name: scenario.name }), updateBudget(storedBudget));
    },
    rename({ key }, name) {
      dispatch(updateScenario(key, { name }));
    },
    remove({ key, name }) {
      dispatch(updateScenario(key, { isDeleted: true }));
      offerUndo(t('scenarios.deleted', { name }), updateScenario(key, { isDeleted: false }));
    },
  };
}
