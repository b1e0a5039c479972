import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useGetThreadsQuery } from '../../api/threads';
import { EmptyState, Header, IconButton, ListScreen, LoadError, Screen } from '../../components/ui';
import { getThreadStatus } from '../../lib/chats';
import { clearDraft } from '../../redux/chatDrafts';
import { queueMessage } from '../../redux/messageQueue';
import { ConnectionNotice } from '../Chats/ConnectionNotice';
import { BankDetailsWarning } from './BankDetailsWarning';
import { ChatHeader } from './ChatHeader';
import { ChatOptionsSheet } from './ChatOptionsSheet';
import { ClosedThreadNotice } from './ClosedThreadNotice';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';

function Chat({ thread }) {
  const { t } = useTranslation('chats');
  const dispatch = useDispatch();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { counterpart } = thread;

  function sendDraft(draft) {
    dispatch(queueMessage({ threadId: thread.id, ...draft }));
    dispatch(clearDraft(counterpart.id));
  }

  return (
    <ListScreen
      header={
        <ChatHeader counterpart={counterpart}>
          {counterpart && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={t('options.title')}
              onPress={() => setAreOptionsOpen(true)}
            />
          )}
        </ChatHeader>
      }
      footer={
        getThreadStatus(thread) === 'open' ? (
          <Composer counterpart={counterpart} onSend={sendDraft} />
        ) : (
          <ClosedThreadNotice thread={thread} />
        )
      }
    >
      <ConnectionNotice message={t('chat.offline')} />
      <BankDetailsWarning counterpart={counterpart} />
      <MessageList thread={thread} />
      {areOptionsOpen && counterpart && (
        <ChatOptionsSheet thread={thread} onClose={() => setAreOptionsOpen(false)} />
      )}
    </ListScreen>
  );
}

export function ChatScreen({ route }) {
  const { t } = useTranslation('chats');
  const { data: threads, error, isFetching, refetch } = useGetThreadsQuery();
  const thread = threads?.find(({ id }) => id === route.params.threadId);
  if (thread) return <Chat key={thread.id} thread={thread} />;

  function renderPlaceholder() {
    if (isFetching) return <MessageSkeleton />;
    if (error) return <LoadError title={t('chat.loadFailed')} error={error} onRetry={refetch} />;
    return (
      <EmptyState
        illustration="chats"
        title={t('chat.notFound')}
        message={t('chat.notFoundAdvice')}
      />
    );
  }

  return <Screen header={<Header />}>{renderPlaceholder()}</Screen>;
}
