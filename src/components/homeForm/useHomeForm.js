import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { pickChangedFields, TEXT_LIMITS, validateHomeDraft } from '../../lib/homes';
import { selectRegionRules } from '../../redux/localValuesSlice';
import { useInvalidEntries } from '../numberFields';

/**
 * Holds the edits to `fields` of `home`. Only touched fields are held, and only changed ones are
 * submitted, so a partner's simultaneous edit to another field survives.
 */
export function useHomeForm(home, fields) {
  const { t } = useTranslation('homes');
  const rulesByRegion = useSelector(selectRegionRules);
  const entries = useInvalidEntries();
  const [edits, setEdits] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const draft = { ...home, ...edits };
  const { values, errorCodes } = validateHomeDraft(draft, fields);
  const changes = pickChangedFields(values, home);
  const isValid = Object.keys(errorCodes).length === 0 && !entries.hasInvalidEntry;

  function getError(field) {
    const errorCode = errorCodes[field];
    if (errorCode === 'tooLong') return t('errors.tooLong', { maxLength: TEXT_LIMITS[field] });
    if (!errorCode || !hasSubmitted) return undefined;
    return t(errorCode === 'required' ? `errors.required.${field}` : `errors.${errorCode}`);
  }

  /** Calls `onValid(changes)`, or reveals the errors. */
  function submitDraft(onValid) {
    setHasSubmitted(true);
    if (isValid) onValid(changes);
  }

  return {
    draft,
    rules: rulesByRegion[draft.region],
    entries,
    isDirty: Object.keys(changes).length > 0 || entries.hasInvalidEntry,
    isBlocked: entries.hasInvalidEntry || (hasSubmitted && !isValid),
    hasVisibleError: fields.some((field) => getError(field) || entries.entryByName[field]?.message),
    getError,
    setValue: (field, value) => setEdits((current) => ({ ...current, [field]: value })),
    submitDraft,
  };
}
