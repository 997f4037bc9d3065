import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 10;

/** Polls until `check` gives something truthy, and returns that. */
export async function waitFor(check, { timeoutMs = 30_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${check}`);
    await sleep(POLL_MS);
  }
}
