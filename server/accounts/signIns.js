import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../domain/timing.js';
import { HttpError } from '../http/errors.js';
import { hashSecret, newSecret } from '../secrets.js';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const GUESSES_PER_CODE = 5;
// However many codes are asked for, this leaves a guesser under a 1% chance in a year.
const GUESSES_PER_ADDRESS_A_DAY = 25;
// A sign-in that succeeds is deleted, so only unfinished ones count towards these.
const OPEN_CODES = { email: 5, client: 30 };

const openSince = (now) => now - CODE_MINUTES * MINUTE_MS;

// The ticket is stored only as a hash, so a copy of the database is no help in trying all codes.
const hashCode = (ticket, code) => hashSecret(`${ticket}:${code}`);

async function guessesToday(db, email, now) {
  const { guesses } = await db
    .selectFrom('signIns')
    .select((eb) => eb.fn.sum('guesses').as('guesses'))
    .where('email', '=', email)
    .where('createdAt', '>', now - DAY_MS)
    .executeTakeFirst();
  return guesses ?? 0;
}

async function refusalOf(db, signIn, now) {
  if ((await guessesToday(db, signIn.email, now)) >= GUESSES_PER_ADDRESS_A_DAY) {
    return 'Too many wrong codes for this address. Try again tomorrow.';
  }
  for (const [column, limit] of Object.entries(OPEN_CODES)) {
    const { count } = await db
      .selectFrom('signIns')
      .select((eb) => eb.fn.countAll().as('count'))
      .where(column, '=', signIn[column])
      .where('createdAt', '>', openSince(now))
      .executeTakeFirst();
    if (count > limit) return `Too many sign-in codes. Try again in ${CODE_MINUTES} minutes.`;
  }
  return null;
}

/**
 * Opens a sign-in and gives its `ticket`, which names its page, and its `code`. One for an address
 * that is not admitted behaves the same in every way, except that no code opens it.
 */
export async function beginSignIn(db, { admitted, ...signIn }, now) {
  const ticket = newSecret('signin');
  const ticketHash = hashSecret(ticket);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const codeHash = admitted ? hashCode(ticket, code) : null;
  // Counting after the insert keeps the limits true for requests that arrive together.
  await db
    .insertInto('signIns')
    .values({ ...signIn, ticketHash, codeHash, guesses: 0, createdAt: now })
    .execute();
  const refusal = await refusalOf(db, signIn, now);
  if (refusal) {
    await db.deleteFrom('signIns').where('ticketHash', '=', ticketHash).execute();
    throw new HttpError(429, refusal);
  }
  return { ticket, code };
}

const isOpen = (ticket, now) => (eb) =>
  eb.and([
    eb('ticketHash', '=', hashSecret(ticket)),
    eb('createdAt', '>', openSince(now)),
    eb('guesses', '<', GUESSES_PER_CODE),
  ]);

export const findOpenSignIn = (db, ticket, now) =>
  db.selectFrom('signIns').selectAll().where(isOpen(ticket, now)).executeTakeFirst();

/** Spends one guess. Gives `{ signIn }` for the right code, once, and `{ guessesLeft }` otherwise. */
export async function guessCode(db, ticket, code, now) {
  const open = await db
    .updateTable('signIns')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where(isOpen(ticket, now))
    .returning(['email', 'guesses'])
    .executeTakeFirst();
  if (!open) return { guessesLeft: 0 };
  const leftToday = GUESSES_PER_ADDRESS_A_DAY - (await guessesToday(db, open.email, now));
  if (leftToday < 0) return { guessesLeft: 0 };

  const signIn = await db
    .deleteFrom('signIns')
    .where('ticketHash', '=', hashSecret(ticket))
    .where('codeHash', '=', hashCode(ticket, code))
    .returningAll()
    .executeTakeFirst();
  return signIn
    ? { signIn }
    : { guessesLeft: Math.min(GUESSES_PER_CODE - open.guesses, leftToday) };
}

export async function removeOldSignIns(db, now) {
  await db
    .deleteFrom('signIns')
    .where('createdAt', '<=', now - DAY_MS)
    .execute();
}
