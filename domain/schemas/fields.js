import { boolean, number, string } from 'yup';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;

// Keypads in Arabic, Persian and Japanese type their own digits. Each set ends in 0 to 9 in hex.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export const withPlainDigits = (text) =>
  text.replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16);

const plainNumber = (typed) =>
  withPlainDigits(typed.trim())
    .replace('−', '-')
    .replace(/[\u066b\uff0e]/, '.');

function parseTyped(_parsed, typed) {
  if (typeof typed !== 'string') return typed;
  const text = plainNumber(typed);
  if (text === '') return null;
  const isClear = DECIMAL.test(text) && !THOUSANDS_OR_DECIMAL_COMMA.test(text);
  return isClear ? Number(text.replace(',', '.')) : NaN;
}

function numberProblem(label, { originalValue }) {
  const text = typeof originalValue === 'string' ? plainNumber(originalValue) : '';
  return THOUSANDS_OR_DECIMAL_COMMA.test(text)
    ? `${label} is ambiguous: write ${text.replace(',', '')} or ${text.replace(',', '.')}`
    : `${label} must be a number`;
}

/** A number as people type it: "45,5" is 45.5, and an empty field is null. */
export const decimalField = (label) =>
  number()
    .label(label)
    .transform(parseTyped)
    .typeError((problem) => numberProblem(label, problem))
    .test(
      'finite',
      `${label} must be a number`,
      (value) => value == null || Number.isFinite(value),
    );

export const requiredDecimal = (label) => decimalField(label).required(`${label} is required`);

/** Limits a number field to a closed range, with one message for both ends. */
export function within(field, min, max, unit = '') {
  const message = ({ label }) => `${label} must be from ${min} to ${max}${unit}`;
  return field.min(min, message).max(max, message);
}

// eslint-disable-next-line no-control-regex
const BREAKS_AND_CONTROLS = /[\x01-\x1f\x7f-\x9f\u2028\u2029]+/g;

// A pasted line break would otherwise reach e-mails and the console as a line of its own.
const onOneLine = (text) => text.replace(BREAKS_AND_CONTROLS, ' ');

/** Trimmed text, on one line unless `multiline`. NUL is refused: PostgreSQL cannot store it. */
export const textField = (label, maxLength, { multiline = false } = {}) =>
  string()
    .label(label)
    .typeError(`${label} must be text`)
    .transform((text) => {
      if (typeof text !== 'string') return text;
      // A multipart form sends each line break as CR LF.
      return (multiline ? text.replaceAll('\r\n', '\n') : onOneLine(text)).trim();
    })
    .max(maxLength, `${label} must be at most ${maxLength} characters`)
    .test('no-nul', `${label} must not contain a NUL character`, (text) => !text?.includes('\0'));

export const requiredText = (label, maxLength, options) =>
  textField(label, maxLength, options).required(`${label} is required`);

export const choiceField = (label, choices) =>
  string()
    .label(label)
    .typeError(`${label} must be text`)
    .oneOf(choices, `${label} must be one of: ${choices.join(', ')}`);

export const switchField = (label) =>
  boolean().label(label).typeError(`${label} must be true or false`);
