import { MAX_MESSAGE_BYTES } from '../../domain/limits.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { databaseUnavailable, HttpError } from '../http/errors.js';
import { isFlooding, MAX_MESSAGES_PER_MINUTE } from '../http/floodLimit.js';
import { choice, COUNT, listOf, record, TEXT } from '../http/shapes.js';
import { gatewayKeyHash } from '../secrets.js';
import { describeDevices } from './equipment.js';
import { takeReports } from './intake.js';
import { checkPostedReports, POSTED_REPORTS } from './messages.js';

const UNLIMITED = { rateLimit: false };

const HEALTH = record({ status: choice('ok') });
const RECEIPT = record(
  { rejected: listOf(record({ index: COUNT, reason: TEXT })) },
  { warning: TEXT },
);

export async function ingestRoutes(app, { clock, ingest }) {
  app.decorateRequest('keyHash', null);

  app.get(
    '/health',
    describeRoutes('Server')(
      'public',
      'Answer 200 while reports can be stored',
      { replies: { 200: HEALTH } },
      UNLIMITED,
    ),
    async () => {
      if (!ingest.isReady) throw databaseUnavailable();
      return { status: 'ok' };
    },
  );

  app.post(
    '/gateway/reports',
    {
      ...describeRoutes('Gateway')(
        'public',
        "Store reports, with the site's gateway key as the bearer token",
        { body: POSTED_REPORTS, replies: { 200: RECEIPT } },
        UNLIMITED,
      ),
      bodyLimit: MAX_MESSAGE_BYTES,
      // Headers for browsers and a logger of its own would cost a request more than its report.
      helmet: false,
      childLoggerFactory: (log) => log,
      validatorCompiler: () => (body) => {
        const problem = checkPostedReports(body, 'body');
        return problem ? { error: new HttpError(422, problem) } : { value: body };
      },
      // Before the body is read, so that a wrong key costs nothing.
      async onRequest(request) {
        request.keyHash = gatewayKeyHash(request.headers);
        if (isFlooding(await ingest.siteForKey(request.keyHash), clock.now())) {
          throw new HttpError(429, `A site may send ${MAX_MESSAGES_PER_MINUTE} messages a minute`);
        }
      },
    },
    async (request) => {
      // The site may have moved to another server while the body came in.
      const site = await ingest.siteForKey(request.keyHash);
      if (!ingest.holds(site)) throw databaseUnavailable();
      const { devices = [], reports } = request.body;
      const now = clock.now();
      const problem = describeDevices(site, devices, now);
      const rejected = takeReports(site, reports, now);
      await site.commits.synced().catch(() => Promise.reject(databaseUnavailable()));
      return { rejected, warning: problem ?? undefined };
    },
  );
}
