import { format } from 'date-fns/format';
import { useDispatch, useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow';
import { buildSchemeFacts, evaluateSchemes, listOpenQuestions } from '../../lib/schemes';
import { updateBudget } from '../../redux/budgetActions';
import { selectBudget, selectStoredBudget } from '../../redux/budgetSelectors';
import { editRecord, selectRecord } from '../../redux/records';
import { selectJourney } from '../../redux/serverStateSlice';

const selectPreferences = selectRecord('preferences', 'current');

/** Evaluates `schemes` for the buyer's budget and questionnaire answers. */
export function useSchemeResults(schemes) {
  const dispatch = useDispatch();
  const budget = useSelector(selectBudget);
  const { owners } = useSelector(selectJourney);
  const schemeAnswers = useSelector(selectPreferences)?.schemeAnswers;
  // The stored value is null until the buyer sets it; the budget's default of false is no answer.
  const { isNewBuild } = useSelector(selectStoredBudget);
  const today = format(useNow(), 'yyyy-MM-dd');

  function evaluateAnswers(answers) {
    const facts = buildSchemeFacts({ budget, owners, answers });
    return evaluateSchemes({ schemes, region: budget.region, facts, today });
  }

  function saveAnswer({ fact, isBudgetField }, value) {
    const fields = { schemeAnswers: { ...schemeAnswers, [fact]: value } };
    dispatch(
      isBudgetField
        ? updateBudget({ [fact]: value })
        : editRecord({ entity: 'preferences', key: 'current', fields }),
    );
  }

  const answers = { ...schemeAnswers, isNewBuild };
  return {
    region: budget.region,
    results: evaluateAnswers(answers),
    applicableQuestions: listOpenQuestions(evaluateAnswers({})),
    answers,
    saveAnswer,
  };
}
