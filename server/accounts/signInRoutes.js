import formbody from '@fastify/formbody';
import { normalizeIP } from '@fastify/rate-limit';
import { grantSchema, signInSchema, signOutSchema } from '../../domain/schemas/account.js';
import { withPlainDigits } from '../../domain/schemas/fields.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { HttpError } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { media, record, TEXT } from '../http/shapes.js';
import { createGrant, redeemGrant } from './grants.js';
import { resolveReturnAddress, withGrant } from './returnAddress.js';
import { createSession, endSessions } from './sessions.js';
import { SESSION } from './shapes.js';
import { codePage, endedPage } from './signInPage.js';
import { beginSignIn, CODE_MINUTES, findOpenSignIn, guessCode } from './signIns.js';
import { findOrCreateUser, isAdmitted, presentUser } from './users.js';

// One subscriber gets a whole IPv6 network of this size, so it counts as one client.
const IPV6_CLIENT_BITS = 64;

const route = describeRoutes('Sign-in');

const PAGE = media(['text/html'], TEXT);
const CODE_FORM = { 'application/x-www-form-urlencoded': record({ code: TEXT }) };

function deliverCode({ mailer, log }, email, code) {
  if (!mailer) return console.log(`Sign-in code for ${email}: ${code}`);
  const message = {
    to: email,
    subject: 'Your Solar Monitor sign-in code',
    text:
      `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. ` +
      'If you did not ask for it, ignore this message, and give the code to no one.\n',
  };
  // Not awaited: a slow or failed reply would tell the caller that the address has an account.
  mailer.send(message).catch((error) => log.error(`A sign-in code was not sent: ${error.message}`));
}

const sendPage = (reply, status, html) =>
  reply.status(status).type('text/html; charset=utf-8').send(html);

export async function signInRoutes(app, context) {
  const { config, db, clock, mailer } = context;
  await app.register(formbody);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  async function showPage(reply, ticket, problem) {
    const signIn = await findOpenSignIn(db, ticket, clock.now());
    if (!signIn) return sendPage(reply, 410, endedPage());
    const html = codePage({ ...signIn, byMail: Boolean(mailer), problem });
    return sendPage(reply, problem ? 422 : 200, html);
  }

  app.post(
    '/auth/start',
    route('public', 'Send a sign-in code and get the page that takes it', {
      body: signInSchema,
      replies: { 200: record({ url: TEXT }) },
    }),
    async (request) => {
      const { email, codeChallenge = null } = request.body;
      const { returnTo, pageOrigin } = resolveReturnAddress(request, config);
      const admitted = await isAdmitted(context, email);
      const client = normalizeIP(request.ip, IPV6_CLIENT_BITS);
      const signIn = { email, client, returnTo, codeChallenge, admitted };
      const { ticket, code } = await beginSignIn(db, signIn, clock.now());
      if (admitted) deliverCode(context, email, code);
      return { url: `${pageOrigin}/auth/sign-in/${ticket}` };
    },
  );

  app.get(
    '/auth/sign-in/:ticket',
    route('public', 'The page that takes the code', { replies: { 200: PAGE, 410: PAGE } }),
    (request, reply) => showPage(reply, request.params.ticket),
  );

  app.post(
    '/auth/sign-in/:ticket',
    route('public', 'Check the code and return to the app with a grant', {
      takes: CODE_FORM,
      replies: { 303: null, 410: PAGE, 422: PAGE },
    }),
    async (request, reply) => {
      const { ticket } = request.params;
      const typed = request.body?.code;
      const code = typeof typed === 'string' ? withPlainDigits(typed).replace(/\D/g, '') : '';
      const { digits } = (await findOpenSignIn(db, ticket, clock.now())) ?? {};
      if (code.length !== digits) {
        return showPage(reply, ticket, `Enter all ${digits} digits of the code.`);
      }
      const { signIn, guessesLeft } = await guessCode(db, ticket, code, clock.now());
      if (guessesLeft > 0) {
        const tries = guessesLeft === 1 ? '1 try' : `${guessesLeft} tries`;
        return showPage(reply, ticket, `That code is wrong. You have ${tries} left.`);
      }
      // Someone else may have become the first account since the code was sent.
      if (!signIn || !(await isAdmitted(context, signIn.email))) {
        return sendPage(reply, 410, endedPage());
      }
      const user = await findOrCreateUser(db, signIn.email, clock.now());
      const grant = await createGrant(db, user.id, clock.now(), signIn);
      return reply.redirect(withGrant(signIn.returnTo, grant), 303);
    },
  );

  app.post(
    '/auth/token',
    route('public', 'Trade a grant for a session', {
      body: grantSchema,
      replies: { 200: SESSION },
    }),
    (request) =>
      db.transaction().execute(async (trx) => {
        const userId = await redeemGrant(trx, request.body, clock.now());
        if (!userId) throw new HttpError(401, 'That sign-in was used or has expired. Start again.');
        const { token, expiresAt } = await createSession(trx, userId, clock.now());
        const user = await trx
          .selectFrom('users')
          .selectAll()
          .where('id', '=', userId)
          .executeTakeFirst();
        return { token, expiresAt: isoTime(expiresAt), user: presentUser(user, context) };
      }),
  );

  app.post(
    '/auth/signout',
    route('user', 'End this session, or all sessions of the account', {
      body: signOutSchema,
      replies: { 204: null },
    }),
    async ({ user, body }, reply) => {
      const sessionId = body.everywhere ? undefined : user.sessionId;
      await endSessions(context, { userId: user.id, sessionId });
      return reply.status(204).send();
    },
  );
}
