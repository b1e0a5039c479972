import { getBackoffDelayMs } from '../lib/backoff';

const HEARTBEAT_INTERVAL_MS = 20000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps one WebSocket open between `start` and `stop`. Besides the server's events, subscribers can
 * receive `socket.opened` (the moment to catch up) and `socket.closed`.
 */
export function createSocketClient({
  getUrl,
  createWebSocket,
  onUnauthorized,
  heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS,
  getReconnectDelayMs = getBackoffDelayMs,
}) {
  const subscriptions = new Set();
  let webSocket = null;
  let isOpen = false;
  let hasReceivedFrame = false;
  let attemptIndex = 0;
  let heartbeatId;
  let reconnectId;

  function emit(type, data) {
    for (const subscription of [...subscriptions]) {
      if (subscription.type === type) subscription.listener(data);
    }
  }

  /** Returns false, and sends nothing, while the socket is not open. */
  function send(type, data) {
    if (isOpen) webSocket.send(JSON.stringify({ type, data }));
    return isOpen;
  }

  function checkHeartbeat() {
    if (!hasReceivedFrame) {
      reconnect();
      return;
    }
    hasReceivedFrame = false;
    send('ping');
  }

  function handleOpen() {
    isOpen = true;
    hasReceivedFrame = true;
    emit('socket.opened');
  }

  function handleMessage(event) {
    hasReceivedFrame = true;
    attemptIndex = 0;
    const { type, data } = JSON.parse(event.data);
    emit(type, data);
  }

  function handleClose({ code }) {
    if (code !== UNAUTHORIZED_CLOSE_CODE) {
      reconnect();
      return;
    }
    stop();
    onUnauthorized();
  }

  function connect() {
    hasReceivedFrame = false;
    webSocket = createWebSocket(getUrl());
    webSocket.onopen = handleOpen;
    webSocket.onmessage = handleMessage;
    webSocket.onclose = handleClose;
    heartbeatId = setInterval(checkHeartbeat, heartbeatIntervalMs);
  }

  function reconnect() {
    stop();
    reconnectId = setTimeout(connect, getReconnectDelayMs(attemptIndex));
    attemptIndex += 1;
  }

  function stop() {
    clearInterval(heartbeatId);
    clearTimeout(reconnectId);
    if (!webSocket) return;
    Object.assign(webSocket, { onopen: null, onmessage: null, onclose: null });
    webSocket.close();
    webSocket = null;
    isOpen = false;
    emit('socket.closed');
  }

  function start() {
    stop();
    attemptIndex = 0;
    connect();
  }

  function subscribe(type, listener) {
    const subscription = { type, listener };
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  }

  return { start, stop, send, subscribe };
}
