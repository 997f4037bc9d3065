import { MINUTE_MS } from '../../domain/timing.js';
import { isOutage } from '../db/outage.js';
import { sealRecords } from '../history/sealing.js';
import { writeCheckpoints } from './journal.js';

const SEAL_EVERY_MS = 5 * MINUTE_MS;
const SEAL_AT_RECORDS = 720;

// One round holds up the next commit, so it does little: the cost of this many records, where
// opening a site's block costs about as much as SITE_COST of them.
const ROUND_COST = 3000;
const SITE_COST = 200;

// At shutdown nobody waits for a commit, and fewer, larger rounds finish sooner.
const LAST_ROUNDS_COST = 30 * ROUND_COST;

// A fleet that connects all at once must not fall due all at once, so each site has its own turn.
// Steps of the golden ratio spread any run of site numbers evenly.
const TURN_STEP_MS = Math.round(SEAL_EVERY_MS * 0.618034);

const nextTurn = (site, now) =>
  now + SEAL_EVERY_MS - ((now + site.no * TURN_STEP_MS) % SEAL_EVERY_MS);

/** Moves sites' tails into sealed history, a few sites after each commit. */
export class Sealer {
  #due = new Set();
  #roundCost = ROUND_COST;

  constructor({ log, clock }, seat) {
    this.log = log;
    this.clock = clock;
    this.seat = seat;
  }

  get hasWork() {
    return this.#due.size > 0;
  }

  noteRecord(site, now) {
    if (++site.tailRecords === 1) site.sealDueAt = nextTurn(site, now);
    if (site.tailRecords === SEAL_AT_RECORDS) this.#due.add(site);
  }

  queueIfDue(site, now) {
    if (site.tailRecords > 0 && site.sealDueAt <= now) this.#due.add(site);
  }

  queueForShutdown(sites) {
    this.#roundCost = LAST_ROUNDS_COST;
    for (const site of sites) this.queueIfDue(site, Infinity);
  }

  /** Picks this round's sites and captures their tails, at the instant that `batch` closes. */
  capture(batch) {
    const sites = new Set(batch.seals);
    // Twice what came in, so that sealing always gains on a flood of backlog.
    let budget = Math.max(this.#roundCost, 2 * batch.records);
    for (const site of this.#due) {
      if (budget <= 0) break;
      budget -= SITE_COST + site.tailRecords;
      sites.add(site);
    }
    return [...sites].map((site) => {
      this.#due.delete(site);
      return { site, records: site.tail.view(), count: site.tailRecords, state: site.snapshot() };
    });
  }

  /** Seals what was captured along with journal row `seq`. */
  async seal(captured, seq) {
    try {
      await this.#write(captured, seq);
    } catch (error) {
      if (isOutage(error)) throw error;
      // One site's damaged history must not stop the others. Its readings stay in the journal.
      if (captured.length > 1) for (const one of captured) await this.seal([one], seq);
      else this.#postpone(captured[0].site, error);
      return;
    }
    const now = this.clock.now();
    for (const { site, records, count } of captured) {
      site.tail.drop(records.length);
      site.tailRecords -= count;
      site.sealedSeq = seq;
      site.sealDueAt = nextTurn(site, now);
      if (site.tailRecords >= SEAL_AT_RECORDS) this.#due.add(site);
    }
  }

  #write(captured, seq) {
    const tails = captured
      .filter(({ count }) => count > 0)
      .map(({ site: { id, no, row, devices }, records }) => ({
        site: { id, no, timezone: row.timezone, devices },
        records,
      }));
    return this.seat.transaction(async (trx) => {
      if (tails.length > 0) await sealRecords(trx, tails, this.log);
      await writeCheckpoints(trx, this.seat.serverNo, seq, captured, { sealed: true });
    });
  }

  #postpone(site, error) {
    this.log.error(`Cannot seal the readings of site ${site.id}: ${error.message}`);
    site.sealDueAt = this.clock.now() + SEAL_EVERY_MS;
  }

  forget(site) {
    this.#due.delete(site);
  }
}
