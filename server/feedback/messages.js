import { randomUUID } from 'node:crypto';
import { estimateSolar } from '../../domain/calculator.js';
import { attachFile } from '../documents/files.js';
import { isoTime } from '../http/isoTime.js';

const MAX_THREAD_SHOWN = 500;

// The result is worked out here, so that support never reads figures that the inputs do not give.
function attachmentOf({ id, calculatorInputs, fileId }) {
  if (fileId) return { type: 'screenshot', fileUrl: `/feedback/${id}/screenshot` };
  if (!calculatorInputs) return null;
  const inputs = JSON.parse(calculatorInputs);
  return { type: 'calculator', inputs, result: estimateSolar(inputs) };
}

const present = (row) => ({
  id: row.id,
  userId: row.userId,
  body: row.body,
  attachment: attachmentOf(row),
  from: row.sender,
  sentAt: isoTime(row.sentAt),
});

export async function addMessage(db, { userId, from, body, calculatorInputs, screenshot }, now) {
  const row = {
    id: randomUUID(),
    userId,
    sender: from,
    body,
    calculatorInputs: calculatorInputs ? JSON.stringify(calculatorInputs) : null,
    fileId: screenshot?.id ?? null,
    sentAt: now,
  };
  await db.transaction().execute(async (trx) => {
    await trx.insertInto('feedback').values(row).execute();
    if (screenshot) await attachFile(trx, screenshot);
  });
  return present(row);
}

/** The latest messages between a user and support, oldest first. */
export async function listThread(db, userId) {
  const rows = await db
    .selectFrom('feedback')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('no', 'desc')
    .limit(MAX_THREAD_SHOWN)
    .execute();
  return rows.reverse().map(present);
}

/** The last message of every thread, with its user's `email`, newest first. */
export async function listThreads(db) {
  const lastOfEach = db
    .selectFrom('feedback')
    .select((eb) => eb.fn.max('no').as('no'))
    .groupBy('userId');
  const rows = await db
    .selectFrom('feedback')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .selectAll('feedback')
    .select('email')
    .where('no', 'in', lastOfEach)
    .orderBy('no', 'desc')
    .execute();
  return rows.map((row) => ({ ...present(row), email: row.email }));
}

/** The file attached to one of the user's messages, if there is one. */
export const findScreenshot = (db, userId, messageId) =>
  db
    .selectFrom('feedback')
    .innerJoin('files', 'files.id', 'feedback.fileId')
    .selectAll('files')
    .where((eb) => eb.and({ 'feedback.id': messageId, userId }))
    .executeTakeFirst();

export async function countSentSince(db, userId, since) {
  const { count } = await db
    .selectFrom('feedback')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and({ userId, sender: 'user' }))
    .where('sentAt', '>', since)
    .executeTakeFirst();
  return count;
}
