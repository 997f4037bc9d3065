import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPacer } from './pacing.js';

test('live play holds a row until the next, but not a glitch or a real gap', async () => {
  const sent = [];
  const pace = createPacer({ speed: 300, intervalMs: 10, send: ({ socPct }) => sent.push(socPct) });
  for (const [minute, socPct] of [
    [0, 64],
    [2, 0],
    [4, 63],
    [20, 50],
  ]) {
    await pace({ ts: minute * 60_000, values: { socPct } });
  }
  assert.match(sent.map(String).join(' '), /^64( 64)+ 0( null)+ 63 50$/);
});
