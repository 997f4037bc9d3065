import { randomUUID } from 'node:crypto';
import { SLOT, STRATEGY } from './controls.js';
import { connectGateway } from './sockets.js';
import { documentForm, formOf, PNG_BYTES } from './uploads.js';

const RULE = { metric: 'socPct', comparator: 'below', value: 30 };

// What a route needs besides its path, as `call` takes it.
const SOUND_REQUESTS = {
  'POST /gateway/reports': () => ({ body: { reports: [] } }),
  'POST /auth/start': () => ({ body: { email: `${randomUUID()}@example.com` } }),
  'POST /auth/sign-in/:ticket': () => ({ body: { code: '123456' } }),
  'POST /auth/token': () => ({ body: { grant: 'unknown' } }),
  'PATCH /me': () => ({ body: { units: 'W' } }),
  'POST /sites': () => ({ body: { name: 'New', gatewaySerial: 'GW-2' } }),
  'PATCH /sites/:id': () => ({ body: { name: 'Renamed', tariffPerKwh: 0.3, currency: 'EUR' } }),
  'POST /sites/:id/members': () => ({ body: { email: 'new@example.com', role: 'owner' } }),
  'PATCH /sites/:id/members/:userId': () => ({ body: { role: 'owner' } }),
  'DELETE /devices/:id': ({ offlineDeviceId }) => ({ id: offlineDeviceId }),
  'POST /sites/:id/rules': () => ({ body: RULE }),
  'POST /sites/:id/rules/preview': () => ({ body: RULE }),
  'PUT /rules/:id': () => ({ body: RULE }),
  'GET /sites/:id/readings': () => ({ query: 'metric=socPct' }),
  'PUT /sites/:id/schedule': () => ({ body: { slots: [SLOT] } }),
  'PUT /sites/:id/generator': () => ({ body: STRATEGY }),
  'POST /documents': () => ({ body: documentForm() }),
  'POST /feedback': () => ({ body: { body: 'Hello' } }),
};

async function gatherCallers(server) {
  const address = () => `${randomUUID()}@example.com`;
  const owner = await server.signIn(address());
  const site = await server.addSite(owner);
  const member = (role) => server.addMember(site, role, address());
  const callers = {
    owner,
    viewOnlyOwner: await member('owner'),
    operator: await member('operator'),
    viewer: await member('viewer'),
    otherAccount: await server.signIn(address()),
    nobody: server.anonymous,
  };
  const { viewOnlyOwner, otherAccount } = callers;
  await viewOnlyOwner.patch(`/sites/${site.id}/members/${viewOnlyOwner.user.id}`, {
    viewOnly: true,
  });
  // Owning some other site must count for nothing here.
  await server.addSite(otherAccount);
  return { site, callers, userId: (await member('viewer')).user.id };
}

/** A site with one of everything, and a caller of each kind. */
export async function setScene(server) {
  const { site, callers, userId } = await gatherCallers(server);
  const { owner } = callers;
  const gateway = await connectGateway(server, site);
  await gateway.report({ points: [{ serial: 'B1', socPct: 10 }] });
  const list = (what) => owner.get(`/sites/${site.id}/${what}`);
  const devices = await list('devices');
  const ids = {
    sites: site.id,
    devices: devices.find(({ serial }) => serial === 'B1').id,
    rules: (await list('rules'))[0].id,
    alerts: (await list('alerts'))[0].id,
    pushes: (await owner.put(`/sites/${site.id}/schedule`, { slots: [] })).id,
    documents: (await owner.post('/documents', documentForm({ siteId: site.id }))).id,
    feedback: (await owner.post('/feedback', formOf({ body: 'Hi', screenshot: PNG_BYTES }))).id,
  };
  const offlineDeviceId = devices.find(({ serial }) => serial === 'I1').id;
  const ownDocumentId = (await owner.post('/documents', documentForm())).id;
  return { site, gateway, callers, ids, userId, offlineDeviceId, ownDocumentId };
}

/** Fills in a route's pattern. Unless given, `:id` is the scene's row of the kind that starts it. */
export function pathIn({ ids, userId }, pattern, given) {
  const values = { id: ids[pattern.split('/')[1]], userId, ticket: 'x', ...given };
  return pattern.replace(/:(\w+)/g, (_, name) => values[name]);
}

/**
 * Calls a route, such as 'GET /sites/:id', as an API client. `describe(scene)` gives the request's
 * `body`, `query` and path parameters, and defaults to sound ones.
 */
export function call(scene, client, route, describe = SOUND_REQUESTS[route]) {
  const [method, pattern] = route.split(' ');
  const { body, query = '', ...given } = describe?.(scene) ?? {};
  return client.request(method, `${pathIn(scene, pattern, given)}?${query}`, body);
}
