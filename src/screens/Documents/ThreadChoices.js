import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useGetThreadsQuery } from '../../api/threads';
import { Button, Column, EmptyState, ListItem, ListSkeleton, LoadError } from '../../components/ui';
import { getCounterpartRole, getThreadStatus } from '../../lib/chats';
import { attachDocument } from '../../redux/chatDrafts';
import { CounterpartAvatar } from '../Chats/Counterpart';

/** Attaches `document` to the chosen thread's draft. Nothing is shared until the user sends it. */
export function ThreadChoices({ document, onClose }) {
  const { t } = useTranslation('chats');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data, error, refetch } = useGetThreadsQuery();
  const threads = data?.filter((thread) => getThreadStatus(thread) === 'open');

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  function selectThread({ id, counterpart }) {
    dispatch(attachDocument(counterpart.id, document));
    openScreen('Chat', { threadId: id });
  }

  if (!threads && error) {
    return <LoadError title={t('list.loadFailed')} error={error} onRetry={refetch} />;
  }
  if (!threads) return <ListSkeleton rowCount={2} />;
  if (threads.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="chats"
        title={t('list.empty')}
        message={t('list.emptyAdvice')}
      >
        <Button
          isCompact
          title={t('list.findProfessional')}
          onPress={() => openScreen('Professionals')}
        />
      </EmptyState>
    );
  }
  return (
    <Column gap="none">
      {threads.map((thread) => (
        <ListItem
          key={thread.id}
          leading={<CounterpartAvatar counterpart={thread.counterpart} />}
          title={thread.counterpart.displayName}
          subtitle={getCounterpartRole(thread.counterpart, t)}
          onPress={() => selectThread(thread)}
        />
      ))}
    </Column>
  );
}
