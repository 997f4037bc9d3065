import { fieldText } from '../../helpers/formatNumber';
import { colors, sources, tones } from '../../theme';

/** How each kind of reading is written, and the least that its axis spans. */
const CHARGE = {
  text: (value) => fieldText('socPct', value),
  tick: (value) => fieldText('socPct', value),
  floor: 0,
  minSpan: 20,
};

const TEMPERATURE = {
  text: (value) => fieldText('tempC', value),
  tick: (value) => fieldText('tempC', value).replace(' °C', '°'),
  minSpan: 10,
};

export const powerIn = (units) => ({
  text: (value) => fieldText('pvKw', value, units),
  tick: (value) => fieldText('pvKw', value, units).replace(/(\.0)? k?W$/, ''),
  unit: units,
  floor: 0,
  minSpan: 1,
});

/** The two readings that thresholds watch. */
export const WATCHED = {
  socPct: { label: 'Charge', quantity: CHARGE, color: sources.battery.color },
  tempC: { label: 'Temperature', quantity: TEMPERATURE, color: colors.accent },
};

/** The series in the points of `/readings`. */
export function readingSeries(metric) {
  const { label, color } = WATCHED[metric];
  return [{ key: 'mean', minKey: 'min', maxKey: 'max', label, color }];
}

export const severityColor = (severity) => tones[severity].color;
