import { IMAGE_TYPES } from '../../domain/schemas/document.js';
import { feedbackSchema } from '../../domain/schemas/feedback.js';
import { DAY_MS } from '../../domain/timing.js';
import {
  acceptUploads,
  fileReply,
  receiveUpload,
  sendFile,
  uploadForm,
} from '../documents/transfer.js';
import { requireRow } from '../http/access.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { HttpError, invalidField, notFound } from '../http/errors.js';
import { listOf } from '../http/shapes.js';
import { validate } from '../http/validation.js';
import { addMessage, countSentSince, findScreenshot, listThread } from './messages.js';
import { MESSAGE } from './shapes.js';

const MAX_MESSAGES_A_DAY = 100;

const BODIES = {
  'application/json': feedbackSchema,
  ...uploadForm(feedbackSchema.pick(['body']), 'screenshot'),
};

const route = describeRoutes('Feedback');

export async function feedbackRoutes(app, context) {
  const { db, clock } = context;
  await acceptUploads(app);

  app.get(
    '/feedback',
    route('user', 'The thread with support, oldest first', { replies: { 200: listOf(MESSAGE) } }),
    ({ user }) => listThread(db, user.id),
  );

  app.post(
    '/feedback',
    route('user', 'Send a message, with a calculation or a screenshot if any', {
      takes: BODIES,
      replies: { 201: MESSAGE },
    }),
    async (request, reply) => {
      const userId = request.user.id;
      if ((await countSentSince(db, userId, clock.now() - DAY_MS)) >= MAX_MESSAGES_A_DAY) {
        throw new HttpError(429, `You can send ${MAX_MESSAGES_A_DAY} messages a day`);
      }

      function save(fields, screenshot) {
        const { body, attachment } = validate(feedbackSchema, fields);
        if (attachment && screenshot) throw invalidField('attachment', 'Attach only one thing');
        const calculatorInputs = attachment?.inputs;
        const message = { userId, from: 'user', body, calculatorInputs, screenshot };
        return addMessage(db, message, clock.now());
      }

      const message = request.isMultipart()
        ? await receiveUpload(context, request, IMAGE_TYPES, save)
        : await save(request.body ?? {});
      return reply.status(201).send(message);
    },
  );

  app.get(
    '/feedback/:id/screenshot',
    route('user', "Download a message's screenshot", { replies: { 200: fileReply(IMAGE_TYPES) } }),
    async ({ user, params }, reply) => {
      const message = await requireRow(db, 'feedback', params.id);
      const file = await findScreenshot(db, user.id, message.id);
      if (!file) throw notFound('feedback');
      return sendFile(reply, db, file, 'Screenshot');
    },
  );
}
