import { MINUTE_MS } from './timing.js';

/** The longest that a report's values are taken to last. A longer silence is a gap. */
export const HOLD_MS = 15 * MINUTE_MS;

/** When the values of the report at `ts` stop counting. `nextTs` is Infinity for the newest. */
export const heldUntil = (ts, nextTs) => (nextTs - ts <= HOLD_MS ? nextTs : ts);

/** What charts and reports are made of, and the site figure behind each. Stored by position. */
export const SERIES = [
  { name: 'pvKw', field: 'pvKw', sign: 1, least: 0 },
  { name: 'loadKw', field: 'loadKw', sign: 1, least: 0 },
  { name: 'importKw', field: 'gridKw', sign: 1, least: 0 },
  { name: 'exportKw', field: 'gridKw', sign: -1, least: 0 },
  { name: 'batteryKw', field: 'batteryKw', sign: 1, least: -Infinity },
  { name: 'genKw', field: 'genKw', sign: 1, least: 0 },
  { name: 'socPct', field: 'socPct', sign: 1, least: -Infinity },
  { name: 'tempC', field: 'tempC', sign: 1, least: -Infinity },
];

/** Standby draw is no yield, and grid power is split into import and export before averaging. */
export const seriesValue = ({ sign, least }, siteFigure) => Math.max(least, sign * siteFigure);

// A battery can export more than PV made, hence the floor.
const selfConsumedKwh = ({ pvKwh, exportKwh }) => Math.max(0, (pvKwh ?? 0) - (exportKwh ?? 0));

export const selfConsumptionPct = (energy) =>
  energy.pvKwh > 0 ? (selfConsumedKwh(energy) / energy.pvKwh) * 100 : 0;

export const savings = (energy, tariffPerKwh) =>
  tariffPerKwh === null ? null : selfConsumedKwh(energy) * tariffPerKwh;
