/*
 * JSON Schemas that describe replies. They are documentation, which a test holds to the truth:
 * no reply is checked against them or filtered by them while the server runs.
 */

/** For a reply whose JSON is already written. */
export const JSON_TYPE = 'application/json; charset=utf-8';

export const TEXT = { type: 'string' };
export const ID = { type: 'string', format: 'uuid' };
export const TIME = { type: 'string', format: 'date-time' };
export const DATE = { type: 'string', format: 'date' };
export const NUMBER = { type: 'number' };
export const COUNT = { type: 'integer', minimum: 0 };
export const FLAG = { type: 'boolean' };
export const BYTES = { type: 'string', format: 'binary' };

export const choice = (...values) => ({ type: 'string', enum: values });

export const listOf = (items) => ({ type: 'array', items });

export const orNull = (shape) =>
  shape.type && !shape.title && !shape.enum
    ? { ...shape, type: [shape.type, 'null'] }
    : { anyOf: [shape, { type: 'null' }] };

/** An object that always has `fields`, and may have `optionalFields`. */
export const record = (fields, optionalFields) => ({
  type: 'object',
  required: Object.keys(fields),
  properties: { ...fields, ...optionalFields },
});

/** A record that the OpenAPI file lists once, under this name. */
export const named = (title, ...fields) => ({ title, ...record(...fields) });

/** A field of the same shape for each name. */
export const each = (names, shape) => Object.fromEntries(names.map((name) => [name, shape]));

/** A reply that is not JSON, in any of these media types. */
export const media = (types, shape) => ({ content: each(types, { schema: shape }) });

export const ERROR = named('Error', {
  error: record(
    { code: TEXT, message: TEXT },
    { fields: { type: 'object', additionalProperties: TEXT } },
  ),
});
