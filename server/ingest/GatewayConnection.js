import WebSocket from 'ws';
import { MAX_MESSAGE_BYTES } from '../../domain/limits.js';
import { isFlooding } from '../http/floodLimit.js';
import { isoTime } from '../http/isoTime.js';
import { CLOSE } from '../http/sockets.js';
import { describeCommands, describeDevices } from './equipment.js';
import { takeReports } from './intake.js';
import { checkHello, checkReports, checkResult } from './messages.js';

// Past this much unsynced input, a gateway is not read until the next commit. Others go first.
const FAIR_SHARE_BYTES = 64 * 1024;

/**
 * Acknowledges a whole message, in one short WebSocket text frame (RFC 6455, section 5.2).
 * ws writes a frame's header and text apart, which makes an acknowledgement cost a third more.
 */
export function writePlainAck(stream, seq) {
  const text = `{"type":"ack","seq":${seq},"rejected":[]}`;
  stream.write(String.fromCharCode(0x81, text.length) + text, 'latin1');
}

/** One gateway's socket. */
export class GatewayConnection {
  heard = true;
  pinged = false;
  #unsyncedBytes = 0;

  /** `stream` is the TCP connection under the WebSocket `socket`. */
  constructor(context, site, socket, stream) {
    this.context = context;
    this.site = site;
    this.socket = socket;
    this.stream = stream;
    site.gateway?.close(CLOSE.replaced);
    site.gateway = this;

    socket.on('message', (data) => this.#receive(data));
    socket.on('ping', () => this.#hear(context.clock.now()));
    socket.on('pong', () => this.#hear(context.clock.now()));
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

  /** Whether there is any point in sending. A gateway that has stopped reading is cut off. */
  #isListening() {
    if (this.stream.writableLength > MAX_MESSAGE_BYTES) this.socket.terminate();
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Returns whether the message went out. */
  send(message) {
    if (!this.#isListening()) return false;
    this.socket.send(JSON.stringify(message));
    return true;
  }

  #acknowledge(seq, rejected) {
    this.#unsyncedBytes = 0;
    if (rejected.length > 0) this.send({ type: 'ack', seq, rejected });
    else if (this.#isListening()) writePlainAck(this.stream, seq);
  }

  #refuse(problem, seq) {
    const error = { code: 'invalid', message: problem };
    this.send({ type: 'error', error, seq: Number.isInteger(seq) ? seq : undefined });
  }

  /** Counts a frame of any kind. Returns false, and closes the socket, if it is one too many. */
  #hear(now) {
    this.heard = true;
    if (!isFlooding(this.site, now)) return true;
    this.close(CLOSE.flooding);
    return false;
  }

  #receive(data) {
    const { site, context } = this;
    // A site that leaves this server has its gateway closed, so there is no need to look it up.
    if (site.gateway !== this || !context.ingest.isReady) return;
    const now = context.clock.now();
    if (!this.#hear(now)) return;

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
    this.site.commits.whenSynced(() => this.#acknowledge(seq, rejected));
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
