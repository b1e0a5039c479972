import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles, Text, Touchable } from '../ui';
import { addBreakOpportunities } from './layout';

// The header is pinned, so it must leave room for the rows under large text.
const MAX_FONT_SCALE = 1.2;

function ColumnHeader({ column: { title, subtitle, picture, onPress }, layout }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={layout.styles.column}>
      {picture && <View style={styles.picture}>{picture}</View>}
      <View style={[layout.styles.cellPadding, styles.captions]}>
        <Text
          variant={layout.isDense ? 'caption' : 'small'}
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && !layout.isStacked && (
          <Text variant="caption" color="foregroundMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {addBreakOpportunities(subtitle)}
          </Text>
        )}
      </View>
    </Container>
  );
}

export function ColumnHeaders({ columns, layout }) {
  return (
    <View style={[useStyles().header, layout.styles.margin]}>
      <View style={[layout.styles.columns, layout.styles.cardPadding]}>
        {columns.map((column) => (
          <ColumnHeader key={column.key} column={column} layout={layout} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.track },
  picture: { marginBottom: 6, marginHorizontal: 1 },
  // Subtitles stay in line when only some titles wrap.
  captions: { flexGrow: 1, justifyContent: 'space-between', paddingRight: 0 },
}));
