import WebSocket from 'ws';
import { SECOND_MS } from '../../domain/timing.js';

const KEY_ENDED = 4401;
const REPLACED = 4409;

const TIMING = {
  firstRetryMs: SECOND_MS,
  longestRetryMs: 30 * SECOND_MS,
  pingEveryMs: 10 * SECOND_MS,
  silenceMs: 30 * SECOND_MS,
};

const KEY_ADVICE = "An owner can issue a new one in the site's settings; put it in GATEWAY_KEY.";

/** Doubles with each failure. The jitter keeps gateways from returning all at once. */
export function retryDelayMs(failures, { firstRetryMs, longestRetryMs } = TIMING) {
  return Math.min(firstRetryMs * 2 ** failures, longestRetryMs) * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to the server open, until `close` or `onRefused(error)`. The other listeners are
 * `onOpen()`, `onMessage(text)` and `onLost(reason)`, which also follows each failed attempt.
 */
export function keepConnected({ server, key, timing: overrides, ...listeners }) {
  const timing = { ...TIMING, ...overrides };
  const url = new URL('gateway', server.endsWith('/') ? server : `${server}/`);
  let socket;
  let retry;
  let failures = 0;
  let closing = false;
  let lostBecause;

  function drop(reason) {
    lostBecause ??= reason;
    socket.terminate();
  }

  // A link that died without a goodbye stays open and silent, so silence is the only sign.
  function watchForSilence() {
    const pings = setInterval(() => socket.ping(), timing.pingEveryMs);
    const silence = setTimeout(() => drop('it stopped answering'), timing.silenceMs);
    socket.on('pong', () => silence.refresh()).on('message', () => silence.refresh());
    socket.on('close', () => [pings, silence].forEach(clearTimeout));
  }

  function connect() {
    let status;
    lostBecause = undefined;
    socket = new WebSocket(url, {
      headers: { authorization: `Bearer ${key}` },
      handshakeTimeout: timing.silenceMs,
      perMessageDeflate: false,
    });
    socket.on('open', () => {
      watchForSilence();
      listeners.onOpen();
    });
    socket.on('message', (data) => closing || listeners.onMessage(String(data)));
    socket.on('error', (error) => (lostBecause ??= error.message || error.code));
    socket.on('unexpected-response', (_request, response) => {
      status = response.statusCode;
      drop(`it answered HTTP ${status}${status < 500 ? '; check the --server address' : ''}`);
    });
    socket.on('close', (code, reason) => {
      if (closing) return;
      if (status === 401 || code === KEY_ENDED) {
        const cause = status
          ? `${server} refused this gateway key.`
          : 'This gateway key was replaced, or its site was deleted.';
        listeners.onRefused(new Error(`${cause} ${KEY_ADVICE}`));
        return;
      }
      // Two gateways with one key would otherwise push each other off every second.
      if (code === REPLACED) [failures, lostBecause] = [Infinity, 'another gateway uses this key'];
      retry = setTimeout(connect, retryDelayMs(failures++, timing));
      listeners.onLost(
        lostBecause ?? (String(reason) || `the connection closed with code ${code}`),
      );
    });
  }

  connect();
  return {
    send: (text) => socket.send(text),
    drop,
    /** Call once the server has done real work, so that the next loss retries promptly. */
    markHealthy: () => (failures = 0),
    close() {
      closing = true;
      clearTimeout(retry);
      socket.terminate();
    },
  };
}
