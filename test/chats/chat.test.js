import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import { flushUpdates, renderApp } from '../support/renderApp';
import {
  buildCounterpart,
  buildMessage,
  buildThread,
  createChatHandlers,
  getSentFrames,
  LAWYER_ID,
  PICKED_PDF,
  THREAD_ID,
} from './fixtures';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function typeAndSend(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
  await flushUpdates();
}

async function renderChat({ thread = buildThread(), messages = [buildMessage(1)], handlers } = {}) {
  const app = await renderApp({
    path: `/chats/${THREAD_ID}`,
    handlers: { ...createChatHandlers({ threads: [thread], messages }), ...handlers },
  });
  await screen.findByText('Message 1');
  return app;
}

describe('chat', () => {
  test('shows a message as sending until it is acknowledged', async () => {
    const { services, emitSocketEvent } = await renderChat();
    await typeAndSend('Hello');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    const [{ id, text }] = getSentFrames(services, 'message.send');

    await emitSocketEvent('message.new', buildMessage(2, { id, text }));

    expect(screen.getAllByText(/· Sent$/)).toHaveLength(2);
  });

  test('retries a failed message under the same id', async () => {
    const { services, emitSocketEvent } = await renderChat();
    await typeAndSend('Hello');
    const [frame] = getSentFrames(services, 'message.send');
    await emitSocketEvent('error', {
      code: 'internal_error',
      message: 'Oops.',
      requestId: frame.id,
    });
    expect(screen.getByText('Not sent. Oops.')).toBeOnTheScreen();

    await pressButton('Try again');

    await waitFor(() => expect(getSentFrames(services, 'message.send')).toEqual([frame, frame]));
  });

  test('sends only the oldest queued message after a reconnect', async () => {
    const { services, setIsOnline } = await renderChat();
    await setIsOnline(false);
    await typeAndSend('First');
    await typeAndSend('Second');
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await setIsOnline(true);

    await waitFor(() =>
      expect(getSentFrames(services, 'message.send')).toMatchObject([{ text: 'First' }]),
    );
  });

  test('fetches a message whose event was lost, then marks both read', async () => {
    const messages = [buildMessage(1)];
    const { services, emitSocketEvent } = await renderChat({ messages });
    messages.push(...[2, 3].map((sequence) => buildMessage(sequence, { senderId: LAWYER_ID })));

    await emitSocketEvent('message.new', messages[2]);

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
    expect(getSentFrames(services, 'thread.read')).toEqual([{ threadId: THREAD_ID, sequence: 3 }]);
  });

  test('keeps a draft across a restart', async () => {
    const { restart } = await renderChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');

    await restart();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('refuses a message over 5,000 characters', async () => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText('Message'), '🏠'.repeat(5002));

    expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('shows why an attachment was refused, and sends no message', async () => {
    const refuseUpload = () => {
      throw new HttpError(409, { code: 'limit_exceeded', message: 'Documents is full.' });
    };
    const { services } = await renderChat({ handlers: { 'POST /documents': refuseUpload } });
    services.pickers.pickDocument.mockResolvedValue(PICKED_PDF);
    await pressButton('Attach a file');
    await pressButton('Choose a file');
    await screen.findByLabelText('Remove attachment');

    await pressButton('Send');

    expect(await screen.findByText('Not sent. Documents is full.')).toBeOnTheScreen();
    expect(getSentFrames(services, 'message.send')).toEqual([]);
  });

  test.each([
    ['lawyer', 1],
    ['broker', 0],
  ])('with a %s shows %i bank details warning', async (kind, expectedCount) => {
    await renderChat({ thread: buildThread({ counterpart: buildCounterpart({ kind }) }) });

    expect(screen.queryAllByText(/confirm bank details by phone/)).toHaveLength(expectedCount);
  });

  test('replaces the composer once the user blocks the thread', async () => {
    const thread = buildThread();
    const blockThread = () => {
      thread.hasBlocked = true;
    };
    await renderChat({ thread, handlers: { 'PUT /threads/{thread_id}/block': blockThread } });

    await pressButton('Chat options');
    await pressButton('Block this chat');
    await pressButton('Block');

    expect(await screen.findByText(/You blocked this chat/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('names a deleted account and takes no reply', async () => {
    await renderChat({ thread: buildThread({ counterpart: null }) });

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

test('the Chats button counts unread messages as they arrive', async () => {
  const threads = [buildThread()];
  const { emitSocketEvent } = await renderApp({ handlers: createChatHandlers({ threads }) });
  threads[0] = buildThread({ unreadCount: 2 });

  await emitSocketEvent('message.new', buildMessage(3, { senderId: LAWYER_ID }));

  expect(await screen.findByLabelText('Chats, 2 unread messages')).toBeOnTheScreen();
});

describe('new chat', () => {
  function renderNewChat({ kind = 'lawyer', threads = [] } = {}) {
    const { id, displayName, firm, verified } = buildCounterpart();
    const profile = {
      area: 'SK4',
      bio: 'Bio',
      feeNote: 'Fee',
      regulatorNumber: '1',
      isListed: true,
    };
    return renderApp({
      path: `/new-chat/${LAWYER_ID}`,
      records: { budget: { current: { price: '325000', income: '48000' } } },
      handlers: {
        ...createChatHandlers({ threads }),
        'GET /professionals/{professional_id}': () => ({
          id,
          displayName,
          kind,
          firm,
          verified,
          ...profile,
        }),
        'POST /threads': () => (threads[0] = buildThread()),
      },
    });
  }

  async function getSentText(services) {
    await waitFor(() => expect(getSentFrames(services, 'message.send')).toHaveLength(1));
    return getSentFrames(services, 'message.send')[0].text;
  }

  test('sends no summary unless the buyer adds it', async () => {
    const { services } = await renderNewChat();

    await typeAndSend('Hello');

    expect(await getSentText(services)).toBe('Hello');
  });

  test('sends the summary as the buyer edited it', async () => {
    const { services } = await renderNewChat();
    fireEvent.press(await screen.findByRole('switch'));
    fireEvent.changeText(screen.getByDisplayValue(/Deposit: £32,500 \(10%\)/), 'A £325,000 flat');

    await typeAndSend('Hello');

    expect(await getSentText(services)).toBe('Hello\n\nA £325,000 flat');
  });

  test.each([
    ['broker', true],
    ['surveyor', false],
  ])('for a %s, income in the summary is %s', async (kind, isIncomeExpected) => {
    await renderNewChat({ kind });
    await screen.findByText(/Price: about £325,000/);

    expect(Boolean(screen.queryByText(/income: £48,000/))).toBe(isIncomeExpected);
  });

  test('opens the existing thread', async () => {
    await renderNewChat({ threads: [buildThread()] });

    expect(await screen.findByLabelText('Chat options')).toBeOnTheScreen();
  });
});
