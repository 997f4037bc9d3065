import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '../../domain/timing.js';
import { TIME_KEY } from './blocks.js';
import { joinColumns, NO_COLUMN, packedColumnAt, splitColumns } from './columns.js';
import { DamagedHistoryError, decoding, unwrap, wrap } from './envelope.js';

/*
 * An archive holds the blocks of one UTC day, regrouped by column. A column deflates better among
 * its own kind, one large row wastes no part of a page, and a read inflates only what it wants.
 *
 *   archive: wrapped, not deflated: the contents, then a stream for each key
 *   each of those: key (4 bytes), size (4 bytes), wrapped and deflated bytes
 *   contents: for each block, milliseconds into the day (4 bytes) and rows (4 bytes)
 *   stream: for each block, its column as columns.js packs it after the key; size 0 if it has none
 *
 * Numbers are little-endian.
 */

const WORD_BYTES = 4;
const PAIR_BYTES = 2 * WORD_BYTES;
const MAX_INFLATED_BYTES = 64 * 1024 * 1024;

function pair(first, second) {
  const bytes = Buffer.allocUnsafe(PAIR_BYTES);
  bytes.writeUInt32LE(second, bytes.writeUInt32LE(first));
  return bytes;
}

const pairAt = (bytes, at) => [bytes.readUInt32LE(at), bytes.readUInt32LE(at + WORD_BYTES)];

/** Packs a day's stored blocks, which are in time order. Other work gets its turn on the way. */
export async function packArchive(dayStart, storedBlocks) {
  const blocks = [];
  for (const { startAt, readings } of storedBlocks) {
    blocks.push({ startAt, ...decoding('readings', startAt, () => splitColumns(readings)) });
    await nextTurn();
  }
  const parts = [];
  function addPart(key, pieces) {
    const stored = wrap(Buffer.concat(pieces), { deflate: true });
    parts.push(pair(key, stored.length), stored);
  }
  const contents = blocks.map(({ startAt, rows }) => pair(startAt - dayStart, rows));
  addPart(0, contents);
  for (const key of new Set(blocks.flatMap(({ columns }) => [...columns.keys()]))) {
    const stream = blocks.map(({ columns }) => columns.get(key) ?? NO_COLUMN);
    addPart(key, stream);
    await nextTurn();
  }
  return wrap(Buffer.concat(parts));
}

function inflateParts(readings, keys) {
  const body = unwrap(readings, MAX_INFLATED_BYTES);
  const parts = [];
  for (let at = 0; at < body.length;) {
    const [key, size] = pairAt(body, at);
    const stored = body.subarray(at + PAIR_BYTES, (at += PAIR_BYTES + size));
    if (parts.length > 0 && key !== TIME_KEY && keys?.has(key) === false) continue;
    parts.push({ key, bytes: unwrap(stored, MAX_INFLATED_BYTES), at: 0 });
  }
  return parts;
}

function unpackArchive({ startAt, readings }, keys) {
  const [{ bytes: contents }, ...streams] = inflateParts(readings, keys);
  return Array.from({ length: contents.length / PAIR_BYTES }, (_, index) => {
    const [offset, rows] = pairAt(contents, index * PAIR_BYTES);
    const columns = streams.flatMap((stream) => {
      const column = packedColumnAt(stream.bytes, stream.at);
      stream.at += column.length;
      return column.length > NO_COLUMN.length ? [[stream.key, column]] : [];
    });
    return { startAt: startAt + offset, readings: joinColumns(rows, columns) };
  });
}

/**
 * An archive's blocks as they were stored. With `keys`, they lack the other columns. A damaged
 * archive gives 24 damaged hours, which readers and sealing know how to treat.
 */
export function archivedBlocks(archive, keys) {
  try {
    return unpackArchive(archive, keys);
  } catch (error) {
    if (!(error instanceof DamagedHistoryError)) throw error;
    return Array.from({ length: DAY_MS / HOUR_MS }, (_, hour) => ({
      startAt: archive.startAt + hour * HOUR_MS,
      readings: Buffer.alloc(0),
    }));
  }
}

/** In time order. A late report stores its block anew, and that one replaces the archived one. */
export function newestBlocks(archived, stored) {
  const byStart = new Map([...archived, ...stored].map((row) => [row.startAt, row]));
  return [...byStart.values()].sort((a, b) => a.startAt - b.startAt);
}
