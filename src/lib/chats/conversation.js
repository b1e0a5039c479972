/**
 * @typedef {import('../../api/schema').components['schemas']['MessageResponse']} Message
 *
 * @typedef {object} Conversation The loaded part of a thread.
 * @property {Message[]} messages In sequence order, without duplicates.
 * @property {number | null} syncedSequence No message is missing from the oldest loaded one up to
 *   this sequence. Null until the first page has loaded.
 * @property {boolean} hasOlderMessages
 */

/** @type {Conversation} */
export const EMPTY_CONVERSATION = { messages: [], syncedSequence: null, hasOlderMessages: false };

/** A socket event may be lost, so a message moves `syncedSequence` only if it is the next one. */
export function addMessages(conversation, newMessages) {
  const messagesBySequence = new Map(
    [...conversation.messages, ...newMessages].map((message) => [message.sequence, message]),
  );
  let { syncedSequence } = conversation;
  while (syncedSequence !== null && messagesBySequence.has(syncedSequence + 1)) syncedSequence += 1;
  const messages = [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence);
  return { ...conversation, messages, syncedSequence };
}

/** Adds a page that starts at or before `syncedSequence + 1`. */
export function addNewerPage(conversation, { items }) {
  const syncedSequence = Math.max(conversation.syncedSequence ?? 0, items.at(-1)?.sequence ?? 0);
  return addMessages({ ...conversation, syncedSequence }, items);
}

/** Ignores a page requested `before` a message that is no longer the oldest: it leaves a gap. */
export function addOlderPage(conversation, { items, hasMore, before }) {
  if (before !== conversation.messages[0]?.sequence) return conversation;
  return addMessages({ ...conversation, hasOlderMessages: hasMore }, items);
}

/** Drops what was loaded before this page: there may be a gap between the two. */
export function startFromLatestPage(conversation, page) {
  const firstSequence = page.items[0]?.sequence ?? 0;
  const messages = conversation.messages.filter(({ sequence }) => sequence >= firstSequence);
  return addNewerPage({ ...conversation, messages, hasOlderMessages: page.hasMore }, page);
}

export function hasMissingMessages({ messages, syncedSequence }) {
  return syncedSequence !== null && messages.at(-1)?.sequence > syncedSequence;
}

/** Returns the sequence of the newest message to `userId` with nothing missing before it, or 0. */
export function getReadableSequence({ messages, syncedSequence }, userId) {
  const readableMessages = messages.filter(
    ({ senderId, sequence }) => senderId !== userId && sequence <= syncedSequence,
  );
  return readableMessages.at(-1)?.sequence ?? 0;
}
