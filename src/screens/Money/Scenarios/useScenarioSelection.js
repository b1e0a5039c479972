import { useState } from 'react';

import { MAX_COMPARED_COUNT } from '../../../lib/compare';

/** The scenarios chosen for comparison. `keys` is null while the user is not choosing. */
export function useScenarioSelection(scenarios) {
  const [keys, setKeys] = useState(null);
  return {
    keys,
    start: () =>
      setKeys(scenarios.length <= MAX_COMPARED_COUNT ? scenarios.map(({ key }) => key) : []),
    cancel: () => setKeys(null),
    getRowProps({ key }) {
      const isSelected = keys.includes(key);
      const otherKeys = keys.filter((otherKey) => otherKey !== key);
      return {
        isSelected,
        disabled: otherKeys.length === MAX_COMPARED_COUNT,
        onToggle: () => setKeys(isSelected ? otherKeys : [...otherKeys, key]),
      };
    },
  };
}
