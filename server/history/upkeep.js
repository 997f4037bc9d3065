import { floorTo } from '../../domain/localTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/timing.js';
import { archiveDay } from './archiving.js';
import { deleteReadings } from './deletion.js';
import { DamagedHistoryError } from './envelope.js';

const REST_MS = 15 * MINUTE_MS;
const STEPS_PER_SECOND = 10;
const SITES_PER_STEP = 200;

// Long enough that sealing a live site's readings no longer looks back into the day.
const ARCHIVE_AFTER_MS = HOUR_MS;

async function* pagesOfSites(db) {
  for (let after = 0; ;) {
    const sites = await db
      .selectFrom('sites')
      .select(['no', 'id', (eb) => oldestBlock(eb, eb.ref('sites.no'), 0).as('oldestAt')])
      .where('no', '>', after)
      .where('abandonedAt', 'is', null)
      .orderBy('no')
      .limit(SITES_PER_STEP)
      .execute();
    if (sites.length === 0) return;
    yield sites;
    after = sites.at(-1).no;
  }
}

const oldestBlock = (db, siteNo, from) =>
  db
    .selectFrom('blocks')
    .select('startAt')
    .where('siteNo', '=', siteNo)
    .where('startAt', '>=', from)
    .orderBy('startAt')
    .limit(1);

async function* archiveSite({ db, log }, site, before) {
  for (let ts = site.oldestAt ?? before; ts < before;) {
    const dayStart = floorTo(ts, DAY_MS);
    try {
      await archiveDay(db, site.no, dayStart);
    } catch (error) {
      if (!(error instanceof DamagedHistoryError)) throw error;
      log.error(`Site ${site.id}: ${error.message}. Their day is not archived.`);
    }
    yield;
    ts = (await oldestBlock(db, site.no, dayStart + DAY_MS).executeTakeFirst())?.startAt ?? before;
  }
}

/** Goes over every site once, and yields after each small step. */
async function* pass(context) {
  const { config, db, clock } = context;
  const now = clock.now();
  for await (const sites of pagesOfSites(db)) {
    if (config.retentionDays !== null) {
      const siteNos = sites.map(({ no }) => no);
      const before = floorTo(now - config.retentionDays * DAY_MS, DAY_MS);
      yield* deleteReadings(db, siteNos, before);
    }
    for (const site of sites) {
      yield* archiveSite(context, site, floorTo(now - ARCHIVE_AFTER_MS, DAY_MS));
    }
    yield;
  }
}

/** Deletes raw readings past the retention, and archives the days that have ended. */
export function startUpkeep(context) {
  const { clock, jobs } = context;
  let steps = null;
  let dueAt = clock.now() + REST_MS;
  jobs.every(SECOND_MS, 'Tidying history', async () => {
    if (clock.now() < dueAt) return;
    steps ??= pass(context);
    for (let step = 0; step < STEPS_PER_SECOND && steps; step++) {
      if ((await steps.next()).done) [steps, dueAt] = [null, clock.now() + REST_MS];
    }
  });
}
