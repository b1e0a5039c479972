import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, LoadError, useTheme } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { buildTimeline, getCounterpartName } from '../../lib/chats';
import { selectMessageQueue } from '../../redux/messageQueue';
import { selectUser } from '../../redux/sessionSlice';
import { MessageRow } from './MessageRow';
import { MessageSkeleton } from './MessageSkeleton';
import { useConversation } from './useConversation';
import { useReadReceipts } from './useReadReceipts';

// An arriving message moves the list only when the user is already near its newest end.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function RetryButton({ title, onPress }) {
  return <Button isCompact variant="text" icon="refresh" title={title} onPress={onPress} />;
}

/** Returns a ref for the list, which shows the newest row whenever the user sends a message. */
function useScrollOnSend(newestRow) {
  const listRef = useRef(null);
  const sendingId = newestRow?.status === 'sending' ? newestRow.id : null;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);
  return listRef;
}

export function MessageList({ thread }) {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const userId = useSelector(selectUser)?.id;
  const queue = useSelector(selectMessageQueue);
  const { conversation, error, catchUp, historyError, loadHistory } = useConversation(thread.id);
  const { messages, syncedSequence, hasOlderMessages } = conversation;
  const { id: threadId, counterpart } = thread;
  const counterpartName = getCounterpartName(counterpart, t);
  const rows = useMemo(() => {
    const queuedMessages = queue.filter((message) => message.threadId === threadId);
    return buildTimeline({ messages, queuedMessages, userId, counterpart });
  }, [messages, queue, threadId, userId, counterpart]);
  const listRef = useScrollOnSend(rows[0]);

  useReadReceipts({ thread, conversation, userId });
  useSocketEvent('message.new', (message) => {
    if (message.threadId !== threadId || message.senderId === userId) return;
    const text = message.text || message.document.name;
    AccessibilityInfo.announceForAccessibility(`${counterpartName}: ${text}`);
  });

  if (syncedSequence === null && rows.length === 0) {
    return (
      <View style={styles.placeholder}>
        {error ? (
          <LoadError title={t('chat.loadFailed')} error={error} onRetry={catchUp} />
        ) : (
          <MessageSkeleton />
        )}
      </View>
    );
  }

  function renderHistoryStatus() {
    if (!hasOlderMessages) return null;
    if (historyError) return <RetryButton title={t('chat.retryHistory')} onPress={loadHistory} />;
    return <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />;
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={({ item }) => <MessageRow row={item} counterpartName={counterpartName} />}
      onEndReached={loadHistory}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={error && <RetryButton title={t('chat.retryNewer')} onPress={catchUp} />}
      ListFooterComponent={renderHistoryStatus()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: SPACING.lg },
  // The list is inverted, so its end is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
