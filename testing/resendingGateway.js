import WebSocket from 'ws';
import { BATTERY } from './sockets.js';
import { waitFor } from './waitFor.js';
import { iso } from './watchedSite.js';

const TICK_MS = 20;
const REPORTS_PER_MESSAGE = 5;
const MAX_UNACKNOWLEDGED = 8;

/**
 * Sends `socPctAt(index)` as fast as a server takes it. After a lost connection it tries
 * `urlFor(attempt)`, and sends again only what was not acknowledged.
 */
export function resendingGateway(t, site, urlFor, socPctAt) {
  const sent = [];
  const unacknowledged = new Map();
  const refusals = [];
  let [socket, isWelcome, isMeasuring, attempt, acks] = [null, false, true, 0, 0];

  const send = (message) => socket.send(JSON.stringify(message));

  function receive(message) {
    if (message.type === 'welcome') {
      isWelcome = true;
      unacknowledged.forEach(send);
    } else if (message.type === 'ack' && message.rejected.length === 0) {
      unacknowledged.delete(message.seq);
      acks++;
    } else {
      refusals.push(message);
    }
  }

  function connect(url) {
    const headers = { authorization: `Bearer ${site.gatewayKey}` };
    socket = new WebSocket(`${url.replace(/^http/, 'ws')}/gateway`, { headers });
    socket.on('open', () => send({ type: 'hello', devices: [BATTERY] }));
    socket.on('message', (data) => receive(JSON.parse(data)));
    socket.on('close', () => ([socket, isWelcome] = [null, false]));
    socket.on('error', () => {});
  }

  function measure() {
    const ts = Math.max(Date.now(), (sent.at(-1)?.ts ?? 0) + 1);
    const socPct = socPctAt(sent.length);
    sent.push({ ts, socPct });
    return { ts: iso(ts), points: [{ serial: BATTERY.serial, socPct }] };
  }

  const timer = setInterval(() => {
    const url = socket ? null : urlFor(attempt++);
    if (url) connect(url);
    if (!isWelcome || !isMeasuring || unacknowledged.size >= MAX_UNACKNOWLEDGED) return;
    const reports = Array.from({ length: REPORTS_PER_MESSAGE }, measure);
    const message = { type: 'reports', seq: sent.length, reports };
    unacknowledged.set(message.seq, message);
    send(message);
  }, TICK_MS);

  function close() {
    clearInterval(timer);
    socket?.terminate();
  }
  t.after(close);

  return {
    site,
    sent,
    refusals,

    /** Resolves once this many more messages have been acknowledged. */
    acknowledged(count) {
      const wanted = acks + count;
      return waitFor(() => acks >= wanted);
    },

    /** Stops measuring, and resolves once everything sent has been acknowledged. */
    async finish() {
      isMeasuring = false;
      await waitFor(() => unacknowledged.size === 0);
      close();
    },
  };
}
