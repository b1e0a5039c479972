import { threadsApi } from '../api/threads';

/** The number of unread messages in all threads. `ChatEffects` keeps the list current. */
export function useUnreadCount() {
  const { data: threads = [] } = threadsApi.endpoints.getThreads.useQueryState();
  return threads.reduce((total, { unreadCount }) => total + unreadCount, 0);
}
