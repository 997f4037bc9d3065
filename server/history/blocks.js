import { floorTo } from '../../domain/localTime.js';
import { FIELDS } from '../../domain/readings.js';
import { HOUR_MS } from '../../domain/timing.js';
import { HEADER_WORDS, MASK_BITS, recordTs, SLOT_SHIFT } from '../ingest/records.js';
import { MAX_CELLS, packColumns, UNKNOWN, unpackColumns } from './columns.js';
import { assertIntact, decoding } from './envelope.js';

/*
 * A block is `{ times, columns }`: a site's reports in time order, with one Int32Array of
 * thousandths for each field of each device. It never crosses a UTC hour.
 */

// An hour of unusually frequent or wide reports is split, so that reopening a block stays cheap.
const MAX_ROWS = 1024;
const FIELD_BITS = 4;
export const TIME_KEY = 0;

export const EMPTY_BLOCK = { times: new Float64Array(0), columns: new Map() };

const keyOf = (slot, fieldIndex) => (slot << FIELD_BITS) + fieldIndex + 1;

export const columnKey = (device, field) => keyOf(device.slot, FIELDS.indexOf(field));

/** How many of the ascending `times` lie before `ts`. */
export function countBefore(times, ts) {
  let low = 0;
  for (let high = times.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (times[middle] < ts) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Indexes a run of records in time order. Of those with one time, the first to arrive is kept. */
export function sortRecords(words) {
  let offsets = [];
  let inOrder = true;
  for (let at = 0, previous = 0; at < words.length; at += words[at]) {
    const ts = recordTs(words, at);
    inOrder &&= ts > previous;
    previous = ts;
    offsets.push(at);
  }
  if (!inOrder) {
    offsets = offsets
      .sort((a, b) => recordTs(words, a) - recordTs(words, b))
      .filter((at, index, all) => !index || recordTs(words, at) > recordTs(words, all[index - 1]));
  }
  const times = new Float64Array(offsets.length);
  for (let index = 0; index < offsets.length; index++)
    times[index] = recordTs(words, offsets[index]);
  return { words, offsets, times };
}

/** The sorted records from `from` up to, but excluding, `to`. */
export function recordsBetween({ words, offsets, times }, from, to) {
  const [first, end] = [countBefore(times, from), countBefore(times, to)];
  return { words, offsets: offsets.slice(first, end), times: times.subarray(first, end) };
}

/** Interleaves two runs of times. `newRows` is -1 for a new time that is already there. */
function mergeTimes(oldTimes, newTimes) {
  const times = new Float64Array(oldTimes.length + newTimes.length);
  const unmoved = countBefore(oldTimes, newTimes[0]);
  const movedRows = [];
  const newRows = [];
  times.set(oldTimes);
  let rows = unmoved;
  for (let old = unmoved; old < oldTimes.length || newRows.length < newTimes.length; rows++) {
    const oldTs = old < oldTimes.length ? oldTimes[old] : Infinity;
    const newTs = newRows.length < newTimes.length ? newTimes[newRows.length] : Infinity;
    times[rows] = Math.min(oldTs, newTs);
    if (newTs <= oldTs) newRows.push(newTs === oldTs ? -1 : rows);
    if (oldTs <= newTs) {
      movedRows.push(rows);
      old++;
    }
  }
  return { times: times.subarray(0, rows), unmoved, movedRows, newRows };
}

function widenColumns(columns, rows, unmoved, movedRows) {
  const cells = new Int32Array(rows * columns.size).fill(UNKNOWN);
  const widened = new Map();
  for (const [key, oldValues] of columns) {
    const values = cells.subarray(widened.size * rows, (widened.size + 1) * rows);
    values.set(oldValues.subarray(0, unmoved));
    for (let index = 0; index < movedRows.length; index++) {
      values[movedRows[index]] = oldValues[unmoved + index];
    }
    widened.set(key, values);
  }
  return widened;
}

function copyRecords({ words, offsets }, newRows, rows, columns) {
  // An array is several times faster to look up than the map.
  const byKey = [];
  const open = (key) => {
    if (!columns.has(key)) columns.set(key, new Int32Array(rows).fill(UNKNOWN));
    return (byKey[key] = columns.get(key));
  };
  for (let index = 0; index < offsets.length; index++) {
    const row = newRows[index];
    if (row < 0) continue;
    const end = offsets[index] + words[offsets[index]];
    for (let at = offsets[index] + HEADER_WORDS; at < end;) {
      const head = words[at++];
      for (let mask = head & MASK_BITS; mask !== 0; mask &= mask - 1) {
        const key = keyOf(head >>> SLOT_SHIFT, 31 - Math.clz32(mask & -mask));
        (byKey[key] ?? open(key))[row] = words[at++];
      }
    }
  }
}

/** The block with these sorted records added, or the same block if it has them all. */
export function withRecords(block, records) {
  const { times, unmoved, movedRows, newRows } = mergeTimes(block.times, records.times);
  if (times.length === block.times.length) return block;
  const columns = widenColumns(block.columns, times.length, unmoved, movedRows);
  copyRecords(records, newRows, times.length, columns);
  return { times, columns };
}

function packRows({ times, columns }, startAt, first, end) {
  // Intervals, so that a steady rhythm packs to almost nothing.
  const intervals = new Int32Array(end - first);
  for (let row = first; row < end; row++) {
    intervals[row - first] = times[row] - (row === first ? startAt : times[row - 1]);
  }
  const packed = [[TIME_KEY, intervals]];
  for (const [key, values] of columns) packed.push([key, values.subarray(first, end)]);
  return { startAt, readings: packColumns(end - first, packed, { deflate: true }) };
}

/** The rows to store for a block: one, unless it has outgrown the limits. */
export function encodeBlock(block, startAt) {
  const rows = block.times.length;
  const mostRows = Math.min(MAX_ROWS, Math.floor(MAX_CELLS / (block.columns.size + 1)));
  const rowsEach = Math.ceil(rows / Math.ceil(rows / mostRows));
  const stored = [];
  for (let first = 0; first < rows; first += rowsEach) {
    const end = Math.min(rows, first + rowsEach);
    stored.push(packRows(block, first === 0 ? startAt : block.times[first], first, end));
  }
  return stored;
}

/** Decodes a stored row. With `keys`, a Set of column keys, the other columns are skipped. */
export const decodeBlock = ({ startAt, readings }, keys) =>
  decoding('readings', startAt, () => {
    const isWanted = (key) => key === TIME_KEY || !keys || keys.has(key);
    const { rows, columns } = unpackColumns(readings, isWanted);
    const intervals = columns.get(TIME_KEY);
    assertIntact(columns.delete(TIME_KEY), 'they have no times');
    const times = new Float64Array(rows);
    for (let row = 0, ts = startAt; row < rows; row++) {
      assertIntact(intervals[row] >= (row === 0 ? 0 : 1), 'their times are out of order');
      times[row] = ts += intervals[row];
    }
    assertIntact(times[rows - 1] < floorTo(startAt, HOUR_MS) + HOUR_MS, 'they leave their hour');
    return { times, columns };
  });
