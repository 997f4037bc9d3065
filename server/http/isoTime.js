/** A stored time as replies give it: ISO 8601 in UTC, or null. */
export const isoTime = (ms) => (ms == null ? null : new Date(ms).toISOString());
