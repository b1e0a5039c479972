import { View } from 'react-native';

import { Card, CheckIndicator, createThemedStyles, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { PriorityPicture } from './PriorityPicture';

export function QuizOption({ priorityId, title, description, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <PriorityPicture priorityId={priorityId} />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="foregroundMuted">
          {description}
        </Text>
      </View>
      {isSelected && <CheckIndicator isChecked style={styles.check} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: elevation.card.borderColor ?? colors.surface,
  },
  selected: { borderColor: colors.primary },
  text: { padding: SPACING.sm },
  check: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    borderWidth: 2,
    borderColor: colors.white,
  },
}));
