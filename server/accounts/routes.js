import { profileSchema } from '../../domain/schemas/account.js';
import { HOUR_MS } from '../../domain/timing.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { deleteAccount } from './deleteAccount.js';
import { removeExpiredGrants } from './grants.js';
import { removeExpiredSessions } from './sessions.js';
import { USER } from './shapes.js';
import { signInRoutes } from './signInRoutes.js';
import { removeOldSignIns } from './signIns.js';
import { presentUser, removeLapsedInvitations } from './users.js';

const route = describeRoutes('Account');

const toColumn = ([name, value]) => [name, typeof value === 'boolean' ? Number(value) : value];

export async function accountRoutes(app, context) {
  const { db, clock, jobs } = context;
  await app.register(signInRoutes, context);

  jobs.every(HOUR_MS, 'Removing expired sign-ins', async () => {
    await removeOldSignIns(db, clock.now());
    await removeExpiredGrants(db, clock.now());
    await removeExpiredSessions(db, clock.now());
    await removeLapsedInvitations(db);
  });

  app.get('/me', route('user', 'The signed-in account', { replies: { 200: USER } }), ({ user }) =>
    presentUser(user, context),
  );

  app.patch(
    '/me',
    route('user', 'Change the name, notifications or units', {
      body: profileSchema.partial(),
      replies: { 200: USER },
    }),
    async ({ user, body }) => {
      const changes = Object.fromEntries(Object.entries(body).map(toColumn));
      if (Object.keys(changes).length > 0) {
        await db.updateTable('users').set(changes).where('id', '=', user.id).execute();
      }
      return presentUser({ ...user, ...changes }, context);
    },
  );

  app.delete(
    '/me',
    route('user', 'Delete the account and the sites that only it owns', { replies: { 204: null } }),
    async ({ user }, reply) => {
      await deleteAccount(context, user.id);
      return reply.status(204).send();
    },
  );
}
