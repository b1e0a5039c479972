import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { useGetProfessionalQuery } from '../../api/professionals';
import { useGetThreadsQuery, useStartThreadMutation } from '../../api/threads';
import { OfflineNotice } from '../../components/OfflineNotice';
import {
  Card,
  EmptyState,
  Header,
  LoadError,
  Notice,
  Screen,
  SwitchRow,
  Text,
  TextField,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { clearDraft } from '../../redux/chatDrafts';
import { queueMessage } from '../../redux/messageQueue';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageSkeleton } from './MessageSkeleton';
import { usePurchaseSummary } from './usePurchaseSummary';

function SummaryCard({ summary: { isIncluded, text, updateSummary } }) {
  const { t } = useTranslation('chats');
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('summary.include')}
        hint={t('summary.includeHint')}
        value={isIncluded}
        onChange={(value) => updateSummary({ isIncluded: value })}
      />
      {isIncluded ? (
        <TextField
          multiline
          label={t('summary.label')}
          value={text}
          onChangeText={(value) => updateSummary({ text: value })}
          inputStyle={styles.summaryInput}
        />
      ) : (
        <Text variant="small" color="foregroundMuted">
          {text}
        </Text>
      )}
    </Card>
  );
}

function NewChat({ professional, startThread, isStarting, startError }) {
  const { t } = useTranslation('chats');
  const dispatch = useDispatch();
  const summary = usePurchaseSummary(professional);
  const { requestPermission } = useNotificationPermission();

  async function sendFirstMessage(draft) {
    const { data: thread } = await startThread(professional.id);
    if (!thread) return;
    dispatch(queueMessage({ threadId: thread.id, ...draft }));
    dispatch(clearDraft(professional.id));
    summary.clearSummary();
    await requestPermission();
  }

  return (
    <Screen
      header={<ChatHeader counterpart={professional} />}
      footer={
        <>
          {startError && <Notice tone="danger" message={getErrorMessage(startError, t)} />}
          <Composer
            counterpart={professional}
            appendedText={summary.isIncluded ? summary.text : ''}
            disabled={isStarting}
            onSend={sendFirstMessage}
          />
        </>
      }
    >
      <OfflineNotice message={t('newChat.offline')} />
      <EmptyState
        isCompact
        illustration="chats"
        title={t('newChat.title')}
        message={t(`newChat.advice.${professional.kind}`)}
        style={styles.intro}
      />
      <SummaryCard summary={summary} />
    </Screen>
  );
}

/** The buyer's first message to a professional. It gives way to their thread once there is one. */
export function NewChatScreen({ navigation, route }) {
  const { t } = useTranslation('chats');
  const { professionalId } = route.params;
  const { data: professional, error, refetch } = useGetProfessionalQuery(professionalId);
  const { data: threads, isLoading: areThreadsLoading } = useGetThreadsQuery();
  const [startThread, start] = useStartThreadMutation();
  const thread = start.data ?? threads?.find((item) => item.counterpart?.id === professionalId);
  const threadId = thread?.id;

  useEffect(() => {
    if (threadId) navigation.replace('Chat', { threadId });
  }, [navigation, threadId]);

  if (professional && !threadId && !areThreadsLoading) {
    return (
      <NewChat
        professional={professional}
        startThread={startThread}
        isStarting={start.isLoading}
        startError={start.error}
      />
    );
  }
  return (
    <Screen header={<Header />}>
      {error && !threadId ? (
        <LoadError title={t('newChat.loadFailed')} error={error} onRetry={refetch} />
      ) : (
        <MessageSkeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: SPACING.md },
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  summaryInput: { minHeight: 168 },
});
