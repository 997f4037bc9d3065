import { FIELDS } from './readings.js';

const POWER_FIELDS = ['pvKw', 'loadKw', 'gridKw', 'batteryKw', 'genKw'];

// Power adds up over all devices. The other site figures describe the battery bank.
const BANK_MODES = { socPct: 'mean', tempC: 'max', voltageV: 'mean', currentA: 'sum' };

function planField(field, devices) {
  const reporting = devices.filter((device) => device.reports.includes(field));
  const sourcesOf = (group) => {
    const weighted = field === 'socPct' && group.every((device) => device.capacityKwh > 0);
    return group.map((device) => ({ device, weight: weighted ? device.capacityKwh : 1 }));
  };
  if (POWER_FIELDS.includes(field)) {
    return { field, mode: 'sum', sources: sourcesOf(reporting), standIns: [] };
  }
  const batteries = reporting.filter((device) => device.kind === 'battery');
  const needsStandIn = field === 'socPct' && batteries.every((device) => device.retiredAt);
  const others = needsStandIn ? reporting.filter((device) => device.kind !== 'battery') : [];
  return {
    field,
    mode: BANK_MODES[field],
    sources: sourcesOf(batteries),
    standIns: sourcesOf(others),
  };
}

/**
 * Works out which devices make up each site figure: one entry for each of FIELDS, in order.
 * A device has `kind`, `capacityKwh`, `retiredAt` and `reports`, the fields it has ever reported.
 */
export const planTotals = (devices) => FIELDS.map((field) => planField(field, devices));

function combineSources(mode, sources, field, valueOf) {
  let result = mode === 'max' ? -Infinity : 0;
  let weights = 0;
  for (const { device, weight } of sources) {
    const value = valueOf(device, field);
    if (value === null) continue;
    result = mode === 'max' ? Math.max(result, value) : result + value * weight;
    weights += weight;
  }
  if (weights === 0) return null;
  return mode === 'mean' ? result / weights : result;
}

/** One site figure at one instant, or null. `valueOf(device, field)` gives a number or null. */
export function siteTotal({ field, mode, sources, standIns }, valueOf) {
  return (
    combineSources(mode, sources, field, valueOf) ?? combineSources(mode, standIns, field, valueOf)
  );
}

/** The power and SOC figures that lack a device which usually contributes to them. */
export function partialFields(plan, valueOf) {
  const partial = [];
  for (const { field, sources, standIns } of plan) {
    if (field !== 'socPct' && !POWER_FIELDS.includes(field)) continue;
    const isMissing = ({ device }) => !device.retiredAt && valueOf(device, field) === null;
    if (sources.some(isMissing) || standIns.some(isMissing)) partial.push(field);
  }
  return partial;
}
