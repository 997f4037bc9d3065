import { publishAlerts } from '../alerts/alerts.js';
import { endPush, endReplacedPlans, insertPush, pushView } from './pushes.js';
import {
  beginStop,
  closeFailedStop,
  closeStopsOfRetired,
  endStop,
  followRunning,
} from './stops.js';

/** Every change to a push or a stop: one transaction, then the news of it. */
export function createLifecycle(context) {
  const { db, bus, clock, ingest, log } = context;

  /** `work` gives the `pushes` that it changed and, if it touched a stop, the `alertEvents`. */
  async function change(siteId, work) {
    const { pushes = [], alertEvents } = await db.transaction().execute(work);
    for (const push of pushes) {
      // Delivery comes first, so that a stop waits for nothing.
      if (push.state === 'pending') bus.publish('push-waiting', { siteId });
      bus.tellSite(siteId, { type: 'push', push: pushView(push) });
    }
    if (alertEvents) {
      // The stop is committed either way, and an engine that failed reads it when it is rebuilt.
      await ingest.refresh(siteId).catch((error) => log.warn(`Site ${siteId}: ${error.message}`));
      bus.siteChanged(siteId, 'devices');
      await publishAlerts(context, alertEvents);
    }
    return pushes;
  }

  return {
    async start(fields) {
      const [started] = await change(fields.siteId, async (trx) => {
        const push = await insertPush(trx, fields, clock.now());
        return {
          pushes: [push],
          alertEvents: push.kind === 'estop' && (await beginStop(trx, push)),
        };
      });
      return started;
    },

    end: (named, outcome) =>
      change(named.siteId, async (trx) => {
        const push = await endPush(trx, named, outcome, clock.now());
        if (!push) return {};
        if (push.kind === 'estop') return { pushes: [push], alertEvents: await endStop(trx, push) };
        const replaced =
          push.state === 'applied' ? await endReplacedPlans(trx, push, clock.now()) : [];
        return { pushes: [...replaced, push] };
      }),

    reportRunning: (siteId, deviceId, running) =>
      change(siteId, async (trx) => ({
        alertEvents: await followRunning(trx, { siteId, deviceId }, running, clock.now()),
      })),

    retireDevice: (siteId, deviceId) =>
      change(siteId, async (trx) => {
        const events = await closeStopsOfRetired(trx, { siteId, deviceId }, clock.now());
        return { alertEvents: events.length > 0 && events };
      }),

    acknowledgeStop: (alert) =>
      change(alert.siteId, async (trx) => ({
        alertEvents: await closeFailedStop(trx, alert, clock.now()),
      })),
  };
}
