/**
 * @typedef {object} QueuedMessage A message that the server has not acknowledged.
 * @property {string} id
 * @property {string} threadId
 * @property {string} text
 * @property {Attachment | null} attachment
 * @property {string} createdAt
 * @property {{error: object, isTransient: boolean} | null} failure
 *
 * @typedef {object} Attachment
 * @property {string} id The document's id, made on the phone when the file is new.
 * @property {string} name
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {boolean} isUploaded While false, the file is stored on the phone.
 */

const isRefused = ({ failure }) => failure?.isTransient === false;

/** Returns the message to send now in each thread. One at a time keeps a thread in order. */
export function getNextMessages(queue) {
  const firstByThreadId = new Map();
  for (const message of queue) {
    if (!isRefused(message) && !firstByThreadId.has(message.threadId)) {
      firstByThreadId.set(message.threadId, message);
    }
  }
  return [...firstByThreadId.values()].filter(({ failure }) => !failure);
}

export const updateMessage = (queue, messageId, fields) =>
  queue.map((message) => (message.id === messageId ? { ...message, ...fields } : message));

/** A transient failure also holds the thread's later messages, so that none overtakes it. */
export function recordFailure(queue, { id, threadId }, failure) {
  if (!failure.isTransient) return updateMessage(queue, id, { failure });
  if (!queue.some((message) => message.id === id)) return queue;
  return queue.map((message) =>
    message.threadId === threadId && !message.failure ? { ...message, failure } : message,
  );
}

export const clearTransientFailures = (queue) =>
  queue.map((message) => (message.failure?.isTransient ? { ...message, failure: null } : message));
