import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { ListItem } from './ListItem';
import { OptionSheet } from './OptionSheet';

/** A list row that shows the current choice and opens its editor through `onPress`. */
export function DisclosureRow({ label, valueLabel, hint, icon, onPress }) {
  return (
    <ListItem
      aria-label={`${label}, ${valueLabel}`}
      icon={icon}
      title={label}
      subtitle={hint}
      onPress={onPress}
      value={valueLabel}
      trailing={
        <Icon
          name="chevron-down"
          size={16}
          color="accent"
          style={[styles.chevron, hint && styles.besideValue]}
        />
      }
    />
  );
}

/** A `DisclosureRow` that opens an `OptionSheet`. */
export function SelectRow({ label, hint, icon, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? t('actions.choose');
  return (
    <>
      <DisclosureRow
        label={label}
        valueLabel={valueLabel}
        hint={hint}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -SPACING.sm },
  besideValue: { alignSelf: 'flex-start', marginTop: 3 },
});
