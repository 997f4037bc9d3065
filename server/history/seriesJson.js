import { setImmediate as nextTurn } from 'node:timers/promises';
import { SCALE } from '../../domain/readings.js';

/*
 * Formatting doubles and dates was a third of a long chart's time. Chart values are thousandths,
 * so their digits can be written straight into the reply.
 */

const POINTS_PER_TURN = 600;

const [ZERO, MINUS, DOT] = Buffer.from('0-.');
const NULL = Buffer.from('null');
const POINT_START = Buffer.from('{"ts":"0000-00-00T00:00:00.000Z"');
const YEAR_PLACE = POINT_START.indexOf(ZERO);
const MAX_NUMBER_BYTES = String(-Number.MAX_SAFE_INTEGER).length + 1;
const [COMMA, POINT_END] = Buffer.from(',}');

function writeBytes(out, at, bytes) {
  for (let index = 0; index < bytes.length; index++) out[at + index] = bytes[index];
  return at + bytes.length;
}

function writeDigits(out, at, digits, whole) {
  for (let index = at + digits - 1; index >= at; index--) {
    const rest = Math.floor(whole / 10);
    out[index] = ZERO + (whole - rest * 10);
    whole = rest;
  }
  return at + digits;
}

function writeThousandths(out, at, value) {
  const rounded = Math.round(value);
  const size = Math.abs(rounded);
  if (!(size <= Number.MAX_SAFE_INTEGER)) return writeBytes(out, at, NULL);
  if (rounded < 0) out[at++] = MINUS;
  const whole = Math.floor(size / SCALE);
  let digits = 1;
  for (let limit = 10; whole >= limit; limit *= 10) digits++;
  at = writeDigits(out, at, digits, whole);
  if (size === whole * SCALE) return at;
  out[at] = DOT;
  at = writeDigits(out, at + 1, 3, size - whole * SCALE);
  while (out[at - 1] === ZERO) at--;
  return at;
}

function writePointStart(out, at, date) {
  const end = writeBytes(out, at, POINT_START);
  at = writeDigits(out, at + YEAR_PLACE, 4, date.getUTCFullYear());
  at = writeDigits(out, at + 1, 2, date.getUTCMonth() + 1);
  at = writeDigits(out, at + 1, 2, date.getUTCDate());
  at = writeDigits(out, at + 1, 2, date.getUTCHours());
  at = writeDigits(out, at + 1, 2, date.getUTCMinutes());
  at = writeDigits(out, at + 1, 2, date.getUTCSeconds());
  writeDigits(out, at + 1, 3, date.getUTCMilliseconds());
  return end;
}

function pointsJson(times, keys, values, first, end) {
  const pointBytes = keys.reduce(
    (sum, key) => sum + key.length + MAX_NUMBER_BYTES,
    POINT_START.length + '},'.length,
  );
  const out = Buffer.allocUnsafe((end - first) * pointBytes);
  const date = new Date();
  let at = 0;
  for (let point = first, next = first * keys.length; point < end; point++) {
    if (point > 0) out[at++] = COMMA;
    date.setTime(times[point]);
    at = writePointStart(out, at, date);
    for (const key of keys) at = writeThousandths(out, writeBytes(out, at, key), values[next++]);
    out[at++] = POINT_END;
  }
  return out.subarray(0, at);
}

/**
 * The JSON of `{ ...head, points }` as a Buffer. Each point has `ts` and one value for each of
 * `names`. `values` holds those in thousandths, point after point; any that is not finite is null.
 */
export async function seriesJson(head, times, names, values) {
  const keys = names.map((name) => Buffer.from(`,"${name}":`));
  const pieces = [Buffer.from(JSON.stringify({ ...head, points: [] }).slice(0, -']}'.length))];
  for (let first = 0; first < times.length; first += POINTS_PER_TURN) {
    if (first > 0) await nextTurn();
    const end = Math.min(times.length, first + POINTS_PER_TURN);
    pieces.push(pointsJson(times, keys, values, first, end));
  }
  return Buffer.concat([...pieces, Buffer.from(']}')]);
}
