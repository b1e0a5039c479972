import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetAskHistoryInfiniteQuery } from '../../api/ask';
import { Button, ListCard, ListItem, LoadError, SectionHeader } from '../../components/ui';
import { selectIsOffline } from '../../redux/connectionSlice';

const MAX_PREVIEW_LENGTH = 90;

function shortenQuestion(question) {
  const characters = [...question.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}

/** The buyer's earlier questions, newest first, without the one that is on screen. */
export function QuestionHistory({ shownId, disabled, onSelect }) {
  const { t } = useTranslation('ask');
  const isOffline = useSelector(selectIsOffline);
  const history = useGetAskHistoryInfiniteQuery();
  const pages = history.data?.pages ?? [];
  const askLogs = pages.flatMap((page) => page.items).filter(({ id }) => id !== shownId);

  const describeAskLog = ({ stageIndex, createdAt }) =>
    t('history.detail', {
      stage: t(`common:stages.${stageIndex}`),
      date: format(createdAt, 'd MMM yyyy'),
    });

  return (
    <>
      {askLogs.length > 0 && (
        <>
          <SectionHeader title={t('history.title')} />
          <ListCard>
            {askLogs.map((askLog) => (
              <ListItem
                key={askLog.id}
                title={shortenQuestion(askLog.question)}
                subtitle={describeAskLog(askLog)}
                disabled={disabled}
                onPress={() => onSelect(askLog)}
              />
            ))}
          </ListCard>
        </>
      )}
      {history.hasNextPage && (
        <Button
          variant="text"
          title={t('history.showMore')}
          disabled={isOffline}
          isLoading={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
      {history.error && !isOffline && (
        <LoadError title={t('history.failed')} error={history.error} onRetry={history.refetch} />
      )}
    </>
  );
}
