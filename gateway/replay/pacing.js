import { setTimeout as sleep } from 'node:timers/promises';
import { isDoubtful } from '../../domain/readings.js';
import { MINUTE_MS, REPORT_INTERVAL_MS } from '../../domain/timing.js';

const LONGEST_HOLD_MS = 15 * MINUTE_MS;

// The server believes a telltale value the second time, so a one-row glitch is not repeated.
function heldValues(values, before) {
  const held = { ...values };
  for (const field of ['socPct', 'tempC']) {
    if (isDoubtful(field, values[field], before?.[field] ?? null)) held[field] = null;
  }
  return held;
}

/**
 * Plays rows in real time, `speed` times as fast. Between rows the last one is repeated at a
 * gateway's usual rate, so that the site stays online. A real gap in the recording stays silent.
 */
export function createPacer({ speed, send, signal, intervalMs = REPORT_INTERVAL_MS }) {
  let last = null;
  return async ({ ts, values }) => {
    if (last && ts <= last.ts) return;
    const dueAt = last ? last.dueAt + (ts - last.ts) / speed : performance.now();
    const holds = last && ts - last.ts <= LONGEST_HOLD_MS;
    while (holds && dueAt - performance.now() > intervalMs * 1.2) {
      await sleep(intervalMs, null, { signal });
      send(last.held);
    }
    if (dueAt > performance.now()) await sleep(dueAt - performance.now(), null, { signal });
    send(values);
    last = { ts, dueAt, values, held: heldValues(values, last?.values) };
  };
}
