import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BottomSheet, Button, EmptyState } from '../../../components/ui';
import { MIN_COMPARED_COUNT } from '../../../lib/compare';
import { selectScenarios } from '../../../redux/scenarios';
import { ChooseScenariosSheet } from './ChooseScenariosSheet';
import { SaveScenarioButton } from './SaveScenarioButton';
import { SaveScenarioSheet } from './SaveScenarioSheet';
import { ScenarioActionsSheet } from './ScenarioActionsSheet';
import { ScenarioList } from './ScenarioList';
import { ScenarioRow } from './ScenarioRow';
import { useScenarioActions } from './useScenarioActions';

/** Its further sheets are rendered among its children: iOS cannot present sibling modals. */
export function ScenariosSheet({ form, results, tool, canSave, onOpened, onClose }) {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const actions = useScenarioActions();
  const scenarios = useSelector(selectScenarios);
  const [childSheet, setChildSheet] = useState(null);
  const closeChildSheet = () => setChildSheet(null);

  function handleOpen(scenario) {
    actions.open(scenario);
    onClose();
    onOpened(scenario);
  }

  function handleCompare(scenarioKeys) {
    onClose();
    navigation.navigate('CompareScenarios', { scenarioKeys });
  }

  const footer = (
    <>
      {scenarios.length >= MIN_COMPARED_COUNT && (
        <Button
          variant="text"
          icon="git-compare-outline"
          title={t('scenarios.compare')}
          onPress={() => setChildSheet({ name: 'compare' })}
        />
      )}
      <SaveScenarioButton
        title={t('scenarios.saveCurrent')}
        disabled={!canSave}
        onPress={() => setChildSheet({ name: 'save' })}
      />
    </>
  );

  return (
    <BottomSheet title={t('scenarios.title')} onClose={onClose} footer={footer}>
      {scenarios.length === 0 ? (
        <EmptyState
          isCompact
          illustration="scenarios"
          title={t('scenarios.emptyTitle')}
          message={t('scenarios.emptyMessage')}
        />
      ) : (
        <ScenarioList
          scenarios={scenarios}
          renderRow={(scenario) => (
            <ScenarioRow
              scenario={scenario}
              onOpen={() => handleOpen(scenario)}
              onShowActions={() => setChildSheet({ name: 'actions', scenario })}
            />
          )}
        />
      )}
      {childSheet?.name === 'actions' && (
        <ScenarioActionsSheet scenario={childSheet.scenario} onClose={closeChildSheet} />
      )}
      {childSheet?.name === 'compare' && (
        <ChooseScenariosSheet
          scenarios={scenarios}
          onCompare={handleCompare}
          onClose={closeChildSheet}
        />
      )}
      {childSheet?.name === 'save' && canSave && (
        <SaveScenarioSheet form={form} results={results} tool={tool} onClose={closeChildSheet} />
      )}
    </BottomSheet>
  );
}
