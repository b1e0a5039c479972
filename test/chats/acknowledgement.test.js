import { sendMessageFrame } from '../../src/api/threads';

function createSocket() {
  const listeners = new Map();
  return {
    listeners,
    send: jest.fn(),
    subscribe(type, listener) {
      listeners.set(type, listener);
      return () => listeners.delete(type);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rejects as a timeout when no acknowledgement arrives in 15 seconds', async () => {
  const socket = createSocket();
  const result = sendMessageFrame(socket, { id: 'first' }, new AbortController().signal);

  socket.listeners.get('message.new')({ id: 'second' });
  jest.advanceTimersByTime(15000);

  await expect(result).rejects.toEqual({ status: null, code: 'timeout' });
});

test('releases its listeners when aborted', async () => {
  const socket = createSocket();
  const controller = new AbortController();
  const result = sendMessageFrame(socket, { id: 'first' }, controller.signal);

  controller.abort();
  await result;

  expect(socket.listeners.size).toBe(0);
});
