import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { MISSING_VALUE } from '../../lib/money';
import { createThemedStyles, Icon, Text } from '../ui';
import { addBreakOpportunities } from './layout';

const TONE_COLORS = { muted: 'foregroundMuted', danger: 'danger' };
const PROSE_LINE_COUNT = 6;

function getTextProps({ cell, row, layout }) {
  if (row.isProse) return { variant: 'caption', numberOfLines: PROSE_LINE_COUNT };
  const regularWeight = cell.isBest ? 'semibold' : 'medium';
  return {
    variant: layout.isDense ? 'small' : 'body',
    weight: row.isTotal ? 'bold' : regularWeight,
  };
}

export function CellValue({ cell, row, layout }) {
  const styles = useStyles();
  const color = cell.isBest ? 'success' : TONE_COLORS[cell.tone];
  const iconSize = layout.isDense ? 13 : 15;
  const isFillable = Boolean(cell.editFields) && cell.text === MISSING_VALUE;
  return (
    <View
      style={[
        styles.content,
        layout.styles.cellPadding,
        layout.isStacked && layout.styles.column,
        cell.isBest && styles.best,
      ]}
    >
      <View style={styles.valueLine}>
        {cell.isRating && <Icon name="star" size={iconSize} color="rating" style={styles.star} />}
        <Text color={color} style={styles.value} {...getTextProps({ cell, row, layout })}>
          {addBreakOpportunities(cell.text)}
        </Text>
        {isFillable && (
          <Icon
            name="add-circle-outline"
            size={iconSize + 2}
            color="accent"
            style={styles.addIcon}
          />
        )}
        {cell.isBest && (
          <Icon name="checkmark-circle" size={iconSize} color="success" style={styles.tick} />
        )}
      </View>
      {Boolean(cell.detail) && (
        <Text variant="caption" color={color ?? 'foregroundMuted'}>
          {cell.detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { minHeight: 32, paddingVertical: 6, borderRadius: RADII.cell },
  best: { backgroundColor: colors.successTint },
  // In a narrow column the tick wraps below the value, which never has to break to make room.
  valueLine: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
  },
  value: { maxWidth: '100%' },
  star: { marginRight: SPACING.xs },
  addIcon: { marginLeft: 6 },
  tick: { marginLeft: 'auto', marginRight: 1 },
}));
