import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles, Text, Touchable } from '../ui';
import { getLayoutStyles, MAX_FONT_SCALE } from './layout';

function ColumnHeader({ column: { title, subtitle, picture, onPress }, isDense }) {
  const styles = useStyles();
  const layout = getLayoutStyles(isDense);
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={layout.column}>
      {picture && <View style={styles.picture}>{picture}</View>}
      <View style={layout.cellPadding}>
        <Text
          variant={isDense ? 'caption' : 'small'}
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="foregroundMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
    </Container>
  );
}

export function ColumnHeaders({ columns, isDense, style }) {
  const styles = useStyles();
  const layout = getLayoutStyles(isDense);
  return (
    <View style={[styles.header, style]}>
      <View style={[layout.columns, layout.cardPadding]}>
        {columns.map((column) => (
          <ColumnHeader key={column.key} column={column} isDense={isDense} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.track },
  picture: { marginBottom: 6, marginHorizontal: 1 },
}));
