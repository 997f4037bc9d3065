import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { uptime } from 'node:os';

/**
 * The machine's two clocks. `now` is the wall clock, which may be wrong or be set at any moment.
 * `uptime` only ever runs forward, through suspend too, and starts anew when `bootId` changes.
 */
export const machineClock = {
  now: () => Date.now(),
  uptime: () => Math.round(uptime() * 1000),
  // Other systems do not name their boots, so there each run counts as one.
  bootId:
    process.platform === 'linux'
      ? readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim()
      : randomUUID(),
};
