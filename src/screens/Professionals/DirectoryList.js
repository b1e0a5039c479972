import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useSearchProfessionalsInfiniteQuery } from '../../api/professionals';
import { OfflineNotice } from '../../components/OfflineNotice';
import {
  Button,
  Column,
  Disclaimer,
  EmptyState,
  ListSkeleton,
  LoadError,
  Text,
  useListContentStyle,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { convertToMetres } from '../../lib/professionals';
import { selectIsOffline } from '../../redux/connectionSlice';
import { selectUser } from '../../redux/sessionSlice';
import { LocationNotice } from './LocationNotice';
import { AmbiguousPlace, UnknownPlace } from './PlaceSuggestions';
import { ProfessionalCard } from './ProfessionalCard';

function RegionCaption() {
  const { t } = useTranslation('professionals');
  const { region } = useSelector(selectUser);
  return (
    <Text variant="small" color="foregroundMuted" style={styles.caption}>
      {t('search.wholeRegion', { region: t(`common:regions.${region}`) })}
    </Text>
  );
}

function NoResults({ kind, onRemoveRadius }) {
  const { t } = useTranslation('professionals');
  return (
    <EmptyState
      illustration="chats"
      title={t(onRemoveRadius ? `empty.nearby.${kind}` : `empty.anywhere.${kind}`)}
      message={t(onRemoveRadius ? 'empty.nearbyAdvice' : 'empty.anywhereAdvice')}
    >
      {onRemoveRadius && <Button title={t('empty.widen')} onPress={onRemoveRadius} />}
    </EmptyState>
  );
}

export function DirectoryList({ kind, searchOrigin, unit, radius, onRemoveRadius }) {
  const { t } = useTranslation('professionals');
  const isOffline = useSelector(selectIsOffline);
  const { origin, locationStatus, selectPlace } = searchOrigin;
  const hasOrigin = Boolean(origin.place || origin.position);
  const radiusMetres = hasOrigin ? convertToMetres(radius, unit) : null;
  const query = useSearchProfessionalsInfiniteQuery({ kind, ...origin, radiusMetres });
  const pages = query.currentData?.pages;
  const place = pages?.[0].place;
  const professionals = pages?.flatMap((page) => page.items) ?? [];
  const notices = [
    isOffline && <OfflineNotice key="offline" message={t('search.offline')} />,
    ['denied', 'unavailable'].includes(locationStatus) && (
      <LocationNotice key="location" status={locationStatus} />
    ),
    !hasOrigin && professionals.length > 0 && <RegionCaption key="region" />,
    place?.label && place.suggestions.length > 0 && (
      <AmbiguousPlace key="place" {...place} onSelect={selectPlace} />
    ),
  ].filter(Boolean);
  const loadError = query.isError && (
    <LoadError
      title={t('search.loadFailed')}
      error={query.error}
      onRetry={query.isFetchNextPageError ? () => query.fetchNextPage() : query.refetch}
    />
  );

  function renderEmptyList() {
    if (!pages) return loadError || <ListSkeleton />;
    if (place?.label === null) {
      return <UnknownPlace {...place} text={origin.place} onSelect={selectPlace} />;
    }
    return <NoResults kind={kind} onRemoveRadius={radiusMetres ? onRemoveRadius : null} />;
  }

  function renderFooter() {
    if (professionals.length === 0) return null;
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    return (query.isFetchNextPageError && loadError) || <Disclaimer>{t('disclaimer')}</Disclaimer>;
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={professionals}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ProfessionalCard professional={item} index={index} unit={unit} />
      )}
      ListHeaderComponent={notices.length > 0 ? <Column>{notices}</Column> : null}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.xs },
});
