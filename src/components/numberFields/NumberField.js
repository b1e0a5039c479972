import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../ui';
import { readEntry } from './readEntry';

const RANGE_REASONS = ['empty', 'belowMin', 'aboveMax'];

/**
 * The behaviour that all number fields share. While focused, the field holds exactly what was
 * typed. `onChangeValue` receives valid values only; any other text goes to `onChangeInvalidEntry`
 * as `{text, message}`, where `message` is null while the text may just be unfinished.
 *
 * `notation` has `readText`, `formatPlain` (on focus), `formatMasked` (on blur) and `formatLimit`.
 * The invalid entry is withdrawn on unmount unless `isEntryRetained`. `isErrorHidden` is for a
 * parent that shows the entry's message itself.
 */
export function NumberField({
  value,
  onChangeValue,
  invalidEntry,
  onChangeInvalidEntry,
  notation,
  limits,
  isRequired = false,
  isEntryRetained = false,
  isErrorHidden = false,
  rangeMessage,
  error,
  onFocus,
  onBlur,
  ...textFieldProps
}) {
  const { t } = useTranslation('numberFields');
  const [focusedText, setFocusedText] = useState(null);
  const readFieldText = (text) =>
    readEntry(text, { readText: notation.readText, limits, isRequired });
  const getRestingText = (format) => invalidEntry?.text ?? (value == null ? '' : format(value));

  function getMessage(reason) {
    if (rangeMessage && RANGE_REASONS.includes(reason)) return rangeMessage;
    const [min, max] = [limits.min, limits.max].map(notation.formatLimit);
    return t(reason, { min, max, count: limits.maxDigits });
  }

  function handleChangeText(text) {
    const entry = readFieldText(text);
    setFocusedText(text);
    if (entry.reason) {
      onChangeInvalidEntry({ text, message: entry.isPending ? null : getMessage(entry.reason) });
      return;
    }
    onChangeInvalidEntry(null);
    onChangeValue(entry.value);
  }

  function handleFocus(event) {
    setFocusedText(getRestingText(notation.formatPlain));
    onFocus?.(event);
  }

  function reportPendingEntry() {
    if (!invalidEntry || invalidEntry.message) return;
    const { text } = invalidEntry;
    onChangeInvalidEntry({ text, message: getMessage(readFieldText(text).reason) });
  }

  function handleBlur(event) {
    setFocusedText(null);
    reportPendingEntry();
    onBlur?.(event);
  }

  // A focused field that unmounts gets no blur event.
  const handleUnmount = useEffectEvent(() => {
    if (isEntryRetained) reportPendingEntry();
    else if (invalidEntry) onChangeInvalidEntry(null);
  });
  useEffect(() => () => handleUnmount(), []);

  const message = invalidEntry?.message ?? error;
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      value={focusedText ?? getRestingText(notation.formatMasked)}
      error={isErrorHidden ? undefined : message}
      isInvalid={Boolean(message)}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      inputStyle={styles.input}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontWeight: '600' },
});
