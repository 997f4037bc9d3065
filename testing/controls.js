import { startTestServer } from './server.js';
import { connectGateway } from './sockets.js';
import { waitFor } from './waitFor.js';

export const SLOT = {
  days: [1],
  start: '01:00',
  end: '05:00',
  mode: 'charge',
  powerKw: 2,
  targetSocPct: 90,
};

export const STRATEGY = {
  enabled: true,
  startSocPct: 30,
  stopSocPct: 80,
  ratedKw: 8,
  maxOutputPct: 75,
};

/** A server with one site, its owner and a connected gateway that the test answers for. */
export async function startControlledSite(t, hello) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const gateway = await connectGateway(server, site, hello);
  return { server, owner, site, gateway };
}

/** Answers a push for the gateway: with a refusal if there is an `error`. */
export const answer = (gateway, { id }, error) =>
  gateway.send({ type: 'result', id, ok: !error, error });

/** Waits until a push is in `state`, and returns it. */
export const pushReaches = (client, { id }, state) =>
  waitFor(async () => {
    const push = await client.get(`/pushes/${id}`);
    return push.state === state && push;
  });

export const commandsSentTo = (gateway) =>
  gateway.messages.filter(({ type }) => type === 'command').map(({ id }) => id);
