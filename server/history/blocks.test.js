import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { HOUR_MS } from '../../domain/timing.js';
import { createSimulatedSite } from '../../gateway/simulator/site.js';
import { toRecords } from '../../testing/records.js';
import { decodeBlock, EMPTY_BLOCK, encodeBlock, sortRecords, withRecords } from './blocks.js';
import { MAX_CELLS, packColumns, UNKNOWN, unpackColumns } from './columns.js';
import { DamagedHistoryError, unwrap, wrap } from './envelope.js';
import { decodeBuckets, decodeSummary, emptyRollup, encodeBuckets } from './rollups.js';

const startAt = Date.UTC(2026, 5, 1, 12);

const blockOf = (reports) => withRecords(EMPTY_BLOCK, sortRecords(toRecords(reports)));

function simulatedBlock(rows) {
  const simulator = createSimulatedSite();
  const times = Array.from({ length: rows }, (_, row) => startAt + row * 5000);
  return blockOf(times.map((ts, row) => ({ ts, points: row % 9 ? simulator.step(ts) : [] })));
}

const [{ readings: sound }] = encodeBlock(simulatedBlock(40), startAt);

const withChecksum = (stored) => {
  stored.writeUInt32LE(crc32(stored.subarray(4)));
  return stored;
};

const damage = fc.record({
  edits: fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })), { minLength: 1 }),
  cut: fc.oneof(fc.constant(0), fc.nat(50)),
});

function damaged(bytes, { edits, cut }) {
  const copy = Buffer.from(bytes.subarray(0, bytes.length - cut));
  for (const [place, bits] of edits) copy[place % copy.length] ^= bits;
  return copy;
}

test('any columns of 32-bit integers come back as they were packed', () => {
  const extreme = fc.constantFrom(UNKNOWN, UNKNOWN + 1, 2 ** 31 - 1, 2 ** 30, -(2 ** 30), 0);
  const cell = fc.oneof(
    extreme,
    fc.integer(),
    fc.nat(3).map((value) => value * 100),
  );
  const tables = fc
    .integer({ min: 1, max: 12 })
    .chain((rows) =>
      fc.array(fc.array(cell, { minLength: rows, maxLength: rows }), { minLength: 1 }),
    );
  const property = fc.property(tables, fc.boolean(), (table, deflate) => {
    const columns = table.map((values, key) => [key * 1000, Int32Array.from(values)]);
    const unpacked = unpackColumns(packColumns(table[0].length, columns, { deflate }));
    assert.deepEqual([...unpacked.columns], columns);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an hour of simulated readings comes back exactly, from under 3 bytes a device point', () => {
  const block = simulatedBlock(720);
  const [row, ...others] = encodeBlock(block, startAt);
  assert.deepEqual(decodeBlock(row), block);
  assert.deepEqual(others, []);
  assert.ok(row.readings.length < 3 * 4 * 720);
});

test('a block written in format 1 stays readable', () => {
  const readings = Buffer.from(
    'TyMriwEBY2Zh4GBgYLjAz8R4wI6PlZ2BgeHEZTbGFEY2DgYGRkbG9daMKUyCnAwMjEyMS4QZzzExAgA=',
    'base64',
  );
  const expected = blockOf([
    { ts: startAt + 1000, points: [{ socPct: 54.5, tempC: -3.8 }, { pvKw: 1.234 }] },
    { ts: startAt + 6000, points: [{ socPct: 54.4 }, { pvKw: 0.9 }] },
    { ts: startAt + 11_007, points: [{ socPct: 54.4, tempC: -3.7 }] },
  ]);
  assert.deepEqual(decodeBlock({ startAt, readings }), expected);
});

test('an hour of very frequent or very wide reports is split', () => {
  const wide = Array(64).fill({ pvKw: 1, loadKw: 2, socPct: 3, tempC: 4, voltageV: 5 });
  for (const [rows, points] of [
    [3600, [{ pvKw: 1 }]],
    [720, wide],
  ]) {
    const times = Array.from({ length: rows }, (_, row) => startAt + (row * HOUR_MS) / rows);
    const stored = encodeBlock(blockOf(times.map((ts) => ({ ts, points }))), startAt);
    assert.ok(stored.length > 1);
    assert.deepEqual(
      stored.flatMap((row) => [...decodeBlock(row).times]),
      times,
    );
  }
});

test('damage to a stored block is noticed, and the error names its hour', () => {
  const property = fc.property(damage, (harm) => {
    const readings = damaged(sound, harm);
    fc.pre(!readings.equals(sound));
    assert.throws(() => decodeBlock({ startAt, readings }), /2026-06-01T12:00:00.000Z are damaged/);
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});

test('damage under a sound checksum gives that error or bounded data, and nothing else', () => {
  const buckets = encodeBuckets(emptyRollup().map((_, at) => at % 7));
  const stored = fc.oneof(
    damage.map((harm) => withChecksum(damaged(sound, harm))),
    damage.map((harm) => wrap(damaged(unwrap(sound, 1e6), harm))),
    damage.map((harm) => withChecksum(damaged(buckets, harm))),
    fc.uint8Array({ maxLength: 40 }).map((bytes) => wrap(bytes)),
  );
  const property = fc.property(stored, (bytes) => {
    const row = { startAt, readings: bytes, buckets: bytes, summary: bytes.toString('base64') };
    for (const decode of [decodeBlock, decodeBuckets, decodeSummary]) {
      try {
        const decoded = decode(row);
        assert.ok((decoded.length ?? decoded.times.length * decoded.columns.size) <= MAX_CELLS);
      } catch (error) {
        if (!(error instanceof DamagedHistoryError)) throw error;
      }
    }
  });
  fc.assert(property, { seed: 3, numRuns: 5000 });
});

test('a block that claims a huge size or another version is refused', () => {
  const otherVersion = Buffer.from(sound).fill(2, 4, 5);
  for (const [readings, problem] of [
    [wrap(Buffer.alloc(16e6), { deflate: true }), /do not inflate/],
    [wrap(Buffer.from([0xff, 0xff, 0xff, 0x7f, 0x7f])), /count is out of range/],
    [withChecksum(otherVersion), /unknown format version/],
  ]) {
    assert.throws(() => decodeBlock({ startAt, readings }), problem);
  }
});
