import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, TextField } from '../../components/ui';
import { MAX_STEM_LENGTH, removeExtension } from '../../lib/documents';
import { STAGE_COUNT } from '../../lib/journey';

const STAGE_INDEXES = Array.from({ length: STAGE_COUNT }, (_, offset) => offset + 1);

/** The state of `DocumentFields`. `values` are the `name` and `stageIndex` to send. */
export function useDocumentForm(document) {
  const [edits, setEdits] = useState({});
  const initialName = [...removeExtension(document.name)].slice(0, MAX_STEM_LENGTH).join('');
  const values = { name: initialName, stageIndex: document.stageIndex, ...edits };
  return {
    values,
    isValid: values.name.trim() !== '',
    hasChanges: values.name !== initialName || values.stageIndex !== document.stageIndex,
    updateValues: (fields) => setEdits({ ...edits, ...fields }),
  };
}

export function DocumentFields({ form: { values, isValid, updateValues } }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <TextField
        label={t('fields.name')}
        value={values.name}
        error={isValid ? undefined : t('fields.nameRequired')}
        maxLength={MAX_STEM_LENGTH}
        enterKeyHint="done"
        onChangeText={(name) => updateValues({ name })}
      />
      <PickerField
        label={t('fields.stage')}
        options={STAGE_INDEXES.map((value) => ({ value, label: t(`common:stages.${value}`) }))}
        value={values.stageIndex}
        onChange={(stageIndex) => updateValues({ stageIndex })}
      />
    </>
  );
}
