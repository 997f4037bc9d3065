import { MAX_MESSAGE_BYTES } from '../../domain/limits.js';
import { databaseUnavailable, HttpError } from '../http/errors.js';
import { bearerToken } from '../secrets.js';
import { describeDevices } from './equipment.js';
import { isFlooding, MAX_MESSAGES_PER_MINUTE } from './floodLimit.js';
import { takeReports } from './intake.js';
import { checkPostedReports, POSTED_REPORTS } from './messages.js';

export async function ingestRoutes(app, { clock, ingest }) {
  const siteOf = (request) => ingest.siteForKey(bearerToken(request.headers));

  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Answer 200 while reports can be stored', tags: ['Server'] },
    },
    async () => {
      if (!ingest.isReady) throw databaseUnavailable();
      return { status: 'ok' };
    },
  );

  app.post(
    '/gateway/reports',
    {
      config: { access: 'public', rateLimit: false },
      bodyLimit: MAX_MESSAGE_BYTES,
      schema: {
        summary: "Store reports, with the site's gateway key as the bearer token",
        tags: ['Gateway'],
        body: POSTED_REPORTS,
      },
      validatorCompiler: () => (body) => {
        const problem = checkPostedReports(body, 'body');
        return problem ? { error: new HttpError(422, problem) } : { value: body };
      },
      // Before the body is read, so that a wrong key costs nothing.
      async onRequest(request) {
        if (isFlooding(await siteOf(request), clock.now())) {
          throw new HttpError(429, `A site may send ${MAX_MESSAGES_PER_MINUTE} messages a minute`);
        }
      },
    },
    async (request) => {
      // The site may have moved to another server while the body came in.
      const site = await siteOf(request);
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
