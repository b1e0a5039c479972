import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Chip, Column, EmptyState, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

function SuggestionChips({ suggestions, onSelect }) {
  return suggestions.map((place) => (
    <Chip key={place} label={place} onPress={() => onSelect(place)} />
  ));
}

export function UnknownPlace({ text, suggestions, onSelect }) {
  const { t } = useTranslation('professionals');
  const title = t('search.unknown', { text });
  useAnnouncement(title);
  return (
    <Card>
      <EmptyState
        isCompact
        illustration="homes"
        title={title}
        message={t(suggestions.length > 0 ? 'search.didYouMean' : 'search.unknownAdvice')}
      >
        {suggestions.length > 0 && (
          <Row gap="sm" wrap style={styles.centred}>
            <SuggestionChips suggestions={suggestions} onSelect={onSelect} />
          </Row>
        )}
      </EmptyState>
    </Card>
  );
}

/** Says which town an ambiguous name was read as, and offers the others. */
export function AmbiguousPlace({ label, suggestions, onSelect }) {
  const { t } = useTranslation('professionals');
  return (
    <Column gap="sm">
      <Text variant="small" color="foregroundMuted" style={styles.caption}>
        {t('search.ambiguous', { label })}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <SuggestionChips suggestions={suggestions} onSelect={onSelect} />
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  caption: { paddingHorizontal: SPACING.xs },
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
