import { once } from 'node:events';
import WebSocket from 'ws';
import { apiClient } from './apiClient.js';
import { waitFor } from './waitFor.js';

export const BATTERY = { serial: 'B1', kind: 'battery', model: 'Test', capacityKwh: 10 };
export const INVERTER = { serial: 'I1', kind: 'inverter', model: 'Test', ratedKw: 5 };

/** A socket that keeps every message. `take` waits for the first match not yet taken. */
export async function openSocket(url, headers) {
  const socket = new WebSocket(url.replace(/^http/, 'ws'), { headers });
  const messages = [];
  const taken = new Set();
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closed = new Promise((resolve) =>
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(socket, 'open');
  socket.on('error', () => {});
  return {
    socket,
    messages,
    closed,
    send: (message) => socket.send(typeof message === 'string' ? message : JSON.stringify(message)),
    async take(type, matches = () => true) {
      const isWanted = (message) =>
        message.type === type && !taken.has(message) && matches(message);
      const found = await waitFor(() => messages.find(isWanted));
      taken.add(found);
      return found;
    },
  };
}

export async function connectLive(server, { token }, siteId) {
  const live = await openSocket(`${server.url}/live${siteId ? `?siteId=${siteId}` : ''}`);
  live.send({ type: 'auth', token });
  await live.take('ready');
  return live;
}

/** A gateway that has said hello. `report` sends one message of reports and gives its ack. */
export async function connectGateway(server, site, hello) {
  const headers = { authorization: `Bearer ${site.gatewayKey}` };
  const gateway = await openSocket(`${server.url}/gateway`, headers);
  gateway.send({ type: 'hello', devices: [BATTERY, INVERTER], ...hello });
  await gateway.take('welcome');
  let lastSeq = 0;
  return {
    ...gateway,
    report(...reports) {
      const seq = ++lastSeq;
      gateway.send({ type: 'reports', seq, reports });
      return gateway.take('ack', (ack) => ack.seq === seq);
    },
  };
}

/** Feeds a site through the gateway's HTTP form. */
export const postReports = (server, site, reports, devices = [BATTERY, INVERTER]) =>
  apiClient(server.url, site.gatewayKey).post('/gateway/reports', { devices, reports });
