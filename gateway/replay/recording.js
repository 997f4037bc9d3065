import { stat } from 'node:fs/promises';
import { FIELDS } from '../../domain/readings.js';
import { namesUnits, readHeader } from './columns.js';
import { cellsOf, linesOf } from './lines.js';
import { decimalMarkIn, isUnknown, readNumber } from './numbers.js';
import { RowProblem } from './problems.js';
import { createTimeReader, dateOrderIn } from './times.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const SUMMARY = /^((grand )?totals?|sum|average|mean|min|max):?$/i;

async function findHeader(file) {
  for await (const { line, text } of linesOf(file)) {
    for (const delimiter of DELIMITERS) {
      const header = readHeader(cellsOf(text, delimiter) ?? []);
      if (header) return { ...header, delimiter, line };
    }
    if (line === HEADER_WITHIN_LINES) break;
  }
  throw new Error(
    `${file} has no header row. It must be CSV in UTF-8, with a ts column and ` +
      `one or more of ${FIELDS.join(', ')}.`,
  );
}

/** Whether a row is blank, the header again, or a spreadsheet's total. */
const holdsNoReadings = (cells, header) =>
  cells.every((cell) => cell === '') ||
  cells.every((cell, index) => cell === header.cells[index]) ||
  SUMMARY.test(cells[0]);

async function* rowsOf(file, header) {
  for await (const { line, text } of linesOf(file)) {
    if (line <= header.line || text.startsWith('#')) continue;
    const cells = cellsOf(text, header.delimiter);
    if (line === header.line + 1 && cells && namesUnits(cells, header, `${file} line ${line}`))
      continue;
    if (!cells || !holdsNoReadings(cells, header)) yield { line, cells };
  }
}

const timeTextOf = (cells, header) => header.timeIndexes.map((index) => cells[index]).join(' ');

function shapeProblem(cells, { width }) {
  if (!cells) return 'a quote is not closed';
  const isCut = cells.length < width;
  if (!isCut && !cells.slice(width).some(Boolean)) return null;
  return `it has ${cells.length} cell(s), but the header has ${width}`;
}

/** A first pass, for what only the whole file can tell. */
async function survey(file, header) {
  const found = { rowCount: 0, fields: new Set(), decimalMarks: new Set(), dateOrders: new Set() };
  for await (const { cells } of rowsOf(file, header)) {
    found.rowCount += 1;
    if (shapeProblem(cells, header)) continue;
    const dateOrder = dateOrderIn(timeTextOf(cells, header));
    if (dateOrder) found.dateOrders.add(dateOrder);
    for (const column of header.readings) {
      if (isUnknown(cells[column.index])) continue;
      found.fields.add(column.field);
      const mark = decimalMarkIn(cells[column.index], column);
      if (mark) found.decimalMarks.add(mark);
    }
  }
  return found;
}

/**
 * Opens a CSV recording. `rows()` streams `{line, ts, values}`, or `{line, problem}` for a row
 * that cannot be read. What would spoil every row throws instead, before the first is given.
 */
export async function openRecording(file, { timezone, dateOrder, decimal } = {}) {
  if (!(await stat(file)).isFile()) throw new Error(`${file} is not a regular file.`);
  const header = await findHeader(file);
  const twice = header.readings.find(
    ({ field }, position) => header.readings.findIndex((other) => other.field === field) < position,
  );
  if (twice) throw new Error(`${file} line ${header.line}: two columns give ${twice.field}.`);

  const { rowCount, fields, decimalMarks, dateOrders } = await survey(file, header);
  if (rowCount === 0) throw new Error(`${file} has a header but no rows.`);
  if (header.delimiter === ',' && decimalMarks.size === 0) decimalMarks.add('.');
  const readTime = createTimeReader({
    timezone,
    dateOrder: dateOrder ?? (dateOrders.size === 1 ? [...dateOrders][0] : null),
  });

  function readRow(cells) {
    const problem = shapeProblem(cells, header);
    if (problem) throw new RowProblem(problem);
    const ts = readTime(timeTextOf(cells, header));
    const values = {};
    for (const column of header.readings) {
      values[column.field] = readNumber(cells[column.index], column, { decimalMarks, decimal });
    }
    return { ts, values };
  }

  async function* rows() {
    let anyRead = false;
    for await (const { line, cells } of rowsOf(file, header)) {
      try {
        yield { line, ...readRow(cells) };
        anyRead = true;
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        if (error.needsOption && !anyRead)
          throw new Error(`${file} line ${line}: ${error.message}.`);
        yield { line, problem: error.message };
      }
    }
  }

  return { rowCount, fields: [...fields], ignoredColumns: header.ignored, rows };
}
