import { constants, crc32, deflateRawSync, inflateRawSync } from 'node:zlib';

/* Every stored value is: CRC-32 of all that follows, format version, deflated flag, body. */
const FORMAT_VERSION = 1;
const CRC_BYTES = 4;
const HEADER_BYTES = CRC_BYTES + 2;

// Noisy deltas repeat only as runs, so a search for other repeats costs time and saves nothing.
const DEFLATE = { strategy: constants.Z_RLE };

export class DamagedHistoryError extends Error {}

export function assertIntact(condition, problem) {
  if (!condition) throw new DamagedHistoryError(problem);
}

/** Gives what `decode` gives, and adds what was being read to the message of any damage. */
export function decoding(what, startAt, decode) {
  try {
    return decode();
  } catch (error) {
    if (!(error instanceof DamagedHistoryError)) throw error;
    const since = new Date(startAt).toISOString();
    throw new DamagedHistoryError(`The stored ${what} from ${since} are damaged: ${error.message}`);
  }
}

export function wrap(body, { deflate = false } = {}) {
  const content = deflate ? deflateRawSync(body, DEFLATE) : body;
  const stored = Buffer.allocUnsafe(HEADER_BYTES + content.length);
  stored[CRC_BYTES] = FORMAT_VERSION;
  stored[CRC_BYTES + 1] = Number(deflate);
  stored.set(content, HEADER_BYTES);
  stored.writeUInt32LE(crc32(stored.subarray(CRC_BYTES)));
  return stored;
}

export function unwrap(stored, maxBodyBytes) {
  assertIntact(Buffer.isBuffer(stored) && stored.length > HEADER_BYTES, 'they are cut short');
  assertIntact(stored.readUInt32LE() === crc32(stored.subarray(CRC_BYTES)), 'wrong checksum');
  assertIntact(stored[CRC_BYTES] === FORMAT_VERSION, 'unknown format version');
  const content = stored.subarray(HEADER_BYTES);
  if (stored[CRC_BYTES + 1] === 0) return content;
  try {
    return inflateRawSync(content, { maxOutputLength: maxBodyBytes });
  } catch (error) {
    throw new DamagedHistoryError(`they do not inflate (${error.message})`);
  }
}
