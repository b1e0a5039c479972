import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Text } from '../../../components/ui';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../../lib/compare';
import { ScenarioList } from './ScenarioList';
import { SelectableScenarioRow } from './ScenarioRow';

export function ChooseScenariosSheet({ scenarios, onCompare, onClose }) {
  const { t } = useTranslation('money');
  const [selectedKeys, setSelectedKeys] = useState(() =>
    scenarios.length <= MAX_COMPARED_COUNT ? scenarios.map(({ key }) => key) : [],
  );
  const count = selectedKeys.length;
  const canCompare = count >= MIN_COMPARED_COUNT;

  function renderRow(scenario) {
    const isSelected = selectedKeys.includes(scenario.key);
    const otherKeys = selectedKeys.filter((key) => key !== scenario.key);
    return (
      <SelectableScenarioRow
        scenario={scenario}
        isSelected={isSelected}
        disabled={otherKeys.length === MAX_COMPARED_COUNT}
        onToggle={() => setSelectedKeys(isSelected ? otherKeys : [...otherKeys, scenario.key])}
      />
    );
  }

  return (
    <BottomSheet
      title={t('scenarios.compare')}
      onClose={onClose}
      footer={
        <Button
          title={canCompare ? t('scenarios.compareCount', { count }) : t('scenarios.compare')}
          disabled={!canCompare}
          onPress={() => onCompare(selectedKeys)}
        />
      }
    >
      <Text color="foregroundMuted">{t('scenarios.chooseHint')}</Text>
      <ScenarioList scenarios={scenarios} renderRow={renderRow} />
    </BottomSheet>
  );
}
