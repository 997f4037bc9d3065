import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { hashSecret, newSecret } from '../secrets.js';
import { WEB_RETURN_PATH, withGrant } from './returnAddress.js';

const GRANT_LIFETIME_MS = 2 * MINUTE_MS;
const LINK_LIFETIME_MS = HOUR_MS;

/** A one-time secret that the app trades for a session, so that no session token is in a URL. */
export async function createGrant(db, userId, now, options) {
  const { codeChallenge = null, lifetimeMs = GRANT_LIFETIME_MS } = options;
  const grant = newSecret('grant');
  await db
    .insertInto('grants')
    .values({ grantHash: hashSecret(grant), userId, codeChallenge, expiresAt: now + lifetimeMs })
    .execute();
  return grant;
}

/** A link for the operator to hand out. It opens the web app signed in, once. */
export async function createSignInLink(db, userId, serverUrl, now) {
  const grant = await createGrant(db, userId, now, { lifetimeMs: LINK_LIFETIME_MS });
  return withGrant(new URL(WEB_RETURN_PATH, serverUrl).href, grant);
}

/** Uses the grant up and gives its user's id, or undefined if it or its PKCE verifier is wrong. */
export async function redeemGrant(db, { grant, codeVerifier }, now) {
  const redeemed = await db
    .deleteFrom('grants')
    .where('grantHash', '=', hashSecret(grant))
    .where('expiresAt', '>', now)
    .where((eb) =>
      eb.or([
        eb('codeChallenge', 'is', null),
        eb('codeChallenge', '=', hashSecret(codeVerifier ?? '')),
      ]),
    )
    .returning('userId')
    .executeTakeFirst();
  return redeemed?.userId;
}

export async function removeExpiredGrants(db, now) {
  await db.deleteFrom('grants').where('expiresAt', '<=', now).execute();
}
