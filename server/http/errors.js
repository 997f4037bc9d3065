import { ValidationError } from 'yup';
import { isOutage } from '../db/outage.js';

const CODES = {
  400: 'bad_request',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  415: 'unsupported_type',
  422: 'invalid',
  429: 'too_fast',
  500: 'internal',
  503: 'unavailable',
};

/** An error whose message is meant for the caller. `fields` maps a field's path to its problem. */
export class HttpError extends Error {
  constructor(statusCode, message, fields) {
    super(message);
    this.statusCode = statusCode;
    this.fields = fields;
  }
}

export const notFound = (what) => new HttpError(404, `No such ${what}`);

export const invalidField = (field, message) => new HttpError(422, message, { [field]: message });

export const databaseUnavailable = () =>
  new HttpError(503, 'The server cannot use its database right now. Try again shortly.');

const UNPARSABLE_BODY = /^FST_ERR_CTP_(INVALID|EMPTY)_JSON_BODY$/;

function fromValidation(error) {
  const problems = error.inner.length > 0 ? error.inner : [error];
  const fields = {};
  for (const { path, message } of problems) if (path) fields[path] ??= message;
  return new HttpError(422, problems[0].message, fields);
}

export function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (ValidationError.isError(error)) return fromValidation(error);
  if (UNPARSABLE_BODY.test(error.code)) return new HttpError(422, 'The body is not valid JSON');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, error.message);
  }
  if (isOutage(error)) return databaseUnavailable();
  return new HttpError(500, 'Something went wrong on the server');
}

export const errorBody = ({ statusCode, message, fields }) => ({
  error: { code: CODES[statusCode] ?? CODES[400], message, fields },
});

export function replyWithError(error, request, reply) {
  const refusal = toHttpError(error);
  if (refusal.statusCode >= 500 && refusal !== error) request.log.error(error);
  return reply.status(refusal.statusCode).send(errorBody(refusal));
}
