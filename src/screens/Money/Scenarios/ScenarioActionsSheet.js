import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Column, Divider, ListItem } from '../../../components/ui';
import { ScenarioNameSheet } from './ScenarioNameSheet';
import { useScenarioActions } from './useScenarioActions';

export function ScenarioActionsSheet({ scenario, onClose }) {
  const { t } = useTranslation('money');
  const actions = useScenarioActions();
  const [isRenaming, setIsRenaming] = useState(false);

  function handleDelete() {
    onClose();
    actions.remove(scenario);
  }

  if (isRenaming) {
    return (
      <ScenarioNameSheet
        title={t('scenarios.renameTitle')}
        initialName={scenario.name}
        onSubmit={(name) => actions.rename(scenario, name)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={scenario.name} onClose={onClose}>
      <Column gap="none">
        <ListItem
          icon="pencil-outline"
          title={t('common:actions.rename')}
          trailing={null}
          onPress={() => setIsRenaming(true)}
        />
        <Divider />
        <ListItem
          icon="trash-outline"
          tone="danger"
          title={t('common:actions.delete')}
          titleColor="danger"
          trailing={null}
          onPress={handleDelete}
        />
      </Column>
    </BottomSheet>
  );
}
