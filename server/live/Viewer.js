import WebSocket from 'ws';
import { findSessionUser } from '../accounts/sessions.js';
import { isId } from '../http/access.js';
import { isFlooding, newFloodWindow } from '../http/floodLimit.js';
import { isoTime } from '../http/isoTime.js';
import { CLOSE } from '../http/sockets.js';

const AUTH_TIMEOUT_MS = 10_000;
export const MAX_UNREAD_BYTES = 8 * 1024 * 1024;
const MAX_SOCKETS_PER_USER = 2000;

function tokenOf(data) {
  try {
    const { type, token } = JSON.parse(data);
    return type === 'auth' && typeof token === 'string' ? token : null;
  } catch {
    return null;
  }
}

/** One live socket: for `onlySiteId`, or for all of its user's sites if that is null. */
export class Viewer {
  heard = true;
  pinged = false;
  isReady = false;
  userId = null;
  siteIds = new Set();
  lastSentAt = 0;
  sessionExpiresAt = Infinity;
  floodWindow = newFloodWindow();

  #token = null;
  #checks = Promise.resolve();
  #checkQueued = false;

  constructor(context, viewers, socket, onlySiteId) {
    this.context = context;
    this.viewers = viewers;
    this.socket = socket;
    this.onlySiteId = onlySiteId;

    const timeout = setTimeout(() => this.close(CLOSE.noAuth), AUTH_TIMEOUT_MS).unref();
    socket.once('message', (data) => {
      clearTimeout(timeout);
      this.#signIn(tokenOf(data)).catch(() => this.close(CLOSE.unavailable));
    });
    for (const frame of ['message', 'ping', 'pong']) socket.on(frame, () => this.#hear());
    socket.on('close', () => {
      clearTimeout(timeout);
      viewers.remove(this);
    });
    socket.on('error', () => {});
  }

  get #isOpen() {
    return this.socket.readyState === WebSocket.OPEN;
  }

  #hear() {
    this.heard = true;
    if (isFlooding(this, this.context.clock.now())) this.close(CLOSE.flooding);
  }

  #findUser() {
    return findSessionUser(this.context.db, this.#token, this.context.clock.now());
  }

  async #signIn(token) {
    if (token === null) return this.close(CLOSE.noAuth);
    this.#token = token;
    const user = await this.#findUser();
    if (!user) return this.close(CLOSE.signedOut);
    if (!this.#isOpen) return;
    if (!this.context.ingest.isReady) return this.close(CLOSE.unavailable);
    if (this.viewers.countFor(user.id) >= MAX_SOCKETS_PER_USER) {
      return this.close(CLOSE.tooManySockets);
    }
    // Listed before access is checked, so that no revocation can fall between the two.
    this.userId = user.id;
    this.viewers.add(this);
    this.checkAccess();
  }

  /** Reads the session and memberships again, and closes the socket if either has ended. */
  checkAccess() {
    if (this.#checkQueued) return;
    this.#checkQueued = true;
    this.#checks = this.#checks
      .then(() => {
        this.#checkQueued = false;
        return this.#check();
      })
      .catch(() => this.close(CLOSE.unavailable));
  }

  async #check() {
    const { db, clock } = this.context;
    const { onlySiteId } = this;
    const user = await this.#findUser();
    if (!user) return this.close(CLOSE.signedOut);
    if (onlySiteId !== null && !isId(onlySiteId)) return this.close(CLOSE.notMember);
    this.sessionExpiresAt = user.sessionExpiresAt;

    const memberships = await db
      .selectFrom('memberships')
      .select('siteId')
      .where('userId', '=', user.id)
      .$if(onlySiteId !== null, (query) => query.where('siteId', '=', onlySiteId))
      .execute();
    const allowed = new Set(memberships.map(({ siteId }) => siteId));
    const needed = onlySiteId === null ? [...this.siteIds] : [onlySiteId];
    if (!needed.every((siteId) => allowed.has(siteId))) return this.close(CLOSE.notMember);
    if (!this.#isOpen) return;

    this.siteIds = allowed;
    for (const siteId of allowed) this.viewers.watch(this, siteId);
    const ready = { type: 'ready', serverTime: isoTime(clock.now()) };
    this.send(JSON.stringify(this.isReady ? { type: 'changed', what: 'sites' } : ready));
    this.isReady = true;
  }

  send(text) {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    if (!this.#isOpen) return;
    this.lastSentAt = this.context.clock.now();
    this.socket.send(text);
  }

  close([code, reason]) {
    this.viewers.remove(this);
    this.socket.close(code, reason);
  }
}
