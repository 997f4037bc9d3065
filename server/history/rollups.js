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

/** Adds the measures that start at `source[from]`, `stride` apart, to those at `totals[at]`. */
export function addMeasures(totals, at, source, from, stride) {
  let measure = 0;
  for (; measure < FIRST_MIN; measure++) totals[at + measure] += source[from + measure * stride];
  for (; measure < FIRST_MAX; measure++) {
    totals[at + measure] = Math.min(totals[at + measure], source[from + measure * stride]);
  }
  for (; measure < REPORTED; measure++) {
    totals[at + measure] = Math.max(totals[at + measure], source[from + measure * stride]);
  }
  totals[at + REPORTED] |= source[from + REPORTED * stride];
}

/*
 * A summary holds the totals of the pieces that the site's midnights cut a UTC day into, so long
 * ranges need not read buckets. Each piece is its start, its end and its measures, as doubles.
 * A piece says nothing of the zone that cut it, so it stays true when the site's zone changes.
 */
export const PIECE_HEADER = 2;
export const PIECE_LENGTH = PIECE_HEADER + MEASURES;
const PIECE_BYTES = PIECE_LENGTH * Float64Array.BYTES_PER_ELEMENT;
const MAX_PIECES = 3;

export function encodeSummary(rollup, startAt, timezone) {
  const midnights = periodEdges('day', startAt, startAt + DAY_MS, timezone).slice(1, -1);
  const cuts = [startAt, ...midnights, startAt + DAY_MS];
  const pieces = new Float64Array((cuts.length - 1) * PIECE_LENGTH);
  for (let piece = 0, bucket = 0; piece < cuts.length - 1; piece++) {
    const totals = emptyTotals(1);
    for (; startAt + bucket * BUCKET_MS < cuts[piece + 1]; bucket++) {
      addMeasures(totals, 0, rollup, bucket, BUCKETS_PER_DAY);
    }
    pieces.set([cuts[piece], cuts[piece + 1]], piece * PIECE_LENGTH);
    pieces.set(totals, piece * PIECE_LENGTH + PIECE_HEADER);
  }
  return wrap(new Uint8Array(pieces.buffer));
}

const decodedPieces = new Float64Array(MAX_PIECES * PIECE_LENGTH);
const decodedBytes = new Uint8Array(decodedPieces.buffer);

/** The pieces of a stored row, valid until the next call. */
export const decodeSummary = ({ startAt, summary }) =>
  decoding('day totals', startAt, () => {
    const body = unwrap(summary, decodedBytes.length);
    const fits = body.length % PIECE_BYTES === 0 && body.length <= decodedBytes.length;
    assertIntact(fits, 'they have the wrong size');
    decodedBytes.set(body);
    return decodedPieces.subarray(0, body.length / Float64Array.BYTES_PER_ELEMENT);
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
