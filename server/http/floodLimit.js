import { MINUTE_MS } from '../../domain/timing.js';

export const MAX_MESSAGES_PER_MINUTE = 15_000;

export const newFloodWindow = () => ({ since: 0, messages: 0 });

/** Counts a message from a site's gateway or a viewer, and tells whether it is one too many. */
export function isFlooding({ floodWindow }, now) {
  if (now - floodWindow.since >= MINUTE_MS) {
    floodWindow.since = now;
    floodWindow.messages = 0;
  }
  return ++floodWindow.messages > MAX_MESSAGES_PER_MINUTE;
}
