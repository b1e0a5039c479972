import { Chip, Column, Row, Text } from '../ui';

/** @param {{role: 'radio' | 'checkbox', chips: {label, isSelected, onPress}[]}} props */
export function ChipGroup({ label, role, chips }) {
  return (
    <Column gap="sm">
      <Text aria-hidden variant="small" weight="medium" color="foregroundMuted">
        {label}
      </Text>
      <Row wrap gap="sm" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {chips.map((chip) => (
          <Chip
            key={chip.label}
            role={role}
            icon={chip.isSelected ? 'checkmark' : undefined}
            {...chip}
          />
        ))}
      </Row>
    </Column>
  );
}
