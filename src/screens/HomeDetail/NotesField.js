import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { DiscardDialog, TextField } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { TEXT_LIMITS, validateHomeDraft } from '../../lib/homes';
import { editHome } from '../../redux/homeActions';

const SAVE_DELAY_MS = 500;

const validateNotes = (notes) => validateHomeDraft({ notes }, ['notes']);

/** Saves while the buyer types. Until blur, a partner's edit does not replace the typed text. */
export function NotesField({ home, style }) {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(null);
  const isTooLong = Boolean(validateNotes(draft).errorCodes.notes);
  const { dialogProps } = useDiscardGuard(isTooLong);

  const saveNotes = useMemo(
    () => debounce((fields) => dispatch(editHome(home.id, fields)), SAVE_DELAY_MS),
    [dispatch, home.id],
  );
  useEffect(() => () => saveNotes.flush(), [saveNotes]);

  function handleChangeText(text) {
    const { values, errorCodes } = validateNotes(text);
    setDraft(text);
    if (!errorCodes.notes) saveNotes(values);
  }

  function handleBlur() {
    saveNotes.flush();
    if (!isTooLong) setDraft(null);
  }

  return (
    <>
      <TextField
        multiline
        label={t('fields.notes')}
        placeholder={t('hints.notes')}
        value={draft ?? home.notes ?? ''}
        error={isTooLong ? t('errors.tooLong', { maxLength: TEXT_LIMITS.notes }) : undefined}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        style={style}
      />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </>
  );
}
