import { SECOND_MS } from '../../domain/timing.js';
import { toHttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { pendingPushes, pendingPushesOf } from './pushes.js';

const outcomeOf = ({ ok, error }) =>
  ok
    ? { state: 'applied' }
    : { state: 'failed', error: error?.trim() || 'The gateway refused the command' };

const commandFor = ({ id, kind, payload, expiresAt }) => ({
  type: 'command',
  id,
  kind,
  payload: JSON.parse(payload),
  expiresAt: isoTime(expiresAt),
});

// The gateway may already run the newest plan, so an older one must never be sent after it.
const isWorthRepeating = (push, index, pushes) =>
  push.kind === 'estop' || !pushes.slice(index + 1).some(({ kind }) => kind === push.kind);

/**
 * Carries pending pushes to the gateways on this server, and their answers back. A site's pushes
 * go out in turn, so the plan that it runs is always its applied push with the highest turn.
 * Returns a function that waits for the work in hand.
 */
export function startCourier({ db, bus, clock, ingest, jobs, log }, lifecycle) {
  const { gateways } = ingest;
  const lastTurnSent = new Map();
  const siteWork = new Map();
  const unsaved = new Map();

  /** Runs a site's tasks one at a time, in the order that its gateway spoke. */
  function inOrder(siteId, task) {
    const done = (siteWork.get(siteId) ?? Promise.resolve())
      .then(task)
      .catch((error) => log.error(`Commands for site ${siteId} failed: ${error.message}`))
      .finally(() => siteWork.get(siteId) === done && siteWork.delete(siteId));
    siteWork.set(siteId, done);
    return done;
  }

  async function deliver(siteId) {
    const lastTurn = lastTurnSent.get(siteId);
    if (lastTurn === undefined) return;
    const waiting = (await pendingPushesOf(db, siteId)).filter(
      ({ turn }) => turn > (lastTurn ?? 0),
    );
    for (const push of lastTurn === null ? waiting.filter(isWorthRepeating) : waiting) {
      if (clock.now() < push.expiresAt) gateways.send(siteId, commandFor(push));
    }
    lastTurnSent.set(siteId, waiting.at(-1)?.turn ?? lastTurn ?? 0);
  }

  async function saveAnswer(siteId, answer) {
    try {
      await lifecycle.end({ siteId, id: answer.id }, outcomeOf(answer));
    } catch (error) {
      if (toHttpError(error).statusCode !== 503) throw error;
      unsaved.set(`${siteId} ${answer.id}`, { siteId, answer });
    }
  }

  async function sweep() {
    for (const [key, { siteId, answer }] of [...unsaved]) {
      unsaved.delete(key);
      await inOrder(siteId, () => saveAnswer(siteId, answer));
    }
    for (const push of await pendingPushes(db).orderBy('turn').execute()) {
      // Delivering here too covers a notice from another server that never arrived.
      const isExpired = clock.now() >= push.expiresAt;
      await inOrder(push.siteId, () =>
        isExpired ? lifecycle.end(push, { state: 'timeout' }) : deliver(push.siteId),
      );
    }
  }

  gateways.on('hello', (siteId, { results = [] }) => {
    for (const answer of results) inOrder(siteId, () => saveAnswer(siteId, answer));
    inOrder(siteId, () => {
      // Null marks a fresh start: what an earlier connection was sent may never have arrived.
      lastTurnSent.set(siteId, null);
      return deliver(siteId);
    });
  });
  gateways.on('result', (siteId, answer) => inOrder(siteId, () => saveAnswer(siteId, answer)));
  gateways.on('running', (siteId, deviceId, running) =>
    inOrder(siteId, () => lifecycle.reportRunning(siteId, deviceId, running)),
  );
  bus.on('push-waiting', ({ siteId }) => inOrder(siteId, () => deliver(siteId)));
  jobs.every(SECOND_MS, 'Following up commands', sweep);

  return () => Promise.all(siteWork.values());
}
