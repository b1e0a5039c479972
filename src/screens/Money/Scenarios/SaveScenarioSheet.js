import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Dialog, useToast } from '../../../components/ui';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { MAX_SCENARIO_COUNT } from '../../../lib/money';
import { saveScenario, selectScenarios } from '../../../redux/scenarios';
import { formatRate } from '../describeMortgage';
import { ScenarioNameSheet } from './ScenarioNameSheet';

export function SaveScenarioSheet({ form: { budget }, results, tool, onClose }) {
  const { t } = useTranslation('money');
  const dispatch = useDispatch();
  const format = useMoneyFormat();
  const showToast = useToast();
  const isFull = useSelector((state) => selectScenarios(state).length >= MAX_SCENARIO_COUNT);

  function handleSubmit(name) {
    dispatch(saveScenario({ name, tool }));
    showToast({ message: t('scenarios.saved') });
  }

  if (isFull) {
    const message = t('scenarios.limit', { count: MAX_SCENARIO_COUNT });
    return <Dialog title={t('scenarios.limitTitle')} message={message} onCancel={onClose} />;
  }
  const initialName = t(`scenarios.defaultName.${tool}`, {
    amount: format(tool === 'afford' ? results.affordability.priceAfterCosts : budget.price),
    region: t(`common:regions.${budget.region}`),
    rate: formatRate(budget.ratePct),
  });
  return (
    <ScenarioNameSheet
      title={t('scenarios.save')}
      initialName={initialName}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
