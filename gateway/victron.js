import mqtt from 'mqtt';
import { REPORT_INTERVAL_MS, SECOND_MS } from '../domain/timing.js';
import { startGateway } from './gateway.js';
import { readEquipment } from './victron/equipment.js';
import { createServices } from './victron/services.js';

// The one topic that a GX device retains, and so the way to learn its portal id.
const SERIAL_TOPIC = 'N/+/system/0/Serial';
// The GX device stops publishing 60 s after the last keepalive.
const KEEPALIVE_EVERY_MS = 30 * SECOND_MS;
const QUIET_KEEPALIVE = JSON.stringify({ 'keepalive-options': ['suppress-republish'] });
const LOGIN_REFUSED = [4, 5];

function watchGx({ broker, portalId: givenId, intervalMs, connectOptions }, { uplink, log, fail }) {
  const { host } = new URL(broker);
  const services = createServices();
  const client = mqtt.connect(broker, {
    ...connectOptions,
    keepalive: 15,
    reconnectPeriod: intervalMs,
    reconnectOnConnackError: true,
    resubscribe: false,
    queueQoSZero: false,
  });
  let portalId = givenId;
  let heard = false;
  let awaitingAll = false;
  let answered = false;
  let completedAt = 0;
  let lastNews;

  function tell(level, news) {
    if (news !== lastNews) log[level](news);
    lastNews = news;
  }

  function forget() {
    services.clear();
    [heard, answered] = [false, false];
  }

  /** Only changes are published, so after any break every value is asked for anew. */
  function askForAll() {
    forget();
    awaitingAll = true;
    client.publish(`R/${portalId}/keepalive`, '');
    reports.refresh();
  }

  const follow = () => client.subscribe(`N/${portalId}/#`, (error) => error || askForAll());

  function report() {
    if (!client.connected) return;
    if (!portalId)
      return tell('warn', `No GX device has shown itself at ${host}. Try --portal-id.`);
    // A GX device sends a heartbeat every 3 s. Without it, the values in hand are only old ones.
    if (!heard || !answered) {
      tell('warn', `GX device ${portalId} is silent. Nothing is sent until it answers.`);
      return askForAll();
    }
    const complete = services.seenBefore(Math.max(completedAt, performance.now() - intervalMs / 5));
    [heard, awaitingAll] = [false, false];
    const { devices, points } = readEquipment(portalId, complete);
    tell('info', `Reading GX device ${portalId}: ${devices.length} device(s).`);
    uplink.setDevices(devices);
    uplink.report(points);
  }

  client.on('connect', () => (portalId ? follow() : client.subscribe(SERIAL_TOPIC)));
  client.on('close', forget);
  client.on('offline', () => tell('warn', `No connection to the broker at ${host}. Trying again.`));
  client.on('error', (error) => {
    if (!LOGIN_REFUSED.includes(error.code)) {
      return tell(
        'warn',
        `No connection to the broker at ${host}: ${error.message || error.code}.`,
      );
    }
    fail(new Error(`The broker at ${host} refused the login. Put its password in MQTT_PASSWORD.`));
  });
  client.on('message', (topic, payload, { retain }) => {
    const [, id, ...rest] = topic.split('/');
    if (!portalId) {
      portalId = id;
      follow();
    }
    // A retained value may be of any age.
    if (id !== portalId || retain) return;
    heard = true;
    services.update(rest, String(payload));
    const isLast = rest[0] === 'full_publish_completed';
    // Changes alone would give half a device. The serial never changes, so it proves a full answer.
    answered ||= isLast || rest.join('/') === 'system/0/Serial';
    if (isLast && awaitingAll) {
      completedAt = performance.now();
      report();
      reports.refresh();
    }
  });

  const reports = setInterval(report, intervalMs);
  const keepalives = setInterval(() => {
    if (portalId && client.connected) client.publish(`R/${portalId}/keepalive`, QUIET_KEEPALIVE);
  }, KEEPALIVE_EVERY_MS);

  return () => {
    [reports, keepalives].forEach(clearInterval);
    client.removeAllListeners('message');
    return client.endAsync(true);
  };
}

/**
 * Reads a Victron GX device over its local MQTT; see startGateway for the other options and the
 * result. `connectOptions` go to the MQTT client: `username`, `password`, `ca` and so on.
 */
export function startVictron({
  broker,
  portalId,
  connectOptions,
  intervalMs = REPORT_INTERVAL_MS,
  ...options
}) {
  const source = {
    commands: [],
    carryOut() {
      throw new Error('The Victron gateway is read-only. Make this change on the GX device.');
    },
    start: (gateway) => watchGx({ broker, portalId, intervalMs, connectOptions }, gateway),
  };
  return startGateway(source, options);
}
