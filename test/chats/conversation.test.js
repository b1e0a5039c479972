import fc from 'fast-check';

import {
  addMessages,
  addNewerPage,
  addOlderPage,
  buildTimeline,
  clearTransientFailures,
  EMPTY_CONVERSATION,
  getNextMessages,
  getReadableSequence,
  hasMissingMessages,
  recordFailure,
  startFromLatestPage,
} from '../../src/lib/chats';
import { USER_ID } from '../support/users';
import { buildCounterpart, buildMessage, LAWYER_ID } from './fixtures';

const buildPage = (sequences) => ({
  items: sequences.map((sequence) => buildMessage(sequence, { senderId: LAWYER_ID })),
  hasMore: false,
});
const loadConversation = (sequences) =>
  startFromLatestPage(EMPTY_CONVERSATION, buildPage(sequences));
const getSequences = ({ messages }) => messages.map(({ sequence }) => sequence);

describe('conversation', () => {
  test('is complete and ordered after a catch-up, whichever events were lost or repeated', () => {
    const allSequences = [1, 2, 3, 4, 5, 6, 7, 8];
    const property = fc.property(fc.array(fc.constantFrom(...allSequences)), (eventSequences) => {
      const conversation = eventSequences.reduce(
        (current, sequence) => addMessages(current, [buildMessage(sequence)]),
        loadConversation([1]),
      );
      const missed = allSequences.filter((sequence) => sequence > conversation.syncedSequence);

      expect(getSequences(addNewerPage(conversation, buildPage(missed)))).toEqual(allSequences);
    });
    fc.assert(property, { seed: 1 });
  });

  test('keeps an event that arrives while the first page is loading', () => {
    const early = addMessages(EMPTY_CONVERSATION, [buildMessage(3)]);

    const conversation = startFromLatestPage(early, buildPage([1, 2]));

    expect([getSequences(conversation), conversation.syncedSequence]).toEqual([[1, 2, 3], 3]);
  });

  test('drops earlier messages that the latest page does not join', () => {
    const conversation = startFromLatestPage(loadConversation([1, 2]), buildPage([60, 61]));

    expect(getSequences(conversation)).toEqual([60, 61]);
  });

  test.each([
    [60, [58, 59, 60]],
    [10, [60]],
  ])('adds history requested before sequence %i only if it joins', (before, expectedSequences) => {
    const page = { ...buildPage([before - 2, before - 1]), before };

    expect(getSequences(addOlderPage(loadConversation([60]), page))).toEqual(expectedSequences);
  });

  test('does not take the gaps that a deleted account leaves for missing messages', () => {
    expect(hasMissingMessages(loadConversation([1, 4]))).toBe(false);
  });

  test('is not readable past a missing message', () => {
    const conversation = addMessages(loadConversation([1]), buildPage([3]).items);

    expect(getReadableSequence(conversation, USER_ID)).toBe(1);
  });
});

describe('message queue', () => {
  const queue = [
    { id: 'a1', threadId: 'a', failure: null },
    { id: 'b1', threadId: 'b', failure: null },
    { id: 'a2', threadId: 'a', failure: null },
  ];
  const getNextIds = (messages) => getNextMessages(messages).map(({ id }) => id);

  test('sends one message at a time in each thread', () => {
    expect(getNextIds(queue)).toEqual(['a1', 'b1']);
  });

  test('holds a thread after a transient failure', () => {
    expect(getNextIds(recordFailure(queue, queue[0], { isTransient: true }))).toEqual(['b1']);
  });

  test('resumes a held thread in its original order', () => {
    const heldQueue = recordFailure(queue, queue[0], { isTransient: true });

    expect(clearTransientFailures(heldQueue)).toEqual(queue);
  });

  test('passes over a refused message, and does not resume it', () => {
    const refusedQueue = recordFailure(queue, queue[0], { isTransient: false });

    expect(getNextIds(clearTransientFailures(refusedQueue))).toEqual(['b1', 'a2']);
  });
});

describe('timeline', () => {
  const buildRows = (options) =>
    buildTimeline({
      queuedMessages: [],
      userId: USER_ID,
      counterpart: buildCounterpart(),
      ...options,
    });

  test('marks own messages as read up to the read position', () => {
    const messages = [buildMessage(1), buildMessage(2)];

    const rows = buildRows({ messages, counterpart: buildCounterpart({ readSequence: 1 }) });

    expect(rows.map(({ status }) => status)).toEqual(['sent', 'read']);
  });

  test('shows a message once while it is both delivered and queued', () => {
    const message = buildMessage(1);

    expect(buildRows({ messages: [message], queuedMessages: [message] })).toHaveLength(1);
  });

  test('hides the loaded messages of a deleted account', () => {
    expect(buildRows({ messages: buildPage([1]).items, counterpart: null })).toEqual([]);
  });
});
