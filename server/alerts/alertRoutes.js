import { object } from 'yup';
import { parseInstant } from '../../domain/isoInstant.js';
import { choiceField, decimalField, textField, within } from '../../domain/schemas/fields.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { invalidField } from '../http/errors.js';
import { listOf } from '../http/shapes.js';
import { instantField, restorePlusSign } from '../http/timeFields.js';
import { alertView, findAlert, publishAlerts, selectAlerts } from './alerts.js';
import { ALERT } from './shapes.js';

const route = describeRoutes('Alerts');

const pageQuery = object({
  limit: within(decimalField('limit'), 1, 1000)
    .integer('limit must be a whole number')
    .nonNullable('limit must be a number')
    .default(100),
  before: textField('before', 64).transform(restorePlusSign),
});

const siteQuery = pageQuery.shape({
  state: choiceField('state', ['active', 'all']).default('all'),
  since: instantField('since'),
});

export async function alertRoutes(app, context) {
  const { db, clock } = context;

  const alertsOfUser = (userId) =>
    selectAlerts(db)
      .innerJoin('memberships', 'memberships.siteId', 'alerts.siteId')
      .where('memberships.userId', '=', userId);

  // Alerts can share a time, so only an id pages through them without skipping any.
  async function cursorFor(before, userId) {
    const time = parseInstant(before);
    if (!Number.isNaN(time)) return { raisedAt: time, id: '' };
    const alert = await alertsOfUser(userId).where('alerts.id', '=', before).executeTakeFirst();
    if (alert) return alert;
    throw invalidField('before', "before must be an alert's id or an ISO 8601 time with an offset");
  }

  async function page(query, { user, query: { limit, before } }) {
    const cursor = before && (await cursorFor(before, user.id));
    const rows = await query
      .$if(Boolean(cursor), (older) =>
        older.where((eb) =>
          eb(eb.refTuple('raisedAt', 'alerts.id'), '<', eb.tuple(cursor.raisedAt, cursor.id)),
        ),
      )
      .orderBy('raisedAt', 'desc')
      .orderBy('alerts.id', 'desc')
      .limit(limit)
      .execute();
    return rows.map(alertView);
  }

  app.get(
    '/alerts',
    route('user', 'List the open alerts of all your sites', {
      querystring: pageQuery,
      replies: { 200: listOf(ALERT) },
    }),
    (request) => page(alertsOfUser(request.user.id).where('clearedAt', 'is', null), request),
  );

  app.get(
    '/sites/:id/alerts',
    route('viewer', "List a site's alerts, newest first", {
      querystring: siteQuery,
      replies: { 200: listOf(ALERT) },
    }),
    (request) => {
      const { state, since } = request.query;
      const query = selectAlerts(db)
        .where('alerts.siteId', '=', request.site.id)
        .$if(state === 'active', (all) => all.where('clearedAt', 'is', null))
        .$if(Boolean(since), (all) => all.where('raisedAt', '>=', parseInstant(since)));
      return page(query, request);
    },
  );

  app.get('/alerts/:id', route('viewer', 'Get an alert', { replies: { 200: ALERT } }), ({ row }) =>
    findAlert(db, row.id),
  );

  app.post(
    '/alerts/:id/ack',
    route('operator', 'Acknowledge an alert', { replies: { 200: ALERT } }),
    async ({ row: { id }, user }) => {
      const acknowledged = await db
        .updateTable('alerts')
        .set({ ackAt: clock.now(), ackBy: user.id })
        .where('id', '=', id)
        .where('ackAt', 'is', null)
        .where('clearedAt', 'is', null)
        .returningAll()
        .executeTakeFirst();
      if (acknowledged) {
        await publishAlerts(context, [{ event: 'acknowledged', id }]);
        for (const followUp of context.afterAcknowledge) await followUp(acknowledged);
      }
      return findAlert(db, id);
    },
  );
}
