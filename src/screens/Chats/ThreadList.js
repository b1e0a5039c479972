import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useGetThreadsQuery } from '../../api/threads';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { Column, ListSkeleton, LoadError, useListContentStyle } from '../../components/ui';
import { ConnectionNotice } from './ConnectionNotice';
import { ThreadCard } from './ThreadCard';

const renderThread = ({ item }) => <ThreadCard thread={item} />;

export function ThreadList({ emptyState }) {
  const { t } = useTranslation('chats');
  const contentStyle = useListContentStyle();
  const { data: threads, error, refetch } = useGetThreadsQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshThreads() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function renderPlaceholder() {
    if (threads) return emptyState;
    if (error) return <LoadError title={t('list.loadFailed')} error={error} onRetry={refetch} />;
    return <ListSkeleton />;
  }

  return (
    <>
      <ConnectionNotice message={t('list.offline')} />
      <FlatList
        data={threads}
        renderItem={renderThread}
        refreshing={isRefreshing}
        onRefresh={refreshThreads}
        ListEmptyComponent={<Column fill>{renderPlaceholder()}</Column>}
        ListFooterComponent={
          threads?.length > 0 ? (
            <NotificationPermissionNotice message={t('list.notificationsOff')} />
          ) : null
        }
        contentContainerStyle={contentStyle}
      />
    </>
  );
}
