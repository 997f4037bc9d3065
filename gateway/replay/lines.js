import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { parse } from 'csv-parse/sync';

const SIMPLE_CELL = /^\s*("[^"]*"|[^"]*)\s*$/;

/** One line is one row, so that a stray quote cannot swallow the rows after it. */
export async function* linesOf(file) {
  const input = createReadStream(file, 'utf8');
  try {
    let line = 0;
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      yield { line: ++line, text };
    }
  } finally {
    input.destroy();
  }
}

/** A line's cells, or null if its quotes do not pair up. */
export function cellsOf(text, delimiter) {
  const pieces = text.split(delimiter);
  if (!text.includes('"')) return pieces.map((cell) => cell.trim());
  // A parser costs far more to set up than a line does to split, so it gets only the hard ones.
  if (pieces.every((cell) => SIMPLE_CELL.test(cell))) {
    return pieces.map((cell) => cell.replaceAll('"', '').trim());
  }
  try {
    const options = { delimiter, bom: true, relax_quotes: true, trim: delimiter !== '\t' };
    return parse(text, options)[0].map((cell) => cell.trim());
  } catch {
    return null;
  }
}
