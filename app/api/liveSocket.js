import { SECOND_MS, STALE_AFTER_MS } from '@solar-monitor/domain/timing.js';

const MAX_BACKOFF_MS = 30 * SECOND_MS;
const SESSION_ENDED = 4401;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps a socket to `/live` open, with a backoff of 1, 2, 4 and up to 30 s. Silence is measured by
 * the clock and never by a timer, because a sleeping phone stops timers and leaves dead sockets
 * that still say they are open.
 */
export function openLiveSocket({ serverUrl, token, onMessage, onDown, onSessionEnded }) {
  let socket = null;
  let heardAt = 0;
  let failures = 0;
  let retryTimer;

  const isSilent = () => Math.abs(Date.now() - heardAt) >= STALE_AFTER_MS;

  function release() {
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retryLater() {
    release();
    retryTimer = setTimeout(connect, Math.min(SECOND_MS * 2 ** failures++, MAX_BACKOFF_MS));
    onDown();
  }

  function receive({ data }) {
    // What was queued while the app slept is old, however recently it is delivered.
    if (isSilent()) return retryLater();
    heardAt = Date.now();
    const message = parse(data);
    if (!message) return;
    if (message.type === 'ready') failures = 0;
    onMessage(message);
  }

  function connect() {
    release();
    heardAt = Date.now();
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = receive;
    socket.onclose = ({ code }) => (code === SESSION_ENDED ? onSessionEnded() : retryLater());
  }

  const watchdog = setInterval(() => socket && isSilent() && retryLater(), SECOND_MS);
  connect();

  return {
    /** Skips the backoff, unless the socket has been heard from lately. */
    wake() {
      if (socket && !isSilent()) return;
      failures = 0;
      onDown();
      connect();
    },
    drop: retryLater,
    close() {
      clearInterval(watchdog);
      release();
    },
  };
}
