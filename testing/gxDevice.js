import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { Aedes } from 'aedes';

export const PORTAL_ID = 'c0619ab12345';
const HEARTBEAT_MS = 20;

/**
 * A stand-in for a Victron GX device: a real MQTT broker on loopback that follows the README of
 * dbus-flashmq. It retains only its serial, and publishes nothing until it gets a keepalive.
 */
export async function startGxDevice(t, { values: firstValues, password, certificate } = {}) {
  const values = new Map(Object.entries(firstValues ?? {}));
  const broker = await Aedes.createBroker({
    authenticate: (_client, _name, given, done) => done(null, String(given) === String(password)),
  });
  const server = certificate
    ? tls.createServer(certificate, broker.handle)
    : net.createServer(broker.handle);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const requests = [];
  let awake = false;
  let frozen = false;
  // One at a time, because Aedes keeps no order among messages published together.
  let published = Promise.resolve();
  function publish(path, payload, retain = false) {
    const packet = { topic: `N/${PORTAL_ID}/${path}`, payload, retain, qos: 0 };
    published = published.then(() => new Promise((resolve) => broker.publish(packet, resolve)));
  }
  const notify = (path, value) => awake && !frozen && publish(path, JSON.stringify({ value }));

  publish('system/0/Serial', JSON.stringify({ value: PORTAL_ID }), true);
  broker.on('publish', ({ topic, payload }, client) => {
    if (!client) return;
    requests.push(topic);
    if (topic !== `R/${PORTAL_ID}/keepalive`) return;
    awake = true;
    if (payload.includes('suppress-republish')) return;
    for (const [path, value] of values) notify(path, value);
    notify('full_publish_completed', 0);
  });
  const heartbeats = setInterval(() => notify('heartbeat', 0), HEARTBEAT_MS);
  t.after(async () => {
    clearInterval(heartbeats);
    await new Promise((resolve) => broker.close(resolve));
    server.close();
  });

  return {
    url: `${certificate ? 'mqtts' : 'mqtt'}://127.0.0.1:${server.address().port}`,
    requests,
    publish,
    set(path, value) {
      values.set(path, value);
      notify(path, value);
    },
    remove(service) {
      for (const path of values.keys()) {
        if (path.startsWith(`${service}/`) && values.delete(path)) publish(path, '');
      }
    },
    /** The broker stays connected, but the device behind it says nothing. */
    freeze: (isFrozen) => (frozen = isFrozen),
    disconnectClients: () => Object.values(broker.clients).forEach((client) => client.close()),
  };
}
