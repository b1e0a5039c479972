import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CompareTable } from '../../../components/CompareTable';
import { Disclaimer, EmptyState, Header, ListScreen, Screen } from '../../../components/ui';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { MIN_COMPARED_COUNT } from '../../../lib/compare';
import { selectBuyer } from '../../../redux/budgetSelectors';
import { selectRegionRules } from '../../../redux/localValuesSlice';
import { selectScenarios } from '../../../redux/scenarios';
import { buildScenarioComparison } from './scenarioComparison';

export function CompareScenariosScreen({ route }) {
  const { t } = useTranslation('money');
  const formatMoney = useMoneyFormat();
  const buyer = useSelector(selectBuyer);
  const rulesByRegion = useSelector(selectRegionRules);
  const scenarios = useSelector(selectScenarios).filter(({ key }) =>
    route.params.scenarioKeys.includes(key),
  );

  // Another phone can delete a scenario while this screen is open.
  if (scenarios.length < MIN_COMPARED_COUNT) {
    return (
      <Screen header={<Header title={t('scenarios.compare')} />}>
        <EmptyState
          illustration="scenarios"
          title={t('scenarios.missingTitle')}
          message={t('scenarios.missingMessage')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      header={<Header title={t('scenarios.compareCount', { count: scenarios.length })} />}
    >
      <CompareTable
        {...buildScenarioComparison(scenarios, { t, formatMoney, buyer, rulesByRegion })}
        footer={<Disclaimer>{`${t('comparison.note')} ${t('common:disclaimer')}`}</Disclaimer>}
      />
    </ListScreen>
  );
}
