import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSocketEvent } from '../../hooks/useSocketEvent';
import { hasMissingMessages } from '../../lib/chats';
import {
  loadLatestMessages,
  loadMissedMessages,
  loadOlderMessages,
  reloadAttachments,
} from '../../redux/conversationActions';
import { selectConversation } from '../../redux/conversationsSlice';

/** Returns the error of the latest load, and the function that dispatches a load for `threadId`. */
function useLoader(threadId) {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  const runLoad = useCallback(
    (createThunk) => dispatch(createThunk(threadId)).then(() => setError(null), setError),
    [dispatch, threadId],
  );
  return [error, runLoad];
}

/** Loads a thread's messages, and catches up after a reconnect or a lost event. */
export function useConversation(threadId) {
  const conversation = useSelector(selectConversation(threadId));
  const [error, runLoad] = useLoader(threadId);
  const [historyError, runHistoryLoad] = useLoader(threadId);
  const isLoadingHistory = useRef(false);
  const sequenceAfterGap =
    hasMissingMessages(conversation) && conversation.messages.at(-1).sequence;
  const catchUp = () => runLoad(loadMissedMessages);

  useEffect(() => {
    runLoad(loadLatestMessages);
  }, [runLoad]);

  useEffect(() => {
    if (sequenceAfterGap) runLoad(loadMissedMessages);
  }, [runLoad, sequenceAfterGap]);

  useSocketEvent('socket.opened', catchUp);
  useSocketEvent('document.changed', () => runLoad(reloadAttachments));

  async function loadHistory() {
    if (!conversation.hasOlderMessages || isLoadingHistory.current) return;
    isLoadingHistory.current = true;
    await runHistoryLoad(loadOlderMessages);
    isLoadingHistory.current = false;
  }

  return { conversation, error, catchUp, historyError, loadHistory };
}
