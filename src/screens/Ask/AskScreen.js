import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetAskOverviewQuery } from '../../api/ask';
import { OfflineNotice } from '../../components/OfflineNotice';
import {
  Badge,
  EmptyState,
  Header,
  ListSkeleton,
  Notice,
  Screen,
  createThemedStyles,
} from '../../components/ui';
import { selectIsOffline } from '../../redux/connectionSlice';
import { selectCurrentStage } from '../../redux/journeySelectors';
import { Exchange } from './Exchange';
import { QuestionComposer } from './QuestionComposer';
import { QuestionHistory } from './QuestionHistory';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useConversation } from './useConversation';

/** The suggestions of the answer on screen when it has any, and otherwise the stage's own. */
function getSuggestions(exchange, overview) {
  const askLog = exchange?.askLog;
  if (askLog?.suggestedQuestions.length > 0) {
    const titleKey = askLog.isAnswered ? 'relatedQuestions' : 'commonQuestions';
    return { titleKey, questions: askLog.suggestedQuestions };
  }
  const shownQuestion = askLog?.title ?? exchange?.question;
  const questions = overview?.commonQuestions.filter((question) => question !== shownQuestion);
  return { titleKey: 'commonQuestions', questions: questions ?? [] };
}

export function AskScreen() {
  const { t } = useTranslation('ask');
  const scrollViewRef = useRef(null);
  const stageIndex = useSelector(selectCurrentStage);
  const isOffline = useSelector(selectIsOffline);
  const { data: overview, isLoading } = useGetAskOverviewQuery(stageIndex, {
    refetchOnFocus: true,
  });
  const conversation = useConversation(stageIndex);
  const { exchange, isSubmitting, submitQuestion } = conversation;
  const isLimitReached = overview?.remainingCount === 0;
  const canAsk = !isOffline && !isLimitReached && !isSubmitting;
  const suggestions = getSuggestions(exchange, overview);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [exchange]);

  return (
    <Screen
      ref={scrollViewRef}
      header={<Header title={t('title')} />}
      footer={<QuestionComposer conversation={conversation} overview={overview} canAsk={canAsk} />}
    >
      <Badge
        tone="accent"
        icon="flag-outline"
        label={t('yourStage', { stage: t(`common:stages.${stageIndex}`) })}
        style={useStyles().stage}
      />
      <OfflineNotice message={t('offline')} />
      {exchange && <Exchange exchange={exchange} canRetry={canAsk} onRetry={submitQuestion} />}
      {!exchange && !isLimitReached && (
        <EmptyState
          isCompact
          illustration="chats"
          title={t('intro.title')}
          message={t('intro.message')}
        />
      )}
      {isLoading && !isOffline && <ListSkeleton rowCount={3} />}
      {isLimitReached ? (
        <Notice icon="moon-outline" title={t('limit.title')} message={t('limit.message')} />
      ) : (
        <SuggestedQuestions
          title={t(suggestions.titleKey)}
          questions={suggestions.questions}
          disabled={!canAsk}
          onSelect={submitQuestion}
        />
      )}
      <QuestionHistory
        shownId={exchange?.askLog?.id}
        disabled={isSubmitting}
        onSelect={conversation.showAskLog}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { alignSelf: 'center', backgroundColor: colors.surface },
}));
