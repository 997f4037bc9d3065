import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../domain/timing.js';
import { archivedBlocks, packArchive } from './archive.js';
import { decodeBlock, encodeBlock } from './blocks.js';
import { UNKNOWN } from './columns.js';

const DAY_START = Date.UTC(2026, 0, 10);
const KEYS = [1, 5, 127, 128, 1025, 20_000];

const value = fc.oneof(fc.constant(UNKNOWN), fc.integer());
const hour = fc.record({
  rows: fc.constantFrom(1, 127, 128, 1500),
  keys: fc.shuffledSubarray(KEYS),
  values: fc.array(value, { minLength: 1 }),
});

function storedBlocks({ rows, keys, values }, index) {
  const startAt = DAY_START + 2 * index * HOUR_MS;
  const times = Float64Array.from({ length: rows }, (_, row) => startAt + 7 + row * 2000);
  const column = (key) => Int32Array.from(times, (_, row) => values[(row + key) % values.length]);
  return encodeBlock({ times, columns: new Map(keys.map((key) => [key, column(key)])) }, startAt);
}

test('an archive gives back its blocks, whole or with only the wanted columns', async () => {
  const hours = fc.array(hour, { minLength: 1, maxLength: 12 });
  const wanted = fc.option(
    fc.subarray(KEYS).map((keys) => new Set(keys)),
    { nil: undefined },
  );
  const property = fc.asyncProperty(hours, wanted, async (day, keys) => {
    const blocks = day.flatMap(storedBlocks);
    const archive = { startAt: DAY_START, readings: await packArchive(DAY_START, blocks) };
    assert.deepEqual(
      archivedBlocks(archive, keys).map((row) => [row.startAt, decodeBlock(row)]),
      blocks.map((row) => [row.startAt, decodeBlock(row, keys)]),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
