import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../domain/timing.js';
import { HttpError } from '../http/errors.js';
import { hashSecret, newSecret } from '../secrets.js';

export const CODE_MINUTES = 10;

const GUESSES_PER_CODE = 5;

/*
 * An address that has had its day's guesses gets long codes. Refusing it instead would let any
 * stranger lock its owner out. With the limits on open codes, a guesser's chance in a whole year
 * stays under 1%.
 */
const SHORT_DIGITS = 6;
const LONG_DIGITS = 10;
const SHORT_GUESSES_A_DAY = 25;

// A sign-in that succeeds is deleted, so only unfinished ones count towards these.
const OPEN_CODES = [
  { sharing: ['email', 'client'], limit: 5 },
  { sharing: ['email'], limit: 30 },
  { sharing: ['client'], limit: 30 },
];

const openSince = (now) => now - CODE_MINUTES * MINUTE_MS;

// The ticket is stored only as a hash, so a copy of the database is no help in trying all codes.
const hashCode = (ticket, code) => hashSecret(`${ticket}:${code}`);

async function shortGuessesLeft(db, email, now) {
  const { guesses } = await db
    .selectFrom('signIns')
    .select((eb) => eb.fn.sum('guesses').as('guesses'))
    .where('email', '=', email)
    .where('createdAt', '>', now - DAY_MS)
    .executeTakeFirst();
  return SHORT_GUESSES_A_DAY - (guesses ?? 0);
}

async function hasTooManyOpen(db, signIn, now) {
  for (const { sharing, limit } of OPEN_CODES) {
    const { count } = await db
      .selectFrom('signIns')
      .select((eb) => eb.fn.countAll().as('count'))
      .where((eb) => eb.and(sharing.map((column) => eb(column, '=', signIn[column]))))
      .where('createdAt', '>', openSince(now))
      .executeTakeFirst();
    if (count > limit) return true;
  }
  return false;
}

/**
 * Opens a sign-in and gives its `ticket`, which names its page, and its `code`. One for an address
 * that is not admitted behaves the same in every way, except that no code opens it.
 */
export async function beginSignIn(db, { admitted, ...signIn }, now) {
  const ticket = newSecret('signin');
  const ticketHash = hashSecret(ticket);
  const isShort = (await shortGuessesLeft(db, signIn.email, now)) >= GUESSES_PER_CODE;
  const digits = isShort ? SHORT_DIGITS : LONG_DIGITS;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const codeHash = admitted ? hashCode(ticket, code) : null;
  // Counting after the insert keeps the limits true for requests that arrive together.
  await db
    .insertInto('signIns')
    .values({ ...signIn, ticketHash, codeHash, digits, guesses: 0, createdAt: now })
    .execute();
  if (await hasTooManyOpen(db, signIn, now)) {
    await db.deleteFrom('signIns').where('ticketHash', '=', ticketHash).execute();
    throw new HttpError(429, `Too many sign-in codes. Try again in ${CODE_MINUTES} minutes.`);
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
    .returning(['email', 'guesses', 'digits'])
    .executeTakeFirst();
  if (!open) return { guessesLeft: 0 };
  const leftToday =
    open.digits === LONG_DIGITS ? Infinity : await shortGuessesLeft(db, open.email, now);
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
