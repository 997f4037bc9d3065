import { SERIES } from '../../domain/energy.js';
import { periodEdges } from '../../domain/localTime.js';
import { DAY_MS, MINUTE_MS } from '../../domain/timing.js';
import { packColumns, unpackColumns } from './columns.js';
import { assertIntact, decoding, unwrap, wrap } from './envelope.js';

/*
 * A rollup is one UTC day of a site in 5-minute buckets: a Float32Array of MEASURES columns, each
 * BUCKETS_PER_DAY long. Totals are the same measures for any span, as a Float64Array.
 */
export const BUCKET_MS = 5 * MINUTE_MS;
export const BUCKETS_PER_DAY = DAY_MS / BUCKET_MS;

const LEVELS = ['socPct', 'tempC'];

// Measures that add up come first, then minimums, maximums and a mask of the series reported.
export const COVERED_MS = 0;
const FIRST_MIN = 1 + 2 * SERIES.length;
const FIRST_MAX = FIRST_MIN + LEVELS.length;
export const REPORTED = FIRST_MAX + LEVELS.length;
export const MEASURES = REPORTED + 1;

/** Where each series keeps its measures. `sum` is in thousandths times milliseconds. */
export const LAYOUT = Object.fromEntries(
  SERIES.map(({ name }, index) => [
    name,
    {
      bit: 1 << index,
      heldMs: 1 + 2 * index,
      sum: 2 + 2 * index,
      min: LEVELS.includes(name) ? FIRST_MIN + LEVELS.indexOf(name) : null,
      max: LEVELS.includes(name) ? FIRST_MAX + LEVELS.indexOf(name) : null,
    },
  ]),
);

export const emptyRollup = () =>
  new Float32Array(MEASURES * BUCKETS_PER_DAY)
    .fill(Infinity, FIRST_MIN * BUCKETS_PER_DAY, FIRST_MAX * BUCKETS_PER_DAY)
    .fill(-Infinity, FIRST_MAX * BUCKETS_PER_DAY, REPORTED * BUCKETS_PER_DAY);

/** Totals for `count` spans, one after another. */
export function emptyTotals(count) {
  const totals = new Float64Array(count * MEASURES);
  for (let at = 0; at < totals.length; at += MEASURES) {
    for (let level = 0; level < LEVELS.length; level++) {
      totals[at + FIRST_MIN + level] = Infinity;
      totals[at + FIRST_MAX + level] = -Infinity;
    }
  }
  return totals;
}

/**
 * Adds the rows from `first` up to `end` of MEASURES columns, each `rows` long, to the measures at
 * `totals[at]`. A rollup is such columns, and so are one span's totals, with a single row.
 */
export function addMeasures(totals, at, columns, rows, first, end) {
  for (let measure = 0; measure < MEASURES; measure++) {
    const stop = measure * rows + end;
    let from = measure * rows + first;
    let total = totals[at + measure];
    if (measure < FIRST_MIN) while (from < stop) total += columns[from++];
    else if (measure < FIRST_MAX) while (from < stop) total = Math.min(total, columns[from++]);
    else if (measure < REPORTED) while (from < stop) total = Math.max(total, columns[from++]);
    else while (from < stop) total |= columns[from++];
    totals[at + measure] = total;
  }
}

/** How many of the day's buckets start before `ts`. */
export const bucketsBefore = (ts, dayStart) =>
  Math.max(0, Math.min(BUCKETS_PER_DAY, Math.ceil((ts - dayStart) / BUCKET_MS)));

/*
 * A summary holds the totals of the pieces that the site's midnights cut a UTC day into, so long
 * ranges need not read buckets. Each piece is its first bucket, its end and its measures, as floats.
 * A piece says nothing of the zone that cut it, so it stays true when the site's zone changes.
 * Summaries are stored as base64, since the drivers make a string in half the time of a Buffer.
 */
export const PIECE_HEADER = 2;
export const PIECE_LENGTH = PIECE_HEADER + MEASURES;
const PIECE_BYTES = PIECE_LENGTH * Float32Array.BYTES_PER_ELEMENT;
const MAX_PIECES = 3;

export function encodeSummary(rollup, startAt, timezone) {
  const midnights = periodEdges('day', startAt, startAt + DAY_MS, timezone).slice(1, -1);
  const cuts = [0, ...midnights.map((ts) => bucketsBefore(ts, startAt)), BUCKETS_PER_DAY];
  const pieces = new Float32Array((cuts.length - 1) * PIECE_LENGTH);
  for (let piece = 0; piece < cuts.length - 1; piece++) {
    const [first, end] = cuts.slice(piece);
    const totals = emptyTotals(1);
    addMeasures(totals, 0, rollup, BUCKETS_PER_DAY, first, end);
    pieces.set([first, end, ...totals], piece * PIECE_LENGTH);
  }
  return wrap(new Uint8Array(pieces.buffer)).toString('base64');
}

const storedBytes = Buffer.alloc((MAX_PIECES + 1) * PIECE_BYTES);
const decodedPieces = new Float32Array(MAX_PIECES * PIECE_LENGTH);
const decodedBytes = new Uint8Array(decodedPieces.buffer);

/** The pieces of a stored row, valid until the next call. */
export const decodeSummary = ({ startAt, summary }) =>
  decoding('day totals', startAt, () => {
    const stored = storedBytes.subarray(0, storedBytes.write(summary, 'base64'));
    const body = unwrap(stored, decodedBytes.length);
    const fits = body.length % PIECE_BYTES === 0 && body.length <= decodedBytes.length;
    assertIntact(fits, 'they have the wrong size');
    decodedBytes.set(body);
    return decodedPieces.subarray(0, body.length / Float32Array.BYTES_PER_ELEMENT);
  });

// Floats are packed by their bits. Those of near values are near, so their deltas are short.
export function encodeBuckets(rollup) {
  const bits = new Int32Array(rollup.buffer);
  const columns = Array.from({ length: MEASURES }, (_, measure) => [
    measure,
    bits.subarray(measure * BUCKETS_PER_DAY, (measure + 1) * BUCKETS_PER_DAY),
  ]);
  return packColumns(BUCKETS_PER_DAY, columns);
}

export const decodeBuckets = ({ startAt, buckets }) =>
  decoding('5-minute totals', startAt, () => {
    const { rows, cells } = unpackColumns(buckets);
    const fits = rows === BUCKETS_PER_DAY && cells.length === MEASURES * BUCKETS_PER_DAY;
    assertIntact(fits, 'they have the wrong size');
    return new Float32Array(cells.buffer);
  });
