import { upsert } from '../db/batches.js';

const READ_PAGE_ROWS = 500;

const toBytes = (words) => Buffer.from(words.buffer, words.byteOffset, words.byteLength);

// Copied, because a driver's buffer need not start on a word boundary.
const toWords = (bytes) => new Int32Array(new Uint8Array(bytes).buffer);

/** Captures a batch's rows as they are now, since sites move on while the write is under way. */
export function captureBatch(batch) {
  return {
    journal: { receivedAt: batch.receivedAt, records: toBytes(batch.journal.view()) },
    devices: [...batch.devices].map((device) => device.rowToStore()),
    alerts: [...batch.alerts].map((alert) => ({ ...alert })),
    commands: [...batch.commands].map(({ id, row }) => ({ id, commands: row.commands })),
    states: [...batch.states].map((site) => ({ site, state: site.snapshot() })),
  };
}

/** `state` holds all that the site's records up to journal row `seq` did to it. */
export function writeCheckpoints(trx, serverNo, seq, states, { sealed }) {
  const rows = states.map(({ site, state }) => ({
    siteId: site.id,
    serverNo,
    sealedSeq: sealed ? seq : site.sealedSeq,
    stateSeq: seq,
    state,
  }));
  return upsert(trx, 'checkpoints', ['siteId'], rows);
}

/** Stores a captured batch and gives the number of its journal row. */
export async function writeBatch(trx, serverNo, { journal, devices, alerts, commands, states }) {
  const { seq } = await trx
    .insertInto('journal')
    .values({ serverNo, ...journal })
    .returning('seq')
    .executeTakeFirstOrThrow();
  await upsert(trx, 'devices', ['id'], devices);
  await upsert(trx, 'alerts', ['id'], alerts);
  for (const { id, ...changes } of commands) {
    await trx.updateTable('sites').set(changes).where('id', '=', id).execute();
  }
  await writeCheckpoints(trx, serverNo, seq, states, { sealed: false });
  return seq;
}

export const trimJournal = (trx, serverNo, throughSeq) =>
  trx
    .deleteFrom('journal')
    .where('serverNo', '=', serverNo)
    .where('seq', '<=', throughSeq)
    .execute();

/** Calls `visit(row, siteNo, words, at)` for each record in a server's journal, oldest first. */
export async function readJournal(db, serverNo, afterSeq, visit) {
  for (let after = afterSeq; after !== undefined;) {
    const rows = await db
      .selectFrom('journal')
      .selectAll()
      .where('serverNo', '=', serverNo)
      .where('seq', '>', after)
      .orderBy('seq')
      .limit(READ_PAGE_ROWS)
      .execute();
    for (const row of rows) {
      const words = toWords(row.records);
      for (let at = 0; at < words.length; at += 1 + words[at + 1])
        visit(row, words[at], words, at + 1);
    }
    after = rows.at(-1)?.seq;
  }
}
