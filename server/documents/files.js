import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_UPLOAD_BYTES_PER_ACCOUNT } from '../../domain/limits.js';
import { HOUR_MS } from '../../domain/timing.js';
import { lockUser } from '../accounts/users.js';
import { HttpError } from '../http/errors.js';

// Far longer than any request may take, so an upload this old was cut off by a crash.
const UPLOAD_LAPSES_MS = HOUR_MS;
const FILES_PER_TURN = 500;

/** Adds an empty file. It is swept away unless `attachFile` follows. */
export async function createFile(db, { uploadedBy, mime }, now) {
  const file = { id: randomUUID(), uploadedBy, mime, size: 0, createdAt: now, attached: 0 };
  await db.insertInto('files').values(file).execute();
  return file;
}

async function requireRoom(trx, userId, size) {
  await lockUser(trx, userId);
  const { used } = await trx
    .selectFrom('files')
    .select((eb) => eb.fn.sum('size').as('used'))
    .where('uploadedBy', '=', userId)
    .executeTakeFirst();
  if (used + size > MAX_UPLOAD_BYTES_PER_ACCOUNT) {
    const limit = MAX_UPLOAD_BYTES_PER_ACCOUNT / 1024 ** 3;
    throw new HttpError(413, `An account can keep ${limit} GB of uploads. Delete some first.`);
  }
}

/** Stores the next chunk in a short transaction of its own, and gives the longer file. */
export async function appendChunk(db, file, bytes) {
  const size = file.size + bytes.length;
  await db.transaction().execute(async (trx) => {
    await requireRoom(trx, file.uploadedBy, bytes.length);
    await trx
      .insertInto('fileChunks')
      .values({ fileId: file.id, start: file.size, bytes })
      .execute();
    await trx.updateTable('files').set({ size }).where('id', '=', file.id).execute();
  });
  // SQLite answers synchronously, so awaiting it alone would never let other work run.
  await nextTurn();
  return { ...file, size };
}

/** Call it in the transaction that adds the row which refers to the file. */
export async function attachFile(trx, file) {
  await trx.updateTable('files').set({ attached: 1 }).where('id', '=', file.id).execute();
}

export async function* readChunks(db, file) {
  for (let start = 0; start < file.size;) {
    const { bytes } = await db
      .selectFrom('fileChunks')
      .select('bytes')
      .where((eb) => eb.and({ fileId: file.id, start }))
      .executeTakeFirstOrThrow(() => new Error('The file was deleted while it was being read'));
    start += bytes.length;
    yield bytes;
    await nextTurn();
  }
}

export async function removeFile(db, fileId) {
  const chunks = await db
    .selectFrom('fileChunks')
    .select('start')
    .where('fileId', '=', fileId)
    .execute();
  for (const { start } of chunks) {
    await db
      .deleteFrom('fileChunks')
      .where((eb) => eb.and({ fileId, start }))
      .execute();
    await nextTurn();
  }
  await db.deleteFrom('files').where('id', '=', fileId).execute();
  await nextTurn();
}

/** Removes the files whose document or message is gone, and uploads that never finished. */
export async function removeUnusedFiles({ db, clock, jobs }) {
  const isIn = (table, column) => (eb) =>
    eb.exists(eb.selectFrom(table).select(column).whereRef(column, '=', 'files.id'));
  const isUsed = (eb) =>
    eb.or([isIn('documents', 'documents.id')(eb), isIn('feedback', 'feedback.fileId')(eb)]);
  for (let after = ''; after !== undefined;) {
    const files = await db
      .selectFrom('files')
      .select((eb) => ['id', 'attached', 'createdAt', isUsed(eb).as('used')])
      .where('id', '>', after)
      .orderBy('id')
      .limit(FILES_PER_TURN)
      .execute();
    for (const { id, attached, createdAt, used } of files) {
      if (jobs.isStopping) return;
      const mayBeArriving = !attached && createdAt >= clock.now() - UPLOAD_LAPSES_MS;
      if (!used && !mayBeArriving) await removeFile(db, id);
    }
    after = files.at(-1)?.id;
    await nextTurn();
  }
}
