import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { invalidateDocuments } from '../api/documents';
import { invalidateThreads, threadsApi } from '../api/threads';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { getNextMessages } from '../lib/chats';
import { selectSocketStatus } from '../redux/connectionSlice';
import { receiveMessage } from '../redux/conversationActions';
import { deliverMessage, resumeMessageQueue, selectMessageQueue } from '../redux/messageQueue';
import { selectJourney } from '../redux/serverStateSlice';

/** Delivers `message` while it is mounted: a closed socket or a discard aborts the attempt. */
function MessageDelivery({ message }) {
  const dispatch = useDispatch();
  const startDelivery = useEffectEvent((signal) => dispatch(deliverMessage(message, signal)));
  useEffect(() => {
    const controller = new AbortController();
    startDelivery(controller.signal);
    return () => controller.abort();
  }, []);
  return null;
}

/** Keeps threads and documents current and sends queued messages, whichever screen is open. */
export function ChatEffects() {
  const dispatch = useDispatch();
  const queue = useSelector(selectMessageQueue);
  const isSocketOpen = useSelector(selectSocketStatus) === 'open';
  const journeyId = useSelector(selectJourney)?.id;
  const refreshThreads = () => dispatch(invalidateThreads());
  const refreshDocuments = () => dispatch(invalidateDocuments());
  threadsApi.endpoints.getThreads.useQuerySubscription();

  // Linking and unlinking replace the journey, and with it the documents that the user sees.
  useEffect(() => {
    dispatch(invalidateDocuments());
  }, [dispatch, journeyId]);

  useEffect(() => {
    if (isSocketOpen) dispatch(resumeMessageQueue());
  }, [dispatch, isSocketOpen]);

  useSocketEvent('socket.opened', () => {
    refreshThreads();
    refreshDocuments();
  });
  useSocketEvent('message.new', (message) => {
    dispatch(receiveMessage(message));
    refreshThreads();
    if (message.hasAttachment) refreshDocuments();
  });
  useSocketEvent('thread.read', refreshThreads);
  useSocketEvent('thread.updated', refreshThreads);
  useSocketEvent('document.changed', refreshDocuments);

  const messages = isSocketOpen ? getNextMessages(queue) : [];
  return messages.map((message) => <MessageDelivery key={message.id} message={message} />);
}
