import { memberChangeSchema, memberSchema } from '../../domain/schemas/site.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { listOf } from '../http/shapes.js';
import { addMember, changeMember, listMembers, removeMember } from './members.js';
import { MEMBER } from './shapes.js';

const route = describeRoutes('Members');

const acting = ({ site, user }) => ({ siteId: site.id, actorId: user.id });

export async function memberRoutes(app, { db, clock, bus }) {
  function announce(site, userId) {
    bus.publish('memberships-changed', { userId });
    bus.siteChanged(site.id, 'members');
  }

  app.get(
    '/sites/:id/members',
    route('viewer', "A site's members", { replies: { 200: listOf(MEMBER) } }),
    ({ site }) => listMembers(db, site.id),
  );

  app.post(
    '/sites/:id/members',
    route('owner', 'Add a member, who can then sign in', {
      body: memberSchema,
      replies: { 201: MEMBER },
    }),
    async (request, reply) => {
      const member = await db
        .transaction()
        .execute((trx) => addMember(trx, acting(request), request.body, clock.now()));
      announce(request.site, member.userId);
      return reply.status(201).send(member);
    },
  );

  app.patch(
    '/sites/:id/members/:userId',
    route('owner', "Change a member's role, or your own view-only flag", {
      body: memberChangeSchema,
      replies: { 200: MEMBER },
    }),
    async (request) => {
      const member = await db
        .transaction()
        .execute((trx) => changeMember(trx, acting(request), request.params.userId, request.body));
      announce(request.site, member.userId);
      return member;
    },
  );

  app.delete(
    '/sites/:id/members/:userId',
    route('viewer', 'Leave the site or, as an owner, remove a member', { replies: { 204: null } }),
    async (request, reply) => {
      const { userId } = request.params;
      await db.transaction().execute((trx) => removeMember(trx, acting(request), userId));
      announce(request.site, userId);
      return reply.status(204).send();
    },
  );
}
