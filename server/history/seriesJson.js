import { setImmediate as nextTurn } from 'node:timers/promises';
import { floorTo } from '../../domain/localTime.js';
import { SCALE } from '../../domain/readings.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/timing.js';

/*
 * Formatting doubles and dates was a third of a long chart's time. Chart values are thousandths,
 * so their digits can be written straight into the reply. Fixed text is written four bytes at a
 * time, and may spill up to three bytes, which whatever comes next writes over.
 */

const POINTS_PER_TURN = 600;
const WORD_BYTES = 4;
const MAX_INT32 = 2 ** 31 - 1;
const MAX_NUMBER_BYTES = String(-Number.MAX_SAFE_INTEGER).length + 1;
const [ZERO, MINUS, DOT, COMMA, POINT_END] = Buffer.from('0-.,}');

function fixedText(text) {
  const padded = Buffer.from(text + ' '.repeat(WORD_BYTES));
  const wordAt = (_, index) => padded.readInt32LE(index * WORD_BYTES);
  const words = Int32Array.from({ length: Math.ceil(text.length / WORD_BYTES) }, wordAt);
  return { words, length: text.length };
}

const NULL = fixedText('null');
const POINT_START = fixedText('{"ts":"0000-00-00T00:00:00.000Z"');
const YEAR_PLACE = '{"ts":"'.length;

function writeText(out, at, { words, length }) {
  for (let index = 0; index < words.length; index++) {
    out.setInt32(at + index * WORD_BYTES, words[index], true);
  }
  return at + length;
}

function writeDigits(out, at, digits, whole) {
  for (let index = at + digits - 1; index >= at; index--) {
    const rest = (whole / 10) | 0;
    out.setUint8(index, ZERO + whole - rest * 10);
    whole = rest;
  }
  return at + digits;
}

function writeThousandths(out, at, value) {
  const rounded = Math.round(value);
  if (!(Math.abs(rounded) <= MAX_INT32)) {
    const isKnown = Math.abs(rounded) <= Number.MAX_SAFE_INTEGER;
    return writeText(out, at, isKnown ? fixedText(String(rounded / SCALE)) : NULL);
  }
  if (rounded < 0) out.setUint8(at++, MINUS);
  const size = Math.abs(rounded) | 0;
  const whole = (size / SCALE) | 0;
  let digits = 1;
  for (let limit = 10; whole >= limit; limit *= 10) digits++;
  at = writeDigits(out, at, digits, whole);
  if (size === whole * SCALE) return at;
  out.setUint8(at, DOT);
  at = writeDigits(out, at + 1, 3, size - whole * SCALE);
  while (out.getUint8(at - 1) === ZERO) at--;
  return at;
}

function writePointStart(out, at, { year, month, day }, msIntoDay) {
  const end = writeText(out, at, POINT_START);
  at = writeDigits(out, at + YEAR_PLACE, 4, year);
  at = writeDigits(out, at + 1, 2, month);
  at = writeDigits(out, at + 1, 2, day);
  at = writeDigits(out, at + 1, 2, (msIntoDay / HOUR_MS) | 0);
  at = writeDigits(out, at + 1, 2, ((msIntoDay % HOUR_MS) / MINUTE_MS) | 0);
  at = writeDigits(out, at + 1, 2, ((msIntoDay % MINUTE_MS) / SECOND_MS) | 0);
  writeDigits(out, at + 1, 3, msIntoDay % SECOND_MS);
  return end;
}

function dateAt(start) {
  const date = new Date(start);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  return { start, year, month, day };
}

function pointsJson(times, keys, values, first, end) {
  const pointBytes = keys.reduce(
    (sum, key) => sum + key.length + MAX_NUMBER_BYTES,
    POINT_START.length + '},'.length + WORD_BYTES,
  );
  const bytes = Buffer.allocUnsafe((end - first) * pointBytes);
  const out = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let date = dateAt(0);
  let at = 0;
  for (let point = first, next = first * keys.length; point < end; point++) {
    if (point > 0) out.setUint8(at++, COMMA);
    const dayStart = floorTo(times[point], DAY_MS);
    if (dayStart !== date.start) date = dateAt(dayStart);
    at = writePointStart(out, at, date, (times[point] - dayStart) | 0);
    for (const key of keys) at = writeThousandths(out, writeText(out, at, key), values[next++]);
    out.setUint8(at++, POINT_END);
  }
  return bytes.subarray(0, at);
}

/**
 * The JSON of `{ ...head, points }` as a Buffer. Each point has `ts` and one value for each of
 * `names`. `values` holds those in thousandths, point after point; any that is not finite is null.
 */
export async function seriesJson(head, times, names, values) {
  const keys = names.map((name) => fixedText(`,"${name}":`));
  const pieces = [Buffer.from(JSON.stringify({ ...head, points: [] }).slice(0, -']}'.length))];
  for (let first = 0; first < times.length; first += POINTS_PER_TURN) {
    if (first > 0) await nextTurn();
    const end = Math.min(times.length, first + POINTS_PER_TURN);
    pieces.push(pointsJson(times, keys, values, first, end));
  }
  return Buffer.concat([...pieces, Buffer.from(']}')]);
}
