import { useState } from 'react';

/** Holds the text that a form's number fields refused, by field name. */
export function useInvalidEntries() {
  const [entryByName, setEntryByName] = useState({});

  function setEntry(name, entry) {
    setEntryByName((current) =>
      (current[name] ?? null) === entry ? current : { ...current, [name]: entry },
    );
  }

  return {
    entryByName,
    hasInvalidEntry: Object.values(entryByName).some(Boolean),
    setEntry,
    clearEntries: () => setEntryByName({}),
    getFieldProps: (name) => ({
      invalidEntry: entryByName[name],
      onChangeInvalidEntry: (entry) => setEntry(name, entry),
    }),
  };
}
