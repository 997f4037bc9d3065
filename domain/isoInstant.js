const ISO_INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/i;

/** Milliseconds since 1970 for an ISO 8601 time with an offset, or NaN for anything else. */
export function parseInstant(text) {
  if (typeof text !== 'string' || !ISO_INSTANT.test(text)) return NaN;
  // Date.parse rolls 30 February over into March.
  const day = Number(text.slice(8, 10));
  if (day > 28 && new Date(text.slice(0, 10)).getUTCDate() !== day) return NaN;
  return Date.parse(text);
}
