import { MINUTE_MS } from '../../domain/timing.js';

export const MAX_MESSAGES_PER_MINUTE = 15_000;

/** Counts a gateway's message, over its socket or HTTP, and tells whether it is one too many. */
export function isFlooding({ floodWindow }, now) {
  if (now - floodWindow.since >= MINUTE_MS) {
    floodWindow.since = now;
    floodWindow.messages = 0;
  }
  return ++floodWindow.messages > MAX_MESSAGES_PER_MINUTE;
}
