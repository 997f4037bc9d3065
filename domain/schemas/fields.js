import { boolean, number, string } from 'yup';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;

function parseTyped(_parsed, typed) {
  if (typeof typed !== 'string') return typed;
  const text = typed.trim().replace('−', '-');
  if (text === '') return null;
  const isClear = DECIMAL.test(text) && !THOUSANDS_OR_DECIMAL_COMMA.test(text);
  return isClear ? Number(text.replace(',', '.')) : NaN;
}

function numberProblem(label, { originalValue }) {
  const text = typeof originalValue === 'string' ? originalValue.trim() : '';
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

/** Trimmed text. NUL is refused because PostgreSQL cannot store it. */
export const textField = (label, maxLength) =>
  string()
    .label(label)
    .typeError(`${label} must be text`)
    .transform((text) => (typeof text === 'string' ? text.trim() : text))
    .max(maxLength, `${label} must be at most ${maxLength} characters`)
    .test('no-nul', `${label} must not contain a NUL character`, (text) => !text?.includes('\0'));

export const requiredText = (label, maxLength) =>
  textField(label, maxLength).required(`${label} is required`);

export const choiceField = (label, choices) =>
  string()
    .label(label)
    .typeError(`${label} must be text`)
    .oneOf(choices, `${label} must be one of: ${choices.join(', ')}`);

export const switchField = (label) =>
  boolean().label(label).typeError(`${label} must be true or false`);
