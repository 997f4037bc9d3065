import { LIVE_WINDOW_MS, SECOND_MS } from '@solar-monitor/domain/timing.js';
import { alertNotification, summaryNotification } from '../helpers/notificationText';
import { pushChannel } from './pushChannel';
import { serverNow } from './serverClock';
import { storedValue } from './storage';

const MOST_SHOWN_SINGLY = 3;
const BURST_ENDS_AFTER_MS = 10 * SECOND_MS;
const MAX_REMEMBERED = 20_000;

// Kept even when a list of open alerts lacks them, since the list may be a moment older.
const NEWEST_ALWAYS_REMEMBERED = 200;

const storedIds = storedValue('notified');

let notified = new Set();
let burst = { alerts: [], lastAt: -Infinity };
let queue = Promise.resolve();

/** The socket, a catch-up and the background task may all bring the same alert at once. */
function inTurn(task) {
  // An alert that could not be shown is not remembered, so the next catch-up tries again.
  queue = queue.then(task).catch(() => {});
  return queue;
}

const isDue = ({ state, notifiedAt }) => state === 'active' && notifiedAt !== null;

const isWanted = ({ severity }, user) =>
  (severity === 'critical' ? user?.notifyCritical : user?.notifyWarning) !== false;

export const isInBurst = () =>
  burst.alerts.length > MOST_SHOWN_SINGLY && Date.now() - burst.lastAt < BURST_ENDS_AFTER_MS;

async function show(alerts) {
  if (alerts.length === 0) return;
  const earlier = Date.now() - burst.lastAt < BURST_ENDS_AFTER_MS ? burst.alerts : [];
  const together = [...earlier, ...alerts];
  if (together.length > MOST_SHOWN_SINGLY) {
    await pushChannel.show(summaryNotification(together));
  } else {
    for (const alert of alerts) {
      const late = serverNow() - Date.parse(alert.raisedAt) > LIVE_WINDOW_MS;
      await pushChannel.show(alertNotification(alert, { late }));
      notified.add(alert.id);
    }
  }
  burst = { alerts: together, lastAt: Date.now() };
}

function worthRemembering(openAlerts) {
  const ids = [...notified];
  if (!openAlerts) return ids.slice(-MAX_REMEMBERED);
  const open = new Set(openAlerts.map(({ id }) => id));
  return ids.filter((id, index) => open.has(id) || index >= ids.length - NEWEST_ALWAYS_REMEMBERED);
}

/**
 * Notifies for those of the alerts that this device has not notified for, across restarts too.
 * `user` holds the toggles, and without one everything notifies. With `allOpen`, the alerts are
 * all the open ones, so older ids can be forgotten.
 */
export const notifyOnce = (alerts, { user, allOpen = false }) =>
  inTurn(async () => {
    // Read each time, because another browser tab shares the record.
    notified = new Set([...((await storedIds.read()) ?? []), ...notified]);
    const fresh = alerts.filter((alert) => isDue(alert) && !notified.has(alert.id));
    // With no permission they stay due, and are shown if it is given while they are still open.
    if (fresh.length === 0 || (await pushChannel.permissionState()) !== 'granted') return;
    try {
      await show(fresh.filter((alert) => isWanted(alert, user)));
      fresh.forEach(({ id }) => notified.add(id));
    } finally {
      notified = new Set(worthRemembering(allOpen && alerts));
      await storedIds.write([...notified]);
    }
  });

/** Leaves no trace of an account's alerts on the device. */
export const forgetNotifications = () =>
  inTurn(async () => {
    notified = new Set();
    burst = { alerts: [], lastAt: -Infinity };
    await storedIds.remove();
    await pushChannel.dismissAll();
  });
