import { FIELDS } from '../../domain/readings.js';
import { EARLIEST_TS } from '../../domain/timing.js';

/*
 * A record is one cleaned report as 32-bit words:
 *
 *   length in words, seconds since EARLIEST_TS, milliseconds | LIVE_FLAG,
 *   then for each device: slot << SLOT_SHIFT | field mask, and one word per set bit of the mask.
 *
 * Bit n of a mask stands for FIELDS[n]. Values are thousandths; unknown ones are left out.
 */
export const HEADER_WORDS = 3;
export const SLOT_SHIFT = 16;
export const MASK_BITS = (1 << SLOT_SHIFT) - 1;
const LIVE_FLAG = 1 << 10;

export const FIELD_INDEXES = new Map(FIELDS.map((field, index) => [field, index]));

const FIELDS_BY_MASK = Array.from({ length: 1 << FIELDS.length }, (_, mask) =>
  FIELDS.filter((_field, index) => mask & (1 << index)),
);

/** The list is shared, so do not change it. */
export const fieldsOfMask = (mask) => FIELDS_BY_MASK[mask];

export const recordTs = (words, at) =>
  EARLIEST_TS + words[at + 1] * 1000 + (words[at + 2] & (LIVE_FLAG - 1));

export const isLiveRecord = (words, at) => (words[at + 2] & LIVE_FLAG) !== 0;

export function writeHeader(words, at, length, ts, live) {
  words[at] = length;
  words[at + 1] = Math.floor((ts - EARLIEST_TS) / 1000);
  words[at + 2] = (ts % 1000) | (live ? LIVE_FLAG : 0);
}

// Allocating an array costs far more than this much memory.
const MIN_WORDS = 1024;
const NO_WORDS = new Int32Array(0);

/** A growing run of words. */
export class WordBuffer {
  words = NO_WORDS;
  length = 0;

  /** Makes room for `count` more words, and returns the array to write them to. */
  reserve(count) {
    if (this.length + count > this.words.length) {
      const grown = new Int32Array(Math.max(MIN_WORDS, this.words.length * 2, this.length + count));
      grown.set(this.words);
      this.words = grown;
    }
    return this.words;
  }

  append(source, from, count) {
    const words = this.reserve(count);
    for (let index = 0; index < count; index++) words[this.length + index] = source[from + index];
    this.length += count;
  }

  /** Forgets the first `count` words, and the memory that they took. */
  drop(count) {
    this.words = this.words.slice(count, this.length);
    this.length -= count;
  }

  view() {
    return this.words.subarray(0, this.length);
  }
}
