import { RowProblem } from './problems.js';

// What loggers and spreadsheets write for no value, including errors such as #DIV/0!.
const UNKNOWN =
  /^(|-+|–|—|null|none|nan|[-+]?inf(inity)?|#?n\/?a|#[a-z/0]+[!?]|unknown|unavailable)$/i;
const PLAIN = /^-?\d{1,15}(\.\d+)?$/;
const NUMBER = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;
const GROUPED = /^[-+]?\d{1,3}([ .,'’])\d{3}(\1\d{3})*(?!\1)([.,]\d+)?$/;
// A spreadsheet's accounting formats: (1.5) and 1.5- are both -1.5.
const NEGATIVE = /^\((.+)\)$|^(.+)-$/;
// 1,234 and 1.234 are a little over one, or over a thousand, depending on who wrote them.
const AMBIGUOUS = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/;

export const isUnknown = (cell) => UNKNOWN.test(cell);

function bare(cell, unit) {
  if (NUMBER.test(cell)) return cell;
  const text = cell.normalize('NFKC').toLowerCase().replace('−', '-');
  const number = text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text;
  return number.replace(NEGATIVE, '-$1$2');
}

/** The decimal mark that a cell proves its file to use, if it does. */
export function decimalMarkIn(cell, { unit }) {
  const text = bare(cell, unit);
  return NUMBER.test(text) && !AMBIGUOUS.test(text) ? text.match(/[.,]/)?.[0] : undefined;
}

/** `decimalMarks` are those that the file uses; `decimal` is one that the user has stated. */
export function readNumber(cell, { heading, unit, divisor }, { decimalMarks, decimal }) {
  if (PLAIN.test(cell) && (decimal ? decimal === '.' : decimalMarks.has('.')))
    return cell / divisor;
  if (isUnknown(cell)) return null;
  let text = bare(cell, unit);
  const mark = text.match(AMBIGUOUS)?.[1];
  if (mark && !decimal && !decimalMarks.has(mark)) {
    throw new RowProblem(
      `${heading} is "${cell}", which could be a fraction or thousands. ` +
        'State the decimal mark with --decimal "." or --decimal ","',
      { needsOption: decimalMarks.size === 0 },
    );
  }
  const isGrouped = mark ? decimal && mark !== decimal : !NUMBER.test(text) && GROUPED.test(text);
  if (isGrouped) text = text.replaceAll(text.match(GROUPED)[1], '');
  const value = Number(text.replace(',', '.'));
  if (NUMBER.test(text) && Number.isFinite(value)) return value / divisor;
  throw new RowProblem(`${heading} is "${cell}", which is not a number`);
}
