import { DAY_MS } from '../../domain/timing.js';
import { upsert } from '../db/batches.js';
import { packArchive } from './archive.js';
import { loadRanges } from './storedRows.js';

// Over two reports a second. A day with more stays in its blocks, so no read has to load it whole.
const MAX_BLOCKS = 250;

class ChangedMeanwhile extends Error {}

async function replaceBlocks(trx, archive, blocks) {
  await upsert(trx, 'archives', ['siteNo', 'startAt'], [archive]);
  for (const { siteNo, startAt, readings } of blocks) {
    const { numDeletedRows } = await trx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ siteNo, startAt, readings }))
      .executeTakeFirst();
    // A late report came, or another server has stored an archive that may hold more than this one.
    if (!numDeletedRows) throw new ChangedMeanwhile();
  }
}

/** Moves a UTC day's blocks into its archive, unless they change meanwhile. Damage throws. */
export async function archiveDay(db, siteNo, dayStart) {
  const day = { siteNo, from: dayStart, to: dayStart + DAY_MS };
  const { count } = await db
    .selectFrom('blocks')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('siteNo', '=', siteNo)
    .where((eb) => eb.between('startAt', day.from, day.to - 1))
    .executeTakeFirst();
  if (count > MAX_BLOCKS) return;

  const blocks = (await loadRanges(db, 'blocks', 'readings', [day])).get(siteNo);
  const unarchived = blocks.filter(({ source }) => source === 'blocks');
  if (unarchived.length === 0 || blocks.length > MAX_BLOCKS) return;
  const archive = { siteNo, startAt: dayStart, readings: await packArchive(dayStart, blocks) };
  try {
    await db.transaction().execute((trx) => replaceBlocks(trx, archive, unarchived));
  } catch (error) {
    if (!(error instanceof ChangedMeanwhile)) throw error;
  }
}
