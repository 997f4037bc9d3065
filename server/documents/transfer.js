import { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import contentDisposition from 'content-disposition';
import { fileTypeFromBuffer } from 'file-type';
import { string } from 'yup';
import { MAX_UPLOAD_BYTES } from '../../domain/limits.js';
import { DOCUMENT_TYPES } from '../../domain/schemas/document.js';
import { HttpError, invalidField, toHttpError } from '../http/errors.js';
import { BYTES, media } from '../http/shapes.js';
import { appendChunk, createFile, readChunks, removeFile } from './files.js';

// Small enough that writing one holds the database for a few milliseconds.
const CHUNK_BYTES = 256 * 1024;

const LIMITS = { files: 1, fileSize: MAX_UPLOAD_BYTES, fields: 8, fieldSize: 16 * 1024 };

export const acceptUploads = (app) =>
  app.register(multipart, { limits: LIMITS, throwFileSizeLimit: false });

/** For a route's description: a form with the fields of a yup schema, and one file. */
export const uploadForm = (schema, fileField) => ({
  'multipart/form-data': schema.shape({
    [fileField]: string().defined().meta({ jsonSchema: BYTES }),
  }),
});

/** For a route's description: what `sendFile` sends. */
export const fileReply = (types) => media(Object.keys(types), BYTES);

/** Blames the caller for whatever goes wrong while their form is being parsed. */
async function* parsed(items) {
  try {
    yield* items;
  } catch (error) {
    if (toHttpError(error).statusCode === 413) throw error;
    throw new HttpError(422, `The upload is not a complete form: ${error.message}`);
  }
}

async function* inChunks(stream) {
  let pieces = [];
  let size = 0;
  for await (const piece of parsed(stream.iterator({ destroyOnReturn: false }))) {
    pieces.push(piece);
    size += piece.length;
    if (size < CHUNK_BYTES) continue;
    yield Buffer.concat(pieces);
    [pieces, size] = [[], 0];
  }
  if (stream.truncated) {
    const message = `A file can be at most ${MAX_UPLOAD_BYTES / 1024 ** 2} MB`;
    throw new HttpError(413, message, { file: message });
  }
  if (size > 0) yield Buffer.concat(pieces);
}

// The name and type that the sender claims are never trusted.
async function typeOf(firstChunk, types) {
  const found = await fileTypeFromBuffer(firstChunk).catch(() => undefined);
  if (found?.mime in types) return found.mime;
  const names = Object.values(types).join(', ').toUpperCase();
  throw invalidField('file', `The file must be one of: ${names}`);
}

/**
 * Streams a multipart form's file into the database, then gives `save` the text fields and the
 * file (or undefined). If anything fails, the file is removed again.
 */
export async function receiveUpload({ db, clock }, request, types, save) {
  if (!request.isMultipart()) throw new HttpError(422, 'Send the file as multipart/form-data');
  const fields = new Map();
  let file;
  try {
    for await (const part of parsed(request.parts())) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      for await (const chunk of inChunks(part.file)) {
        file ??= await createFile(
          db,
          { uploadedBy: request.user.id, mime: await typeOf(chunk, types) },
          clock.now(),
        );
        file = await appendChunk(db, file, chunk);
      }
      if (!file) throw invalidField('file', 'The file is empty');
    }
    return await save(Object.fromEntries(fields), file);
  } catch (error) {
    // Many clients read the reply only once they have sent everything.
    request.raw.unpipe().resume();
    if (file) await removeFile(db, file.id);
    throw error;
  }
}

/** Sends a file as a download that a browser will not run, whatever it holds. */
export function sendFile(reply, db, file, title) {
  const name = `${title.toWellFormed().replace(/[\p{Cc}/\\]/gu, ' ')}.${DOCUMENT_TYPES[file.mime]}`;
  return reply
    .headers({
      'content-type': file.mime,
      'content-length': file.size,
      'content-disposition': contentDisposition(name),
      'content-security-policy': "sandbox; default-src 'none'",
      'cache-control': 'private, no-store',
    })
    .send(Readable.from(readChunks(db, file), { objectMode: false }));
}
