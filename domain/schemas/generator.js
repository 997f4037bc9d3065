import { object } from 'yup';
import { requiredDecimal, switchField, within } from './fields.js';

/** The least distance between start and stop, which keeps a generator from short cycles. */
export const MIN_SOC_GAP = 10;

const MIN_START_PCT = 5;
const MAX_START_PCT = 90;

const wholeNumber = (label) => requiredDecimal(label).integer(`${label} must be a whole number`);

function aboveStart([start], field) {
  const isValidStart = Number.isInteger(start) && start >= MIN_START_PCT && start <= MAX_START_PCT;
  const least = (isValidStart ? start : MIN_START_PCT) + MIN_SOC_GAP;
  return field.min(least, `Stop SOC must be at least ${least}%`);
}

export const generatorSchema = object({
  enabled: switchField('Enabled').required('Enabled is required'),
  startSocPct: within(wholeNumber('Start SOC'), MIN_START_PCT, MAX_START_PCT, '%'),
  stopSocPct: wholeNumber('Stop SOC')
    .max(100, 'Stop SOC must be at most 100%')
    .when('startSocPct', aboveStart),
  ratedKw: requiredDecimal('Rated power').moreThan(0, 'Rated power must be more than 0 kW'),
  maxOutputPct: within(wholeNumber('Max output'), 10, 100, '%'),
});
