import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BottomSheet, Button } from '../../../components/ui';
import { MIN_COMPARED_COUNT } from '../../../lib/compare';
import { selectScenarios } from '../../../redux/scenarios';
import { SaveScenarioButton } from './SaveScenarioButton';
import { SaveScenarioSheet } from './SaveScenarioSheet';
import { ScenarioList } from './ScenarioList';
import { ScenarioNameSheet } from './ScenarioNameSheet';
import { ScenarioRow, SelectableScenarioRow } from './ScenarioRow';
import { useScenarioActions } from './useScenarioActions';
import { useScenarioSelection } from './useScenarioSelection';

function ListFooter({ canCompare, canSave, onCompare, onSave }) {
  const { t } = useTranslation('money');
  return (
    <>
      {canCompare && (
        <Button
          variant="text"
          icon="git-compare-outline"
          title={t('scenarios.compare')}
          onPress={onCompare}
        />
      )}
      <SaveScenarioButton title={t('scenarios.saveCurrent')} disabled={!canSave} onPress={onSave} />
    </>
  );
}

function SelectionFooter({ selection, onClose }) {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const count = selection.keys.length;
  const canCompare = count >= MIN_COMPARED_COUNT;

  function openComparison() {
    onClose();
    navigation.navigate('CompareScenarios', { scenarioKeys: selection.keys });
  }

  return (
    <>
      <Button variant="text" title={t('common:actions.cancel')} onPress={selection.cancel} />
      <Button
        title={canCompare ? t('scenarios.compareCount', { count }) : t('scenarios.compare')}
        disabled={!canCompare}
        onPress={openComparison}
      />
    </>
  );
}

/** The name sheets are rendered among its children: iOS cannot present sibling modals. */
export function ScenariosSheet({ form, results, tool, canSave, onOpened, onClose }) {
  const { t } = useTranslation('money');
  const actions = useScenarioActions();
  const scenarios = useSelector(selectScenarios);
  const selection = useScenarioSelection(scenarios);
  const [renamedScenario, setRenamedScenario] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  function handleOpen(scenario) {
    actions.open(scenario);
    onClose();
    onOpened(scenario);
  }

  const renderRow = (scenario) =>
    selection.keys ? (
      <SelectableScenarioRow scenario={scenario} {...selection.getRowProps(scenario)} />
    ) : (
      <ScenarioRow
        scenario={scenario}
        onOpen={() => handleOpen(scenario)}
        onRename={() => setRenamedScenario(scenario)}
        onDelete={() => actions.remove(scenario)}
      />
    );

  const footer = selection.keys ? (
    <SelectionFooter selection={selection} onClose={onClose} />
  ) : (
    <ListFooter
      canCompare={scenarios.length >= MIN_COMPARED_COUNT}
      canSave={canSave}
      onCompare={selection.start}
      onSave={() => setIsSaving(true)}
    />
  );

  return (
    <BottomSheet
      title={t(selection.keys ? 'scenarios.chooseTitle' : 'scenarios.title')}
      onClose={onClose}
      footer={footer}
    >
      <ScenarioList scenarios={scenarios} renderRow={renderRow} />
      {renamedScenario && (
        <ScenarioNameSheet
          title={t('scenarios.renameTitle')}
          initialName={renamedScenario.name}
          onSubmit={(name) => actions.rename(renamedScenario, name)}
          onClose={() => setRenamedScenario(null)}
        />
      )}
      {isSaving && canSave && (
        <SaveScenarioSheet
          form={form}
          results={results}
          tool={tool}
          onClose={() => setIsSaving(false)}
        />
      )}
    </BottomSheet>
  );
}
