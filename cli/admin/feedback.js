import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { emailField } from '../../domain/schemas/account.js';
import { IMAGE_TYPES } from '../../domain/schemas/document.js';
import { feedbackSchema } from '../../domain/schemas/feedback.js';
import { readChunks } from '../../server/documents/files.js';
import {
  addMessage,
  findScreenshot,
  listThread,
  listThreads,
} from '../../server/feedback/messages.js';
import { withDatabase } from './database.js';

const PREVIEW_LENGTH = 60;

// Control characters in a user's text could move the cursor, reorder a line or drive the terminal.
const printable = (text) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, ' ');

const figures = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${name} ${Number(value.toFixed(3))}`)
    .join(', ');

async function printThreads(db) {
  const threads = await listThreads(db);
  if (threads.length === 0) return console.log('No feedback yet.');
  for (const { sentAt, from, email, body } of threads) {
    const state = from === 'user' ? 'waiting ' : 'answered';
    console.log(printable(`${sentAt}  ${state}  ${email}  ${body.slice(0, PREVIEW_LENGTH)}`));
  }
}

async function saveScreenshot(db, { id, userId }, folder) {
  const file = await findScreenshot(db, userId, id);
  const target = path.resolve(folder, `${id}.${IMAGE_TYPES[file.mime]}`);
  await mkdir(folder, { recursive: true });
  await writeFile(target, readChunks(db, file));
  return target;
}

async function printMessage(db, message, screenshotFolder) {
  const { sentAt, from, body, attachment } = message;
  console.log(`${sentAt}  ${from}`);
  for (const line of body.split('\n')) console.log(`  | ${printable(line)}`);
  if (attachment?.type === 'calculator') {
    console.log(`  Calculator: ${figures(attachment.inputs)}`);
    console.log(`  Result: ${figures(attachment.result)}`);
  } else if (attachment) {
    const saved = screenshotFolder && (await saveScreenshot(db, message, screenshotFolder));
    console.log(`  Screenshot: ${saved ?? 'save it with --screenshots <folder>'}`);
  }
}

async function handleThread(db, { email, reply, screenshots }) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', emailField.validateSync(email))
    .executeTakeFirst();
  if (!user) throw new Error(`No account has the address ${email}`);
  if (reply !== undefined) {
    const { body } = feedbackSchema.validateSync({ body: reply });
    await addMessage(db, { userId: user.id, from: 'support', body }, Date.now());
  }
  const thread = await listThread(db, user.id);
  if (thread.length === 0) console.log('No feedback from this account.');
  for (const message of thread) await printMessage(db, message, screenshots);
}

export function handleFeedback(options) {
  if (options.email) return withDatabase((db) => handleThread(db, options));
  if (options.reply !== undefined || options.screenshots) {
    throw new Error('Name the thread with --email');
  }
  return withDatabase(printThreads);
}
