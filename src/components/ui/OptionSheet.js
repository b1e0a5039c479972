import { Fragment } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Divider } from './Layout';
import { ListItem } from './ListItem';

/**
 * A sheet of choices that closes on selection.
 *
 * @param {{options: {value: unknown, label: string, hint?: string}[]}} props
 */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Fragment key={String(option.value)}>
              {index > 0 && <Divider />}
              <ListItem
                role="radio"
                aria-checked={isSelected}
                hasHaptic
                title={option.label}
                titleColor={isSelected ? 'accent' : 'foreground'}
                subtitle={option.hint}
                trailing={isSelected ? <Icon name="checkmark" color="accent" /> : null}
                onPress={() => selectOption(option)}
              />
            </Fragment>
          );
        })}
      </View>
    </BottomSheet>
  );
}
