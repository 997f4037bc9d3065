import WebSocket from 'ws';
import { MAX_MESSAGE_BYTES } from '../../domain/limits.js';
import { isoTime } from '../http/isoTime.js';
import { CLOSE } from '../http/sockets.js';
import { describeCommands, describeDevices } from './equipment.js';
import { isFlooding } from './floodLimit.js';
import { takeReports } from './intake.js';
import { checkHello, checkReports, checkResult } from './messages.js';

// Past this much unsynced input, a gateway is not read until the next commit. Others go first.
const FAIR_SHARE_BYTES = 64 * 1024;

/** One gateway's socket. */
export class GatewayConnection {
  heard = true;
  pinged = false;
  #unsyncedBytes = 0;

  constructor(context, site, socket) {
    this.context = context;
    this.site = site;
    this.socket = socket;
    site.gateway?.close(CLOSE.replaced);
    site.gateway = this;

    socket.on('message', (data) => this.#receive(data));
    socket.on('pong', () => (this.heard = true));
    socket.on('close', () => this.#detach());
    // ws has already closed the socket, with a code that names the cause.
    socket.on('error', () => {});
  }

  #detach() {
    if (this.site.gateway === this) this.site.gateway = null;
  }

  close([code, reason]) {
    this.#detach();
    this.socket.resume();
    this.socket.close(code, reason);
  }

  /** Returns whether the message went out. */
  send(message) {
    const { socket } = this;
    if (socket.bufferedAmount > MAX_MESSAGE_BYTES) socket.terminate();
    if (socket.readyState !== WebSocket.OPEN) return false;
    socket.send(JSON.stringify(message));
    return true;
  }

  #refuse(problem, seq) {
    const error = { code: 'invalid', message: problem };
    this.send({ type: 'error', error, seq: Number.isInteger(seq) ? seq : undefined });
  }

  #receive(data) {
    const { site, context } = this;
    if (site.gateway !== this || !context.ingest.holds(site)) return;
    const now = context.clock.now();
    this.heard = true;
    if (isFlooding(site, now)) return this.close(CLOSE.flooding);

    let message;
    try {
      message = JSON.parse(data.toString());
    } catch (error) {
      return this.#refuse(`The message is not valid JSON: ${error.message}`);
    }
    const problem = this.#handle(message, now);
    if (problem) this.#refuse(problem, message?.seq);

    this.#unsyncedBytes += data.length;
    if (this.#unsyncedBytes > FAIR_SHARE_BYTES && !this.socket.isPaused) {
      this.socket.pause();
      site.commits.whenSynced(() => {
        this.#unsyncedBytes = 0;
        this.socket.resume();
      });
    }
  }

  /** Returns a problem, or null. */
  #handle(message, now) {
    switch (message?.type) {
      case 'reports':
        return checkReports(message, 'message') ?? this.#takeReports(message, now);
      case 'hello':
        return checkHello(message, 'hello') ?? this.#takeHello(message, now);
      case 'result':
        return checkResult(message, 'result') ?? this.#takeResult(message);
      default:
        return 'A message must be an object whose type is hello, reports or result';
    }
  }

  #takeReports({ seq, reports }, now) {
    const rejected = takeReports(this.site, reports, now);
    this.site.commits.whenSynced(() => {
      this.#unsyncedBytes = 0;
      this.send({ type: 'ack', seq, rejected });
    });
    return null;
  }

  #takeHello(hello, now) {
    const { site } = this;
    const { clock, ingest } = this.context;
    describeCommands(site, hello.commands);
    const problem = describeDevices(site, hello.devices, now);
    site.commits.whenSynced(() => {
      const { timezone } = site.row;
      this.send({ type: 'welcome', siteId: site.id, serverTime: isoTime(clock.now()), timezone });
      ingest.gateways.emit('hello', site.id, hello);
    });
    return problem;
  }

  #takeResult({ id, ok, error = null }) {
    const { site, context } = this;
    // In turn with the hello before it, whose results are older.
    site.commits.whenSynced(() =>
      context.ingest.gateways.emit('result', site.id, { id, ok, error }),
    );
    return null;
  }
}
