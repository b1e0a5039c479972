import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { useSetThreadBlockedMutation } from '../../api/threads';
import { Button, Notice } from '../../components/ui';
import { getThreadStatus } from '../../lib/chats';

/** Replaces the composer in a thread that takes no messages. */
export function ClosedThreadNotice({ thread }) {
  const { t } = useTranslation('chats');
  const [setThreadBlocked, { error, isLoading }] = useSetThreadBlockedMutation();
  const status = getThreadStatus(thread);
  return (
    <>
      <Notice
        tone="neutral"
        icon={status === 'deleted' ? 'person-remove-outline' : 'ban-outline'}
        message={t(`closed.${status}`)}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      {status === 'blockedByUser' && (
        <Button
          isCompact
          variant="tinted"
          title={t('block.undo')}
          isLoading={isLoading}
          onPress={() => setThreadBlocked({ threadId: thread.id, isBlocked: false })}
        />
      )}
    </>
  );
}
