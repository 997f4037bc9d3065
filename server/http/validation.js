import { ValidationError } from 'yup';

const MAX_DEPTH = 8;

const nestsTooDeep = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth > MAX_DEPTH || Object.values(value).some((inner) => nestsTooDeep(inner, depth + 1)));

// yup looks keys up on a plain object, so a key such as "constructor" would crash it.
const withoutInheritedKeys = (data) =>
  JSON.parse(JSON.stringify(data, (key, value) => (key in Object.prototype ? undefined : value)));

/** Checks outside data against a yup object schema and returns it cast, without unknown keys. */
export function validate(schema, data, context) {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) {
    throw new ValidationError('The body must be a JSON object');
  }
  if (nestsTooDeep(data, 1)) {
    throw new ValidationError(`The body nests more than ${MAX_DEPTH} levels deep`);
  }
  const options = { abortEarly: false, stripUnknown: true, context };
  return schema.validateSync(withoutInheritedKeys(data), options);
}

/** Lets routes give yup schemas as `schema.body` and `schema.querystring`. */
export const yupValidatorCompiler =
  ({ schema }) =>
  (data) => {
    try {
      return { value: validate(schema, data ?? {}) };
    } catch (error) {
      return { error };
    }
  };
