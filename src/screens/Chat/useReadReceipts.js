import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { getReadableSequence } from '../../lib/chats';
import { selectSocketStatus } from '../../redux/connectionSlice';
import { useServices } from '../../services/ServicesContext';

/** Marks the loaded messages read while the thread is in view. The background has no socket. */
export function useReadReceipts({ thread, conversation, userId }) {
  const { socket } = useServices();
  const isFocused = useIsFocused();
  const isSocketOpen = useSelector(selectSocketStatus) === 'open';
  const sequence = getReadableSequence(conversation, userId);
  const isDue = isFocused && isSocketOpen && sequence > thread.readSequence;

  useEffect(() => {
    if (isDue) socket.send('thread.read', { threadId: thread.id, sequence });
  }, [socket, isDue, thread.id, sequence]);
}
