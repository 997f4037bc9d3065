import { powerText } from './formatNumber';

// Below this a meter shows only noise.
const IDLE_BELOW_KW = 0.02;

// `feeds` and `draws` say what a source does when power runs to, or from, the middle of the site.
// `sign` is 1 where a positive reading feeds the site. A source with one word cannot run backwards.
const SOURCES = [
  { source: 'pv', field: 'pvKw', label: 'PV', sign: 1, feeds: 'Producing' },
  {
    source: 'grid',
    field: 'gridKw',
    label: 'Grid',
    sign: 1,
    feeds: 'Importing',
    draws: 'Exporting',
  },
  { source: 'load', field: 'loadKw', label: 'Load', sign: -1, draws: 'Using' },
  { source: 'generator', field: 'genKw', label: 'Generator', sign: 1, feeds: 'Running' },
  {
    source: 'battery',
    field: 'batteryKw',
    label: 'Battery',
    sign: -1,
    feeds: 'Discharging',
    draws: 'Charging',
  },
];

const FIELD_NOUNS = {
  pvKw: 'PV power',
  loadKw: 'load',
  gridKw: 'grid power',
  batteryKw: 'battery power',
  genKw: 'generator power',
  socPct: 'charge',
};

function flowOf({ source, field, label, sign, ...words }, reading) {
  const still = { source, label, direction: null };
  const value = reading[field] ?? null;
  if (value === null) {
    const expected = reading.partialFields?.includes(field);
    return { ...still, kw: null, state: expected ? 'No reading' : 'Not reported' };
  }
  const direction = value * sign > 0 ? 'feeds' : 'draws';
  // A negative PV reading is the inverter's standby draw, and not a flow.
  const kw = words[direction] ? Math.abs(value) : 0;
  if (kw < IDLE_BELOW_KW) return { ...still, kw, state: 'Idle' };
  return { source, label, direction, kw, state: words[direction] };
}

/** The five flows of a reading, as `{ source, label, kw, direction, state }`. */
export const flowsOf = (reading) => SOURCES.map((source) => flowOf(source, reading));

/** The diagram in words: "PV producing 1.2 kW. Grid idle. …". */
export function flowSummary(flows, units) {
  const sentence = ({ label, state, kw, direction }) =>
    `${label}: ${state.toLowerCase()}${direction ? ` ${powerText(kw, units)}` : ''}.`;
  return flows.map(sentence).join(' ');
}

/** Which devices a partial reading lacks: "Battery 2 sent no charge.", or '' if it is not known. */
export function missingReadingsText(reading, devices) {
  const sentence = (device) => {
    const point = reading.devices?.find(({ id }) => id === device.id);
    const missing = (reading.partialFields ?? []).filter(
      (field) => device.reports.includes(field) && point?.[field] == null,
    );
    if (missing.length === 0) return [];
    if (!point) return `${device.name} sent no reading.`;
    return `${device.name} sent no ${missing.map((field) => FIELD_NOUNS[field]).join(' or ')}.`;
  };
  return devices.flatMap(sentence).join(' ');
}

/**
 * The time that a dot takes to travel its wire: 3.2 s for a trickle and 0.8 s from 64 kW. It moves
 * in steps, so that the dot does not start again with every reading.
 */
export function travelMs(kw) {
  const step = Math.min(5, Math.max(0, Math.floor(Math.log(kw) / Math.log(4)) + 2));
  return Math.round(3200 / 4 ** (step / 5));
}
