import { array, number, object, string } from 'yup';
import { choiceField, requiredDecimal, within } from './fields.js';

export const MAX_SLOTS = 24;
export const MIN_POWER_KW = 0.1;
export const SLOT_MODES = ['charge', 'discharge'];
export const END_OF_DAY = '24:00';

/** Slot days count from 1, so day `n` is `DAY_NAMES[n - 1]`. */
export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const START_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const END_TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;
const DAY_PROBLEM = 'Days must be numbers from 1 (Monday) to 7 (Sunday)';
const SLOT_PROBLEM = 'Each slot must be an object';

const hasTimes = (slot) => START_TIME.test(slot?.start) && END_TIME.test(slot?.end);

const isComparable = (slot) => hasTimes(slot) && slot.start < slot.end && Array.isArray(slot.days);

/** Says which of `others` shares some time with the slot. Slots that only touch do not overlap. */
function overlapProblem(slot, others) {
  if (!isComparable(slot)) return null;
  for (const other of others.filter(isComparable)) {
    const day = slot.days.find((candidate) => other.days.includes(candidate));
    if (DAY_NAMES[day - 1] && slot.start < other.end && other.start < slot.end) {
      return `This overlaps the ${other.start}–${other.end} slot on ${DAY_NAMES[day - 1]}`;
    }
  }
  return null;
}

const timeField = (label, pattern, latest) =>
  string()
    .label(label)
    .typeError(`${label} must be text`)
    .required(`${label} is required`)
    .matches(pattern, {
      message: `${label} must be a time from 00:00 to ${latest}, as HH:mm`,
      excludeEmptyString: true,
    });

const dayField = number()
  .typeError(DAY_PROBLEM)
  .required(DAY_PROBLEM)
  .integer(DAY_PROBLEM)
  .min(1, DAY_PROBLEM)
  .max(DAY_NAMES.length, DAY_PROBLEM);

const daysField = array(dayField)
  .typeError(DAY_PROBLEM)
  .transform((days) => (Array.isArray(days) ? [...new Set(days)].sort((a, b) => a - b) : days))
  .required('Choose at least one day')
  .min(1, 'Choose at least one day');

function powerField(maxPowerKw) {
  const field = requiredDecimal('Power').min(
    MIN_POWER_KW,
    `Power must be at least ${MIN_POWER_KW} kW`,
  );
  if (maxPowerKw == null) return field;
  return field.max(maxPowerKw, `Power must be at most ${maxPowerKw} kW, the inverter rating`);
}

function overlapTest(findOthers) {
  return (slot, test) => {
    const message = overlapProblem(slot, findOthers(slot, test));
    const path = test.path ? `${test.path}.start` : 'start';
    return message === null || test.createError({ path, message });
  };
}

const slotFields = (maxPowerKw) =>
  object({
    days: daysField,
    start: timeField('Start', START_TIME, '23:59'),
    end: timeField('End', END_TIME, END_OF_DAY).test(
      'after-start',
      'End must be after the start. To cross midnight, add two slots.',
      (end, { parent }) => !hasTimes(parent) || parent.start < end,
    ),
    mode: choiceField('Mode', SLOT_MODES).required('Mode is required'),
    powerKw: powerField(maxPowerKw),
    targetSocPct: within(requiredDecimal('Target SOC'), 10, 100, '%').integer(
      'Target SOC must be a whole number',
    ),
  })
    .typeError(SLOT_PROBLEM)
    .required(SLOT_PROBLEM);

/** One slot, beside the plan's `others`. `maxPowerKw` is null while the rating is unknown. */
export const slotSchema = (maxPowerKw, others) =>
  slotFields(maxPowerKw).test(
    'overlap',
    overlapTest(() => others),
  );

const earlierSlots = (_slot, { parent, options }) => parent.slice(0, options.index);

export const scheduleSchema = (maxPowerKw) =>
  object({
    slots: array(slotFields(maxPowerKw).test('overlap', overlapTest(earlierSlots)))
      .typeError('Slots must be a list')
      // One slot too many is enough to refuse the plan, and spares checking thousands.
      .transform((slots) => (Array.isArray(slots) ? slots.slice(0, MAX_SLOTS + 1) : slots))
      .required('Slots is required')
      .max(MAX_SLOTS, `A site may have at most ${MAX_SLOTS} slots`),
  });
