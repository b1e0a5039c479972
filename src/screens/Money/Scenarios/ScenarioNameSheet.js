import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, TextField } from '../../../components/ui';
import { MAX_SCENARIO_NAME_LENGTH } from '../../../lib/money';

/** Asks for a scenario's name. `onSubmit` receives it trimmed. */
export function ScenarioNameSheet({ title, initialName, onSubmit, onClose }) {
  const { t } = useTranslation('money');
  const [text, setText] = useState(initialName);
  const name = text.trim();
  const isTooLong = [...name].length > MAX_SCENARIO_NAME_LENGTH;
  const isValid = name !== '' && !isTooLong;

  function submitName() {
    if (!isValid) return;
    onSubmit(name);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      hasUnsavedChanges={name !== '' && name !== initialName}
      onClose={onClose}
      footer={<Button title={t('common:actions.save')} disabled={!isValid} onPress={submitName} />}
    >
      <TextField
        label={t('scenarios.name')}
        placeholder={t('scenarios.nameRequired')}
        value={text}
        error={
          isTooLong ? t('scenarios.nameTooLong', { count: MAX_SCENARIO_NAME_LENGTH }) : undefined
        }
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
