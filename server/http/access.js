import { mayActAs, ROLES } from '../../domain/roles.js';
import { findSessionUser } from '../accounts/sessions.js';
import { bearerToken } from '../secrets.js';
import { HttpError, notFound } from './errors.js';

const LEVELS = ['public', 'user', ...ROLES];

const REFUSALS = {
  operator: 'Your access to this site is view-only',
  owner: 'Only an owner of this site can do that',
};

/** Checked before a query, because PostgreSQL fails on some text, such as NUL. */
export const isId = (text) => /^[0-9a-f-]{36}$/.test(text);

/** The site's row with the user's `role` and `viewOnly`. Throws 404 or 403 if they may not. */
export async function requireSite(db, userId, siteId, role, what = 'site') {
  const site =
    isId(siteId) &&
    (await db
      .selectFrom('memberships')
      .innerJoin('sites', 'sites.id', 'memberships.siteId')
      .selectAll('sites')
      .select(['role', 'viewOnly'])
      .where('userId', '=', userId)
      .where('siteId', '=', siteId)
      .executeTakeFirst());
  if (!site) throw notFound(what);
  if (!mayActAs(role, site)) throw new HttpError(403, REFUSALS[role]);
  return site;
}

export async function requireRow(db, table, id) {
  const row =
    isId(id) && (await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst());
  if (!row) throw notFound(singular(table));
  return row;
}

const singular = (table) => table.replace(/(?<=sh)es$|s$/, '');

/**
 * Every route states `config.access`: 'public', 'user' or the least role that it needs. A route
 * with a role starts with `/<table>/:id`, and that row leads to the site. Handlers then find
 * `request.user`, `request.site` and, for tables other than sites, `request.row`.
 */
export function guardRoutes(app, { db, clock }) {
  app.decorateRequest('user', null);
  app.decorateRequest('site', null);
  app.decorateRequest('row', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!LEVELS.includes(config?.access))
      throw new Error(`${method} ${url} states no access level`);
  });

  app.addHook('onRequest', async (request) => {
    const { access, url } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;

    const token = bearerToken(request.headers);
    request.user = token && (await findSessionUser(db, token, clock.now()));
    if (!request.user) throw new HttpError(401, 'Sign in to continue');
    if (access === 'user') return;

    const table = url.split('/')[1];
    if (table !== 'sites') request.row = await requireRow(db, table, request.params.id);
    const siteId = request.row?.siteId ?? request.params.id;
    request.site = await requireSite(db, request.user.id, siteId, access, singular(table));
  });
}
