/** What an unknown value looks like. It is never shown as 0. */
export const DASH = '–';

const formats = new Map();

/** "1,234.5", with a true minus sign and never "−0.0". */
export function numberText(value, decimals = 0) {
  if (!Number.isFinite(value)) return DASH;
  if (!formats.has(decimals)) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formats.set(decimals, new Intl.NumberFormat('en', digits));
  }
  const size = formats.get(decimals).format(Math.abs(value));
  return value < 0 && /[1-9]/.test(size) ? `−${size}` : size;
}

// The …Parts functions give `{ value, unit }`, to spread into a Figure. The …Text ones join them.
const parts = (value, decimals, unit) => ({
  value: numberText(value, decimals),
  unit: Number.isFinite(value) ? unit : '',
});

export const joinParts = ({ value, unit }) =>
  unit === '%' || !unit ? `${value}${unit ?? ''}` : `${value} ${unit}`;

function kiloDecimals(size) {
  if (size >= 99.95) return 0;
  // A cabin's 40 W must not read as nothing.
  return size >= 0.005 && size < 0.095 ? 2 : 1;
}

/** `units` is the user's choice, 'kW' or 'W'. */
export function powerParts(kw, units = 'kW') {
  if (units === 'W') return parts(kw == null ? null : kw * 1000, 0, 'W');
  return parts(kw, kiloDecimals(Math.abs(kw)), 'kW');
}

export function energyParts(kwh, units = 'kW') {
  const { value, unit } = powerParts(kwh, units);
  return { value, unit: unit && `${unit}h` };
}

export const percentParts = (value) => parts(value, 0, '%');

const UNITS = { socPct: '%', tempC: '°C', voltageV: 'V', currentA: 'A' };

/**
 * Any telemetry field by name. Charge and temperature keep a decimal only if they have one, so
 * that 19.6% never reads as 20% beside a threshold of 20.
 */
export function readingParts(field, value, units) {
  if (field.endsWith('Kw')) return powerParts(value, units);
  const isWhole = ['socPct', 'tempC'].includes(field) && Math.round(value * 10) % 10 === 0;
  return parts(value, isWhole ? 0 : 1, UNITS[field]);
}

export const powerText = (kw, units) => joinParts(powerParts(kw, units));
export const energyText = (kwh, units) => joinParts(energyParts(kwh, units));
export const percentText = (value) => joinParts(percentParts(value));
export const fieldText = (field, value, units) => joinParts(readingParts(field, value, units));

export function moneyText(amount, currency) {
  if (!Number.isFinite(amount)) return DASH;
  if (!currency) return numberText(amount, 2);
  return new Intl.NumberFormat('en', { style: 'currency', currency }).format(amount);
}

/** "1 battery", "3 batteries". */
export const countText = (count, one, many = `${one}s`) =>
  `${numberText(count)} ${count === 1 ? one : many}`;
