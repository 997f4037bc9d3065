import { MAX_DOCUMENTS_PER_LIST } from '../../domain/limits.js';
import {
  DOCUMENT_TYPES,
  documentListSchema,
  documentSchema,
} from '../../domain/schemas/document.js';
import { MINUTE_MS } from '../../domain/timing.js';
import { lockUser } from '../accounts/users.js';
import { requireRow, requireSite } from '../http/access.js';
import { describeRoutes } from '../http/describeRoutes.js';
import { invalidField, notFound } from '../http/errors.js';
import { isoTime } from '../http/isoTime.js';
import { listOf } from '../http/shapes.js';
import { validate } from '../http/validation.js';
import { lockSite } from '../sites/sites.js';
import { attachFile, removeFile, removeUnusedFiles } from './files.js';
import { DOCUMENT } from './shapes.js';
import { acceptUploads, fileReply, receiveUpload, sendFile, uploadForm } from './transfer.js';

const route = describeRoutes('Documents');

const present = ({ id, siteId, category, title, mime, size, createdAt }) => ({
  id,
  siteId,
  category,
  title,
  fileUrl: `/documents/${id}/file`,
  mime,
  size,
  uploadedAt: isoTime(createdAt),
});

const listKey = (userId, siteId) => (siteId ? { siteId } : { userId });

async function requireRoomInList(trx, userId, siteId) {
  await (siteId ? lockSite(trx, siteId) : lockUser(trx, userId));
  const { count } = await trx
    .selectFrom('documents')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and(listKey(userId, siteId)))
    .executeTakeFirst();
  if (count >= MAX_DOCUMENTS_PER_LIST) {
    const limit = MAX_DOCUMENTS_PER_LIST.toLocaleString('en');
    const holder = siteId ? 'A site' : 'An account';
    throw invalidField('file', `${holder} can keep ${limit} documents. Delete some first.`);
  }
}

export async function documentRoutes(app, context) {
  const { db, bus, jobs } = context;
  await acceptUploads(app);
  jobs.every(10 * MINUTE_MS, 'Removing unused files', () => removeUnusedFiles(context));

  /** The document with its file's columns. An account's document is for that account alone. */
  async function requireDocument({ user, params }, role) {
    const document = await requireRow(db, 'documents', params.id);
    if (document.siteId) await requireSite(db, user.id, document.siteId, role, 'document');
    else if (document.userId !== user.id) throw notFound('document');
    return { ...(await requireRow(db, 'files', document.id)), ...document };
  }

  async function addDocument(user, fields, file) {
    const { siteId: given, ...details } = validate(documentSchema, fields);
    const siteId = given || null;
    if (!file) throw invalidField('file', 'Choose a file');
    const document = { ...details, id: file.id, siteId, userId: siteId ? null : user.id };
    await db.transaction().execute(async (trx) => {
      if (siteId) await requireSite(trx, user.id, siteId, 'operator');
      await requireRoomInList(trx, user.id, siteId);
      await trx.insertInto('documents').values(document).execute();
      await attachFile(trx, file);
    });
    return { ...file, ...document };
  }

  function announce({ siteId }) {
    if (siteId) bus.siteChanged(siteId, 'documents');
  }

  app.get(
    '/documents',
    route('user', "A site's documents, or without siteId the account's own; newest first", {
      querystring: documentListSchema,
      replies: { 200: listOf(DOCUMENT) },
    }),
    async ({ user, query: { siteId } }) => {
      if (siteId) await requireSite(db, user.id, siteId, 'viewer');
      const documents = await db
        .selectFrom('documents')
        .innerJoin('files', 'files.id', 'documents.id')
        .selectAll('documents')
        .select(['mime', 'size', 'createdAt'])
        .where((eb) => eb.and(listKey(user.id, siteId)))
        .orderBy('createdAt', 'desc')
        .execute();
      return documents.map(present);
    },
  );

  app.post(
    '/documents',
    route('user', 'Upload a document to a site, or without siteId to the account', {
      takes: uploadForm(documentSchema, 'file'),
      replies: { 201: DOCUMENT },
    }),
    async (request, reply) => {
      const document = await receiveUpload(context, request, DOCUMENT_TYPES, (fields, file) =>
        addDocument(request.user, fields, file),
      );
      announce(document);
      return reply.status(201).send(present(document));
    },
  );

  app.get(
    '/documents/:id',
    route('user', 'One document', { replies: { 200: DOCUMENT } }),
    async (request) => present(await requireDocument(request, 'viewer')),
  );

  app.get(
    '/documents/:id/file',
    route('user', 'Download a document', { replies: { 200: fileReply(DOCUMENT_TYPES) } }),
    async (request, reply) => {
      const document = await requireDocument(request, 'viewer');
      return sendFile(reply, db, document, document.title);
    },
  );

  app.delete(
    '/documents/:id',
    route('user', 'Delete a document', { replies: { 204: null } }),
    async (request, reply) => {
      const document = await requireDocument(request, 'operator');
      await db.deleteFrom('documents').where('id', '=', document.id).execute();
      announce(document);
      await removeFile(db, document.id);
      return reply.status(204).send();
    },
  );
}
