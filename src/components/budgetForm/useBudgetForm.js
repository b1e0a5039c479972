import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { updateBudget } from '../../redux/budgetActions';
import { selectBudget, selectBudgetRules, selectStoredBudget } from '../../redux/budgetSelectors';
import { useInvalidEntries } from '../numberFields';

/** The deposit amount is a second view of the stored percentage. */
const getStoredName = (name) => (name === 'depositAmount' ? 'depositPct' : name);

/**
 * Binds number fields to the stored budget. A valid keystroke is stored at once. Invalid text stays
 * here, and the stored field reverts to its value at focus: typing "120" must not leave 12 behind.
 * An invalid entry is dropped when its stored field is changed from elsewhere.
 *
 * With `isEntryRetained`, an invalid entry outlives its field, as across the Money tools.
 */
export function useBudgetForm({ isEntryRetained = false } = {}) {
  const dispatch = useDispatch();
  const budget = useSelector(selectBudget);
  const rules = useSelector(selectBudgetRules);
  const storedFields = useSelector(selectStoredBudget);
  const { entryByName, setEntry, clearEntries } = useInvalidEntries();
  const valuesAtFocus = useRef({});

  const invalidEntries = Object.values(entryByName).filter(Boolean);
  for (const { name, storedValue } of invalidEntries) {
    const storedName = getStoredName(name);
    if (storedValue !== storedFields[storedName]) setEntry(storedName, null);
  }
  const getInvalidEntry = (name) => invalidEntries.find((entry) => entry.name === name);

  function setValue(name, value) {
    const storedName = getStoredName(name);
    setEntry(storedName, null);
    // The deposit amount is derived again from a new price.
    if (name === 'price' && getInvalidEntry('depositAmount')) setEntry('depositPct', null);
    if (value !== storedFields[storedName]) dispatch(updateBudget({ [storedName]: value }));
  }

  function setInvalidEntry(name, entry) {
    const storedName = getStoredName(name);
    const { [name]: storedValue = storedFields[storedName] } = valuesAtFocus.current;
    if (entry) setValue(name, storedValue);
    setEntry(storedName, entry && { ...entry, name, storedValue });
  }

  const getFieldProps = (name) => ({
    isEntryRetained,
    invalidEntry: getInvalidEntry(name),
    onChangeValue: (value) => setValue(name, value),
    onChangeInvalidEntry: (entry) => setInvalidEntry(name, entry),
    onFocus() {
      valuesAtFocus.current[name] = storedFields[getStoredName(name)];
    },
    onBlur() {
      delete valuesAtFocus.current[name];
    },
  });

  return {
    budget,
    rules,
    storedFields,
    invalidEntries,
    isValid: invalidEntries.length === 0,
    getInvalidEntry,
    getFieldProps,
    setValue,
    clearInvalidEntries: clearEntries,
  };
}
