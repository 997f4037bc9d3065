import { assertIntact, unwrap, wrap } from './envelope.js';

/*
 * Packs equally long columns of 32-bit integers. All numbers are varints, but for `size`:
 *
 *   rows, columns, then for each column:
 *     key, size of the rest in bytes (3 bytes, little-endian),
 *     number of gaps, and for each gap: known rows before it, unknown rows,
 *     first known value, number of deltas, their common divisor, each delta over that divisor.
 *
 * Signed numbers are zigzagged and deltas wrap at 32 bits. After its last delta a column repeats
 * its value, so a constant one takes a few bytes.
 */

export const UNKNOWN = -(2 ** 31);

/** The most rows times columns in one packed value. It bounds what decoding may allocate. */
export const MAX_CELLS = 2 ** 17;

const SIZE_BYTES = 3;
const MAX_BYTES_PER_CELL = 8;
const MAX_BYTES_PER_COLUMN = 32;
const MAX_BODY_BYTES = MAX_CELLS * (MAX_BYTES_PER_CELL + MAX_BYTES_PER_COLUMN);

// Packing is synchronous, so all calls share these. Pages that are never touched cost no memory.
const body = Buffer.alloc(MAX_BODY_BYTES);
const deltas = new Int32Array(MAX_CELLS);

const zigzag = (value) => (value << 1) ^ (value >> 31);
const unzigzag = (value) => (value >>> 1) ^ -(value & 1);

function writeVarint(at, value) {
  while (value & ~0x7f) {
    body[at++] = (value & 0x7f) | 0x80;
    value >>>= 7;
  }
  body[at] = value;
  return at + 1;
}

function commonDivisor(count) {
  let divisor = 0;
  for (let index = 1; index <= count && divisor !== 1; index++) {
    const delta = deltas[index];
    if (delta === 0 || (divisor !== 0 && ((delta % divisor) | 0) === 0)) continue;
    for (let other = delta; other !== 0;) {
      const remainder = (divisor % other) | 0;
      divisor = other;
      other = remainder;
    }
    divisor = Math.abs(divisor) | 0;
  }
  return divisor;
}

function writeGaps(at, values) {
  const runs = [];
  for (let row = 0; ;) {
    const gapStart = values.indexOf(UNKNOWN, row);
    if (gapStart < 0) break;
    runs.push(gapStart - row);
    for (row = gapStart; row < values.length && values[row] === UNKNOWN;) row++;
    runs.push(row - gapStart);
  }
  return runs.reduce(writeVarint, writeVarint(at, runs.length / 2));
}

function writeValues(at, values) {
  let known = 0;
  let previous = 0;
  deltas[0] = 0;
  for (let row = 0; row < values.length; row++) {
    const value = values[row];
    if (value === UNKNOWN) continue;
    deltas[known++] = (value - previous) | 0;
    previous = value;
  }
  let count = Math.max(0, known - 1);
  while (count > 0 && deltas[count] === 0) count--;
  const divisor = commonDivisor(count);
  at = writeVarint(at, zigzag(deltas[0]));
  at = writeVarint(at, count);
  at = writeVarint(at, divisor);
  for (let index = 1; index <= count; index++) {
    at = writeVarint(at, zigzag((deltas[index] / divisor) | 0));
  }
  return at;
}

/** `columns` is a list of `[key, Int32Array]`, each `rows` long. */
export function packColumns(rows, columns, options) {
  if (rows * columns.length > MAX_CELLS) throw new RangeError('Too many values to pack at once');
  let at = writeVarint(writeVarint(0, rows), columns.length);
  for (const [key, values] of columns) {
    const start = writeVarint(at, key) + SIZE_BYTES;
    at = writeValues(writeGaps(start, values), values);
    body.writeUIntLE(at - start, start - SIZE_BYTES, SIZE_BYTES);
  }
  return wrap(body.subarray(0, at), options);
}

class Reader {
  at = 0;

  constructor(bytes) {
    this.bytes = bytes;
  }

  varint() {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      assertIntact(this.at < this.bytes.length && shift < 32, 'a number is cut short');
      const byte = this.bytes[this.at++];
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return value;
    }
  }

  count(most) {
    const value = this.varint();
    assertIntact(value >= 0 && value <= most, 'a count is out of range');
    return value;
  }

  columnEnd() {
    assertIntact(this.at + SIZE_BYTES <= this.bytes.length, 'a column is cut short');
    this.at += SIZE_BYTES;
    return this.at + this.bytes.readUIntLE(this.at - SIZE_BYTES, SIZE_BYTES);
  }

  /** Reads the known values into the first `known` places of `values`. */
  values(values, known) {
    let value = unzigzag(this.varint());
    const count = this.count(Math.max(0, known - 1));
    const divisor = this.varint();
    const { bytes } = this;
    let { at } = this;
    values[0] = value;
    // Reading past the end gives undefined, which ends a number; the caller then sees the overrun.
    for (let index = 1; index <= count; index++) {
      let byte = bytes[at++];
      let delta = byte & 0x7f;
      for (let shift = 7; byte >= 0x80 && shift < 32; shift += 7) {
        byte = bytes[at++];
        delta |= (byte & 0x7f) << shift;
      }
      value = (value + Math.imul(unzigzag(delta), divisor)) | 0;
      values[index] = value;
    }
    values.fill(value, count + 1, known);
    this.at = at;
  }

  column(values) {
    const gaps = [];
    let row = 0;
    let known = values.length;
    for (let left = this.count(values.length); left > 0; left--) {
      const start = row + this.count(values.length - row);
      row = start + this.count(values.length - start);
      known -= row - start;
      gaps.push({ start, end: row });
    }
    this.values(values, known);
    // Moves the known values out to their rows, last run first.
    let runEnd = values.length;
    for (const { start, end } of gaps.reverse()) {
      values.copyWithin(end, known - (runEnd - end), known);
      values.fill(UNKNOWN, start, end);
      known -= runEnd - end;
      runEnd = start;
    }
  }
}

/** `columns` maps each wanted key to its values, which lie one after another in `cells`. */
export function unpackColumns(stored, isWanted = () => true) {
  const reader = new Reader(unwrap(stored, MAX_BODY_BYTES));
  const rows = reader.count(MAX_CELLS);
  assertIntact(rows > 0, 'they have no rows');
  const count = reader.count(MAX_CELLS / rows);
  const cells = new Int32Array(rows * count);
  const columns = new Map();
  for (let index = 0; index < count; index++) {
    const key = reader.varint();
    const end = reader.columnEnd();
    if (isWanted(key)) {
      const values = cells.subarray(index * rows, (index + 1) * rows);
      reader.column(values);
      assertIntact(reader.at === end, 'a column has the wrong size');
      columns.set(key, values);
    }
    reader.at = end;
  }
  assertIntact(reader.at === reader.bytes.length, 'they have the wrong size');
  return { rows, columns, cells };
}

/** A packed column with nothing but its size, which is 0. */
export const NO_COLUMN = Buffer.alloc(SIZE_BYTES);

/** The column that starts at `at`, from its size on. */
export const packedColumnAt = (bytes, at) =>
  bytes.subarray(at, at + SIZE_BYTES + bytes.readUIntLE(at, SIZE_BYTES));

/** Takes a stored value apart without unpacking it. `columns` maps each key to its packed column. */
export function splitColumns(stored) {
  const reader = new Reader(unwrap(stored, MAX_BODY_BYTES));
  const rows = reader.count(MAX_CELLS);
  const columns = new Map();
  for (let left = reader.count(MAX_CELLS); left > 0; left--) {
    const key = reader.varint();
    columns.set(key, reader.bytes.subarray(reader.at, (reader.at = reader.columnEnd())));
  }
  assertIntact(reader.at === reader.bytes.length, 'they have the wrong size');
  return { rows, columns };
}

/** Puts a list of `[key, packed column]` together again. */
export function joinColumns(rows, columns) {
  let at = writeVarint(writeVarint(0, rows), columns.length);
  for (const [key, packed] of columns) {
    at = writeVarint(at, key);
    at += packed.copy(body, at);
  }
  return wrap(body.subarray(0, at));
}
