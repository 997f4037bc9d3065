import { FIELDS, toThousandths } from '../domain/readings.js';
import { HEADER_WORDS, SLOT_SHIFT, writeHeader } from '../server/ingest/records.js';

/** Reports as the records that ingest seals. Each is `{ ts, points }`, with points by slot. */
export function toRecords(reports) {
  const words = [];
  for (const { ts, points } of reports) {
    const start = words.length;
    words.length += HEADER_WORDS;
    points.forEach((point, slot) => {
      const head = words.push(slot << SLOT_SHIFT) - 1;
      FIELDS.forEach((field, index) => {
        if (point[field] == null) return;
        words[head] |= 1 << index;
        words.push(toThousandths(point[field]));
      });
    });
    writeHeader(words, start, words.length - start, ts, false);
  }
  return Int32Array.from(words);
}
