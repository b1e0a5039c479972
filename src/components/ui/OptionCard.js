import { Card } from './Card';
import { CheckIndicator } from './Checkbox';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './ThemeContext';

export function OptionCard({ title, subtitle, icon, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && <IconTile icon={icon} />}
      <Column fill gap="none">
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="foregroundMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      <CheckIndicator isChecked={isSelected} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: elevation.card.borderColor ?? colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
