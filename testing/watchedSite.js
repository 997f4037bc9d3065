import { REPORT_INTERVAL_MS } from '../domain/timing.js';
import { startTestServer } from './server.js';
import { BATTERY, connectLive, INVERTER, postReports } from './sockets.js';

export const LOW = { metric: 'socPct', comparator: 'below', value: 20, severity: 'critical' };
export const HOT = { metric: 'tempC', comparator: 'above', value: 50, severity: 'warning' };

export const iso = (ms) => new Date(ms).toISOString();

/** Gives a site exactly these rules in place of the default ones. */
export async function replaceRules(server, owner, site, rules) {
  await server.context.db.deleteFrom('rules').where('siteId', '=', site.id).execute();
  const saved = [];
  for (const rule of rules) saved.push(await owner.post(`/sites/${site.id}/rules`, rule));
  return saved;
}

/** A server with one site that has only these rules, its owner, and ways to feed and read it. */
export async function watchedSite(t, rules, { devices = [BATTERY, INVERTER], env } = {}) {
  const server = await startTestServer(t, { env });
  const owner = await server.signIn();
  const site = await server.addSite(owner);
  const post = (...reports) => postReports(server, site, reports, devices);

  /** Sends one live report, 5 s after the last, and gives its ts. */
  async function report(...points) {
    server.clock.skip(REPORT_INTERVAL_MS);
    const ts = iso(server.clock.now());
    await post({ ts, points });
    return ts;
  }

  /** Reports these values of the battery's metric in turn, and gives their times. */
  async function feed(metric, values) {
    const times = [];
    for (const value of values) times.push(await report({ serial: 'B1', [metric]: value }));
    return times;
  }

  return {
    server,
    owner,
    site,
    rules: await replaceRules(server, owner, site, rules),
    post,
    report,
    feed,
    view: () => owner.get(`/sites/${site.id}`),

    /** The site's alerts, oldest first, all or those with this code. */
    async alerts(code) {
      const all = await owner.get(`/sites/${site.id}/alerts?limit=1000`);
      return all.filter((alert) => !code || alert.code === code).reverse();
    },

    /** A live socket. `raised` lists what it was told to notify of, up to this moment. */
    async watch() {
      const live = await connectLive(server, owner);
      async function raised() {
        server.context.bus.tellSite(site.id, { type: 'marker' });
        await live.take('marker');
        return live.messages.filter(({ event }) => event === 'raised').map(({ alert }) => alert);
      }
      return { ...live, raised };
    },
  };
}
