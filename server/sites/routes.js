import { siteSchema } from '../../domain/schemas/site.js';
import { lockUser } from '../accounts/users.js';
import { unreadAndOpenCounts } from '../alerts/alerts.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { JSON_TYPE, listOf } from '../http/shapes.js';
import { hashSecret, newSecret } from '../secrets.js';
import { createSite } from './createSite.js';
import { memberRoutes } from './memberRoutes.js';
import {
  abandonSites,
  removeSites,
  runWhileCallerWaits,
  startFinishingRemovals,
} from './removal.js';
import { GATEWAY_KEY, NEW_SITE, SITE } from './shapes.js';
import { presentSite, requireRoomForSite, siteListJson } from './sites.js';

const route = describeRoutes('Sites');

export async function siteRoutes(app, context) {
  const { db, clock, bus, ingest } = context;
  await app.register(memberRoutes, context);
  startFinishingRemovals(context);

  async function present(site, user) {
    const alerts = await unreadAndOpenCounts(db, user.id, site.id);
    return presentSite(site, ingest.presence(site.id), alerts.get(site.id));
  }

  async function change(site, changes) {
    await db.updateTable('sites').set(changes).where('id', '=', site.id).execute();
    await ingest.refresh(site.id);
    bus.siteChanged(site.id, 'site');
  }

  app.get(
    '/sites',
    route('user', 'All sites of the account', { replies: { 200: listOf(SITE) } }),
    async ({ user }, reply) => reply.type(JSON_TYPE).send(await siteListJson(context, user.id)),
  );

  app.post(
    '/sites',
    route('user', 'Add a site; its gateway key is shown only here', {
      body: siteSchema,
      replies: { 201: NEW_SITE },
    }),
    async ({ user, body }, reply) => {
      const { site, gatewayKey } = await db.transaction().execute(async (trx) => {
        await lockUser(trx, user.id);
        await requireRoomForSite(trx, user.id);
        return createSite(trx, user.id, body, clock.now());
      });
      bus.publish('memberships-changed', { userId: user.id });
      return reply.status(201).send({ ...presentSite(site, ingest.presence(site.id)), gatewayKey });
    },
  );

  app.get('/sites/:id', route('viewer', 'One site', { replies: { 200: SITE } }), ({ site, user }) =>
    present(site, user),
  );

  app.patch(
    '/sites/:id',
    route('owner', "Change a site's details", {
      body: siteSchema.partial(),
      replies: { 200: SITE },
    }),
    async ({ site, user, body }) => {
      if (Object.keys(body).length > 0) await change(site, body);
      return present({ ...site, ...body }, user);
    },
  );

  app.post(
    '/sites/:id/key',
    route('owner', 'Replace the gateway key; the old one stops working at once', {
      replies: { 200: GATEWAY_KEY },
    }),
    async ({ site }) => {
      const gatewayKey = newSecret('gateway');
      await change(site, { gatewayKeyHash: hashSecret(gatewayKey) });
      return { gatewayKey };
    },
  );

  app.delete(
    '/sites/:id',
    route('owner', 'Delete a site with its members, history and documents', {
      replies: { 204: null },
    }),
    async ({ site }, reply) => {
      const userIds = await db
        .transaction()
        .execute((trx) => abandonSites(trx, [site.id], clock.now()));
      for (const userId of userIds) bus.publish('memberships-changed', { userId });
      await runWhileCallerWaits(context, removeSites(context, [site.id]));
      return reply.status(204).send();
    },
  );
}
