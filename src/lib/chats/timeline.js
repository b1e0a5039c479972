import { isSameDay } from 'date-fns/isSameDay';

function getDeliveryStatus(message, { userId, readSequence }) {
  if (message.senderId !== userId) return null;
  return message.sequence <= readSequence ? 'read' : 'sent';
}

function describeMessage(message, { userId, counterpart }) {
  const readSequence = counterpart?.readSequence ?? 0;
  return {
    ...message,
    isOwn: message.senderId === userId,
    status: getDeliveryStatus(message, { userId, readSequence }),
    // The server keeps the time of the latest read only.
    readAt: message.sequence === readSequence ? counterpart.readAt : null,
  };
}

function describeQueuedMessage(message) {
  return {
    ...message,
    isOwn: true,
    status: message.failure ? 'failed' : 'sending',
    hasAttachment: Boolean(message.attachment),
    document: message.attachment,
  };
}

/**
 * Returns a thread's rows, newest first. A row is a message with `isOwn`, `isFirstOfDay`,
 * `status` ('sending', 'failed', 'sent', 'read', or null when incoming) and `readAt`.
 */
export function buildTimeline({ messages, queuedMessages, userId, counterpart }) {
  const deliveredIds = new Set(messages.map(({ id }) => id));
  const rows = [
    ...messages
      // A deleted account's messages are gone from the server, but may still be loaded here.
      .filter(({ senderId }) => counterpart || senderId === userId)
      .map((message) => describeMessage(message, { userId, counterpart })),
    ...queuedMessages.filter(({ id }) => !deliveredIds.has(id)).map(describeQueuedMessage),
  ];
  return rows
    .map((row, index) => ({
      ...row,
      isFirstOfDay: index === 0 || !isSameDay(rows[index - 1].createdAt, row.createdAt),
    }))
    .reverse();
}
