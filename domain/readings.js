/** Every quantity that a device can report. Stored data refers to these by position. */
export const FIELDS = [
  'pvKw',
  'loadKw',
  'gridKw',
  'batteryKw',
  'socPct',
  'tempC',
  'genKw',
  'voltageV',
  'currentA',
];

export const DEVICE_KINDS = ['inverter', 'battery', 'generator', 'meter', 'gateway'];

/** Readings are stored and compared in thousandths. */
export const SCALE = 1000;

const MAX_MAGNITUDE = 1_000_000;
const TELLTALE_JUMP = 10;

export const toThousandths = (value) => Math.round(value * SCALE);

export const roundReading = (value) => toThousandths(value) / SCALE;

/** Whether a working sensor could send this value. Anything else is unknown. */
export function isInRange(field, value) {
  if (typeof value !== 'number') return false;
  if (field === 'socPct') return value >= 0 && value <= 100;
  if (field === 'tempC') return value > -40 && value <= 150;
  return value >= -MAX_MAGNITUDE && value <= MAX_MAGNITUDE;
}

/**
 * Failing sensors send SOC 0, SOC 100 or 85 °C. Such a value is doubted when it jumps away from
 * the previous in-range reading. It still becomes that reading, so a second one is believed.
 */
export function isDoubtful(field, value, previous) {
  const telltale = field === 'socPct' ? value === 0 || value === 100 : value === 85;
  return telltale && previous !== null && Math.abs(value - previous) > TELLTALE_JUMP;
}
