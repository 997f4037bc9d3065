import { EventEmitter } from 'node:events';
import { MINUTE_MS, SECOND_MS } from '../../domain/timing.js';
import { createCommandLog } from './commandLog.js';
import { keepConnected } from './connection.js';
import { machineClock } from './machineClock.js';
import { createOutbox } from './outbox.js';
import { createTimekeeper } from './timekeeper.js';

// Each hello is answered with the server's time, which keeps a drifting clock in step.
const HELLO_EVERY_MS = 10 * MINUTE_MS;
const ANSWER_WITHIN_MS = MINUTE_MS;

/**
 * The one way from any source to the server. `carryOut(command)` throws the reason for a refusal.
 * Events: 'welcome' (message), 'lost' (reason), 'progress' (while connected), 'rejected'
 * ([{id, ts, points, reason}]) and 'failed' (error), after which the uplink has stopped.
 */
export function startUplink({ server, key, spool, commands, carryOut, log, ...options }) {
  const { clock = machineClock, timing = {} } = options;
  const events = new EventEmitter();
  const time = createTimekeeper(spool, clock);
  const commandLog = createCommandLog({ spool, now: time.now, carryOut });
  let isOpen = false;
  let outbox = null;
  let hellosSentAt = [];
  let overdue = null;
  let nextFill = null;
  let lastLoss = null;
  let knownDevices = null;

  /** A server that answers pings but nothing else gets a new connection too. */
  function expectAnswer() {
    const giveUp = () => connection.drop('it stopped acknowledging');
    overdue ??= setTimeout(giveUp, timing.answerWithinMs ?? ANSWER_WITHIN_MS);
  }

  function stopExpecting() {
    clearTimeout(overdue);
    overdue = null;
  }

  function sayHello() {
    if (!isOpen) return;
    const hello = { devices: spool.devices(), commands, results: commandLog.answers() };
    hellosSentAt.push(clock.uptime());
    connection.send(JSON.stringify({ type: 'hello', ...hello }));
    expectAnswer();
  }

  function sendWaiting() {
    // Reports may name a device that only the unanswered hello introduces.
    if (hellosSentAt.length === 0) outbox?.fill();
    if (outbox?.busy || hellosSentAt.length > 0) expectAnswer();
    if (outbox) events.emit('progress');
  }

  function onWelcome(welcome) {
    const roundTripMs = clock.uptime() - hellosSentAt.shift();
    const wallErrorMs = time.settle(Date.parse(welcome.serverTime), roundTripMs);
    if (!outbox) {
      log.info(`Connected to ${server}.`);
      if (wallErrorMs !== 0) {
        const seconds = Math.round(Math.abs(wallErrorMs) / SECOND_MS);
        const way = wallErrorMs > 0 ? 'ahead of' : 'behind';
        log.warn(`This machine's clock is ${seconds} s ${way} the server's. Using the server's.`);
      }
      const onRejected = (reports) => events.emit('rejected', reports);
      outbox = createOutbox({ spool, now: time.now, send: connection.send, onRejected });
      lastLoss = null;
    }
    if (spool.waiting === 0) connection.markHealthy();
    events.emit('welcome', welcome);
  }

  function onCommand(command) {
    const answer = commandLog.answer(command);
    connection.send(JSON.stringify({ type: 'result', ...answer }));
    log.info(`Command "${command.kind}": ${answer.ok ? 'carried out.' : answer.error}`);
  }

  function onMessage(text) {
    let message;
    try {
      message = JSON.parse(text);
    } catch {
      return connection.drop('it sent something that is not JSON; check the --server address');
    }
    if (message.type === 'command') return outbox && onCommand(message);
    stopExpecting();
    if (message.type === 'welcome') onWelcome(message);
    else if (message.type === 'ack') {
      outbox.acknowledge(message);
      connection.markHealthy();
    } else if (message.type === 'error') {
      if (message.seq != null) outbox.refuse(message);
      else log.warn(`The server refused a message: ${message.error.message}`);
    }
    sendWaiting();
  }

  function onLost(reason) {
    stopExpecting();
    [isOpen, outbox, hellosSentAt] = [false, null, []];
    if (reason !== lastLoss) log.warn(`No connection to ${server}: ${reason}. Trying again.`);
    lastLoss = reason;
    events.emit('lost', reason);
  }

  function stop() {
    [isOpen, outbox, hellosSentAt] = [false, null, []];
    stopExpecting();
    clearInterval(hellos);
    connection.close();
  }

  function fail(error) {
    stop();
    events.emit('failed', error);
  }

  // A spool that cannot be written, as on a full disk, stops the gateway with its cause.
  const guarded =
    (work) =>
    (...values) => {
      try {
        return work(...values);
      } catch (error) {
        return fail(error);
      }
    };

  const append = guarded((spoolReports) => {
    // Reports added in one turn of the event loop travel together.
    nextFill ??= setImmediate(() => {
      nextFill = null;
      guarded(sendWaiting)();
    });
    return spoolReports();
  });

  const appendDated = ({ ts, points }) => spool.append({ epoch: null, uptime: ts }, points);

  const hellos = setInterval(guarded(sayHello), HELLO_EVERY_MS);
  const connection = keepConnected({
    server,
    key,
    timing,
    onOpen: guarded(() => {
      isOpen = true;
      sayHello();
    }),
    onMessage: guarded(onMessage),
    onLost,
    onRefused: fail,
  });

  return Object.assign(events, {
    stop,
    /** Spools what was read just now, and gives its id. */
    report: (points) => append(() => spool.append(time.stamp(), points)),
    /** Spools `{ts, points}` that have their own times, in ms, and gives their ids. */
    reportDated: (reports) => append(() => spool.transaction(() => reports.map(appendDated))),
    setDevices: guarded((devices) => {
      if (JSON.stringify(devices) === knownDevices) return;
      knownDevices = JSON.stringify(devices);
      spool.setDevices(devices);
      sayHello();
    }),
  });
}
