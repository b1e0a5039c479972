import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { MISSING_VALUE } from '../../lib/money';
import { createThemedStyles, Icon, Text, Touchable } from '../ui';
import { getLayoutStyles, MAX_FONT_SCALE } from './layout';

const TONE_COLORS = { muted: 'foregroundMuted', danger: 'danger' };
const PROSE_LINE_COUNT = 6;

function describeValue(cell, t) {
  if (cell.text === MISSING_VALUE) return t('table.unknown');
  const value = cell.isRating ? t('table.stars', { rating: cell.text }) : cell.text;
  return [value, cell.detail].filter(Boolean).join(' ');
}

function getValueTextProps({ cell, row, isDense }) {
  if (row.isProse) return { variant: 'caption', numberOfLines: PROSE_LINE_COUNT };
  const regularWeight = cell.isBest ? 'semibold' : 'medium';
  return { variant: isDense ? 'small' : 'body', weight: row.isTotal ? 'bold' : regularWeight };
}

function CellContent(props) {
  const { cell, isDense } = props;
  const styles = useStyles();
  const color = cell.isBest ? 'success' : TONE_COLORS[cell.tone];
  const iconSize = isDense ? 13 : 15;
  return (
    <View
      style={[styles.content, getLayoutStyles(isDense).cellPadding, cell.isBest && styles.best]}
    >
      <View style={styles.valueLine}>
        {cell.isRating && <Icon name="star" size={iconSize} color="rating" />}
        <Text
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}
          {...getValueTextProps(props)}
        >
          {cell.text}
        </Text>
        {cell.editFields && cell.text === MISSING_VALUE && (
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
        <Text
          variant="caption"
          color={color ?? 'foregroundMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {cell.detail}
        </Text>
      )}
    </View>
  );
}

export function TableCell({ cell, row, column, isDense, onEdit }) {
  const { t } = useTranslation('compare');
  const style = [getLayoutStyles(isDense).column, useStyles().cell];
  const label = [column.title, row.label, describeValue(cell, t), cell.isBest && t('table.best')]
    .filter(Boolean)
    .join(', ');
  const content = <CellContent cell={cell} row={row} isDense={isDense} />;

  if (!cell.editFields) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('table.editHint')}
      onPress={() => onEdit(column.key, cell.editFields)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  content: {
    minHeight: 32,
    justifyContent: 'center',
    paddingVertical: 5,
    borderRadius: RADII.cell,
  },
  best: { backgroundColor: colors.successTint },
  // In a narrow column the tick wraps below the value, which never has to break to make room.
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
  value: { maxWidth: '100%' },
  addIcon: { marginLeft: 4 },
  tick: { marginLeft: 'auto' },
}));
