import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { ListItem } from './ListItem';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

/** A list row that shows the current choice and opens its editor through `onPress`. */
export function DisclosureRow({ label, valueLabel, hint, icon, onPress }) {
  return (
    <ListItem
      aria-label={`${label}, ${valueLabel}`}
      icon={icon}
      title={label}
      subtitle={hint}
      onPress={onPress}
      trailing={
        <Row gap="xs" style={styles.value}>
          <Text weight="semibold" color="accent" align="right" style={styles.valueLabel}>
            {valueLabel}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Row>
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
  value: { maxWidth: '60%' },
  valueLabel: { flexShrink: 1 },
});
