import { isIPv6 } from 'node:net';
import { emailField } from '../../domain/schemas/account.js';
import { createSignInLink } from '../../server/accounts/grants.js';
import { createSession } from '../../server/accounts/sessions.js';
import { findOrCreateUser } from '../../server/accounts/users.js';
import { withDatabase } from './database.js';

function serverAddress({ publicUrl, host, port }) {
  if (publicUrl) return publicUrl;
  if (['0.0.0.0', '::'].includes(host)) return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

function withAccount(address, work) {
  const email = emailField.validateSync(address);
  return withDatabase(async (db, config) =>
    work(db, await findOrCreateUser(db, email, Date.now()), config),
  );
}

export const printToken = ({ email }) =>
  withAccount(email, async (db, user) => {
    const { token } = await createSession(db, user.id, Date.now());
    console.log(token);
  });

export function printLink({ email, server }) {
  if (server && !(URL.canParse(server) && /^https?:\/\//i.test(server))) {
    throw new Error('--server must be a URL that starts with http:// or https://');
  }
  return withAccount(email, async (db, user, config) => {
    console.log(await createSignInLink(db, user.id, server ?? serverAddress(config), Date.now()));
  });
}
