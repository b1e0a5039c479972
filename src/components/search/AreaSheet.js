import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { useLazySuggestAreasQuery, useSuggestAreasQuery } from '../../api/properties';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { MAX_AREA_LENGTH } from '../../lib/search';
import { selectBudgetCurrency } from '../../redux/budgetSelectors';
import { BottomSheet, Button, ListItem, ListSkeleton, Notice, TextField } from '../ui';

/** `onChange` receives `{area, currency}`. With `isClearable`, `area` is null for "anywhere". */
export function AreaSheet({ isClearable = false, onChange, onClose }) {
  const { t } = useTranslation('browse');
  const budgetCurrency = useSelector(selectBudgetCurrency);
  const [text, setText] = useState('');
  const typedArea = text.trim().replace(/\s+/g, ' ');
  const { data, error, isLoading } = useSuggestAreasQuery(useDebouncedValue(typedArea));
  const [fetchSuggestions] = useLazySuggestAreasQuery();

  function selectArea({ label, currency }) {
    onClose();
    onChange({ area: label, currency });
  }

  // The suggestions on screen lag behind the text, so the typed name is looked up for its currency.
  async function submitTypedArea() {
    if (!typedArea) return;
    const result = await fetchSuggestions(typedArea, true);
    if (result.error) return;
    selectArea(result.data.exactMatch ?? { label: typedArea, currency: budgetCurrency });
  }

  return (
    <BottomSheet title={t('area.title')} onClose={onClose}>
      <TextField
        isLabelHidden
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        icon="search-outline"
        label={t('area.field')}
        placeholder={t('area.field')}
        maxLength={MAX_AREA_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTypedArea}
      />
      <View style={styles.results}>
        {isClearable && !typedArea && (
          <Button
            isCompact
            variant="tinted"
            title={t('area.clear')}
            onPress={() => selectArea({ label: null, currency: budgetCurrency })}
          />
        )}
        {isLoading && <ListSkeleton rowCount={3} />}
        {error && (
          <Notice tone="warning" title={t('area.loadFailed')} message={getErrorMessage(error, t)} />
        )}
        {!error &&
          data?.items.map((suggestion) => (
            <SuggestionItem
              key={`${suggestion.label} ${suggestion.currency}`}
              suggestion={suggestion}
              onPress={() => selectArea(suggestion)}
            />
          ))}
        {Boolean(typedArea) && !error && !data?.exactMatch && (
          <ListItem
            icon="search-outline"
            tone="neutral"
            title={t('area.useTyped', { area: typedArea })}
            onPress={submitTypedArea}
          />
        )}
      </View>
    </BottomSheet>
  );
}

function SuggestionItem({ suggestion, onPress }) {
  const { t } = useTranslation('browse');
  const region = t(`common:regions.${suggestion.region}`);
  return (
    <ListItem
      icon="location-outline"
      title={suggestion.label}
      subtitle={t('area.suggestionDetail', { region, count: suggestion.listingCount })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // The height of a full list, so that the field stays in position as suggestions change.
  results: { minHeight: 524 },
});
