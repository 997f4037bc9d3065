import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { errorBody, HttpError, toHttpError } from './errors.js';

const PING_INTERVAL_MS = 30_000;

// A client that ignores the request to close is cut off after this long.
const CLOSE_TIMEOUT_MS = 5000;

/** Why the server closes a socket: the code and the reason that the client gets. */
export const CLOSE = {
  restarting: [1012, 'The server is restarting'],
  unavailable: [1013, 'The server cannot use its database right now'],
  signedOut: [4401, 'The session is not valid or has ended'],
  keyReplaced: [4401, 'The gateway key has been replaced'],
  siteDeleted: [4401, 'The site has been deleted'],
  notMember: [4403, 'You are not a member of that site'],
  noAuth: [4408, 'The first message must be {"type":"auth","token"}, within 10 s'],
  replaced: [4409, 'A newer connection for this site has replaced this one'],
  flooding: [4429, 'Too many messages'],
  tooManySockets: [4429, 'Too many open sockets for this account'],
};

export const createSocketServer = (maxPayload) =>
  new WebSocketServer({ noServer: true, maxPayload, closeTimeout: CLOSE_TIMEOUT_MS });

function refuseUpgrade(socket, error) {
  const body = JSON.stringify(errorBody(error));
  socket.end(
    `HTTP/1.1 ${error.statusCode} ${STATUS_CODES[error.statusCode]}\r\nConnection: close\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    () => socket.destroy(),
  );
}

/** Hands each WebSocket upgrade to `handlers[path](request, socket, head, query)`. */
export function routeUpgrades(server, log, handlers) {
  server.on('upgrade', async (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    try {
      const [path, query] = request.url.split('?');
      if (!Object.hasOwn(handlers, path)) throw new HttpError(404, 'No socket at this address');
      await handlers[path](request, socket, head, new URLSearchParams(query));
    } catch (error) {
      const refusal = toHttpError(error);
      if (refusal.statusCode === 500) log.error(error);
      refuseUpgrade(socket, refusal);
    }
  });
}

/**
 * Drops connections that died without a word. Each has a `socket`, and a `heard` flag that it
 * sets on every message and pong. Returns a function that stops the checks.
 */
export function dropSilent(connections) {
  const timer = setInterval(() => {
    for (const connection of connections) {
      if (!connection.heard && connection.pinged) connection.socket.terminate();
      else if (!connection.heard) connection.socket.ping();
      connection.pinged = !connection.heard;
      connection.heard = false;
    }
  }, PING_INTERVAL_MS).unref();
  return () => clearInterval(timer);
}
