import { accountRoutes } from './accounts/routes.js';
import { alertRoutes } from './alerts/alertRoutes.js';
import { ruleRoutes } from './alerts/ruleRoutes.js';
import { commandRoutes } from './commands/routes.js';
import { deviceRoutes } from './devices/routes.js';
import { documentRoutes } from './documents/routes.js';
import { feedbackRoutes } from './feedback/routes.js';
import { historyRoutes } from './history/routes.js';
import { guardRoutes } from './http/access.js';
import { ingestRoutes } from './ingest/routes.js';
import { siteRoutes } from './sites/routes.js';

const SUBJECTS = [
  ingestRoutes,
  accountRoutes,
  siteRoutes,
  deviceRoutes,
  ruleRoutes,
  alertRoutes,
  historyRoutes,
  commandRoutes,
  documentRoutes,
  feedbackRoutes,
];

/** Every API route, behind the access check. They are also listed in `context.routes`. */
export async function apiRoutes(app, { context }) {
  guardRoutes(app, context);
  app.addHook('onRoute', (route) => {
    if (route.method !== 'HEAD') context.routes.push(route);
  });
  for (const subject of SUBJECTS) await app.register((scope) => subject(scope, context));
}
