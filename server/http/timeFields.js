import { string } from 'yup';
import { parseInstant } from '../../domain/isoInstant.js';

const YEARS = /^(19[7-9]\d|2\d{3})-/;

function formatted(name, isSound, expected) {
  const message = `${name} must be ${expected}`;
  return string()
    .typeError(message)
    .nonNullable(message)
    .test('format', message, (text) => typeof text !== 'string' || isSound(text));
}

const isInstant = (text) => YEARS.test(text) && !Number.isNaN(parseInstant(text));

/** An unescaped plus sign in a query arrives as a space. */
export const restorePlusSign = (text) =>
  typeof text === 'string' ? text.replace(/ (?=\d\d:?\d\d$)/, '+') : text;

export const instantField = (name) =>
  formatted(
    name,
    isInstant,
    'an ISO 8601 time with an offset, such as 2026-07-14T09:30:00Z',
  ).transform(restorePlusSign);

export const dateField = (name) =>
  formatted(name, (text) => isInstant(`${text}T00:00Z`), 'a date from 1970 on, such as 2026-07-14');
