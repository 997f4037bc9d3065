const power = (field, ...names) =>
  names.flatMap((name) => [
    [`${name}kw`, { field, unit: 'kw', divisor: 1 }],
    [`${name}w`, { field, unit: 'w', divisor: 1000 }],
  ]);

const plain = (field, unit, ...names) => names.map((name) => [name, { field, unit, divisor: 1 }]);

// Headings in lower case, without spaces or punctuation. A power must name its unit.
const READINGS = new Map([
  ...power('pvKw', 'pv', 'pvpower', 'solar'),
  ...power('loadKw', 'load', 'loadpower'),
  ...power('gridKw', 'grid', 'gridpower'),
  ...power('batteryKw', 'battery', 'batterypower'),
  ...power('genKw', 'gen', 'generator'),
  ...plain('socPct', '%', 'socpct', 'soc', 'batterysoc', 'stateofcharge'),
  ...plain('tempC', '°c', 'tempc', 'temperaturec'),
  ...plain('voltageV', 'v', 'voltagev', 'voltage'),
  ...plain('currentA', 'a', 'currenta', 'current'),
]);

const UNIT_WORDS = { '%': ['pct', 'percent'], '°c': ['degc'] };

const TIME_HEADINGS = ['ts', 'timestamp', 'datetime', 'date', 'time'];

const simplified = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** The layout that these cells give if they are a header, or null. */
export function readHeader(cells) {
  const names = cells.map(simplified);
  const found = TIME_HEADINGS.filter((name) => names.includes(name));
  const timeNames = found[0] === 'date' ? found : found.slice(0, 1);
  const timeIndexes = timeNames.map((name) => names.indexOf(name));
  const readings = names.flatMap((name, index) =>
    READINGS.has(name) ? [{ ...READINGS.get(name), index, heading: cells[index] }] : [],
  );
  if (timeIndexes.length === 0 || readings.length === 0) return null;

  const used = [...timeIndexes, ...readings.map(({ index }) => index)];
  return {
    cells,
    timeIndexes,
    readings,
    width: cells.findLastIndex(Boolean) + 1,
    ignored: cells.filter((cell, index) => cell && !used.includes(index)),
  };
}

/** Whether the row under a header only names units. Throws if one contradicts its heading. */
export function namesUnits(cells, { readings }, where) {
  if (cells.some((cell) => /\d/.test(cell))) return false;
  for (const { index, heading, unit } of readings) {
    const named = simplified(cells[index] ?? '');
    if (['', simplified(unit), ...(UNIT_WORDS[unit] ?? [])].includes(named)) continue;
    throw new Error(
      `${where} gives "${cells[index]}" as the unit of ${heading}. ` +
        'Make the heading name the true unit, and delete this row.',
    );
  }
  return true;
}
