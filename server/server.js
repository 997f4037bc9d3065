import { emailOverdueAlerts } from './alerts/outbox.js';
import { apiRoutes } from './api.js';
import { Bus } from './cluster/bus.js';
import { SoloSeat } from './cluster/SoloSeat.js';
import { openDatabase } from './db/open.js';
import { createApp } from './http/createApp.js';
import { CLOSE, routeUpgrades } from './http/sockets.js';
import { WEB_BUILD_DIR, webAppRoutes } from './http/webApp.js';
import { createGatewaySockets } from './ingest/gatewaySockets.js';
import { Ingest } from './ingest/Ingest.js';
import { createJobs } from './jobs.js';
import { createLiveSockets } from './live/liveSockets.js';
import { Viewers } from './live/Viewers.js';
import { createLog } from './log.js';
import { createMailer } from './mail/mailer.js';

// Room for every gateway to reconnect at once after a restart.
const CONNECTION_BACKLOG = 16_384;

// How long requests under way, and sockets that were asked to close, get at shutdown.
const CLOSE_GRACE_MS = 2000;

/** Starts the whole server and resolves once it listens. */
export async function startServer(config, { clock = Date, webDir = WEB_BUILD_DIR } = {}) {
  const log = createLog(config.logLevel);
  const db = await openDatabase(config);
  const context = {
    config,
    clock,
    log,
    db,
    bus: new Bus(),
    jobs: createJobs(log),
    mailer: createMailer(config),
    afterAcknowledge: [],
    routes: [],
  };
  const Seat = config.databaseUrl
    ? (await import('./cluster/PostgresSeat.js')).PostgresSeat
    : SoloSeat;
  const viewers = new Viewers(context);
  context.ingest = new Ingest(context, { takeSeat: () => Seat.take(context), viewers });
  if (context.mailer) emailOverdueAlerts(context);

  const app = await createApp(config, log);
  const gateways = createGatewaySockets(context);
  const live = createLiveSockets(context, viewers);
  routeUpgrades(app.server, log, { '/gateway': gateways.upgrade, '/live': live.upgrade });

  async function stop({ drain = true } = {}) {
    const closing = app.close();
    const jobsStopped = context.jobs.stop();
    await context.ingest.stop({ drain });
    viewers.closeAll(CLOSE.restarting);
    const cutOff = setTimeout(() => app.server.closeAllConnections(), drain ? CLOSE_GRACE_MS : 0);
    gateways.stop();
    live.stop();
    await Promise.all([closing, jobsStopped]);
    clearTimeout(cutOff);
    await db.destroy();
  }

  try {
    await app.register(apiRoutes, { context });
    await app.register(webAppRoutes, { webDir });
    await context.ingest.start();
    await app.listen({ host: config.host, port: config.port, backlog: CONNECTION_BACKLOG });
  } catch (error) {
    await stop({ drain: false });
    throw error;
  }
  return { url: app.listeningOrigin, app, context, stop };
}
