import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { OfflineNotice } from '../../components/OfflineNotice';
import {
  Button,
  Column,
  EmptyState,
  LoadError,
  Notice,
  useListContentStyle,
  useTheme,
} from '../../components/ui';
import { hasFilters } from '../../lib/search';
import { ListingCard } from './ListingCard';
import { ListingSkeleton } from './ListingSkeleton';
import { AlertPrompt, QuizPrompt } from './Prompts';
import { ResultsBar } from './ResultsBar';
import { useListingFeed } from './useListingFeed';

// A prompt follows the listing at its index, or the last one of a shorter list.
const QUIZ_PROMPT_INDEX = 1;
const ALERT_PROMPT_INDEX = 2;

export function ListingList({ query, onClearFilters, onCreateAlert }) {
  const { colors } = useTheme();
  const feed = useListingFeed(query);
  const clampIndex = (index) => Math.min(index, feed.listings.length - 1);

  const renderListing = ({ item, index }) => (
    <Column>
      <ListingCard listing={item} priorityIds={query.priorityIds} />
      {index === clampIndex(QUIZ_PROMPT_INDEX) && <QuizPrompt />}
      {index === clampIndex(ALERT_PROMPT_INDEX) && query.area && (
        <AlertPrompt area={query.area} onPress={onCreateAlert} />
      )}
    </Column>
  );

  return (
    <FlatList
      testID="listings"
      data={feed.listings}
      renderItem={renderListing}
      initialNumToRender={3}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onEndReached={feed.loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={useListContentStyle()}
      refreshControl={
        <RefreshControl
          refreshing={feed.isRefreshing}
          onRefresh={feed.refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={<ListHeader feed={feed} />}
      ListEmptyComponent={
        feed.firstPage && (
          <NoResults
            isFiltered={hasFilters(query)}
            onClearFilters={onClearFilters}
            onCreateAlert={onCreateAlert}
          />
        )
      }
      ListFooterComponent={<ListFooter feed={feed} />}
    />
  );
}

function ListHeader({ feed }) {
  const { t } = useTranslation('browse');
  const hasRefreshFailed = feed.firstPage && feed.error && !feed.isNextPageError;
  return (
    <Column gap="sm">
      <OfflineNotice message={t('offline')} />
      {hasRefreshFailed && (
        <Notice tone="danger" title={t('refreshFailed')} message={getErrorMessage(feed.error, t)} />
      )}
      {feed.listings.length > 0 && <ResultsBar page={feed.firstPage} />}
    </Column>
  );
}

function ListFooter({ feed }) {
  const { t } = useTranslation('browse');
  if (feed.firstPage && !feed.hasNextPage) return null;
  if (feed.error && (!feed.firstPage || feed.isNextPageError)) {
    const title = t(feed.firstPage ? 'loadMoreFailed' : 'loadFailed');
    return <LoadError title={title} error={feed.error} onRetry={feed.retry} />;
  }
  return <ListingSkeleton cardCount={feed.firstPage ? 1 : 2} />;
}

function NoResults({ isFiltered, onClearFilters, onCreateAlert }) {
  const { t } = useTranslation('browse');
  const key = isFiltered ? 'noMatches' : 'noListings';
  return (
    <EmptyState illustration="homes" title={t(`${key}.title`)} message={t(`${key}.message`)}>
      <Button icon="notifications-outline" title={t('createAlert')} onPress={onCreateAlert} />
      {isFiltered && (
        <Button variant="text" title={t('noMatches.showAll')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
