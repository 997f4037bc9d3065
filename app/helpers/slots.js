import { DAY_NAMES } from '@solar-monitor/domain/schemas/schedule.js';

export const MODE_NAMES = { charge: 'Charge', discharge: 'Discharge' };

const DAY_SETS = { '1,2,3,4,5,6,7': 'Every day', '1,2,3,4,5': 'Mon to Fri' };

export const shortDayName = (day) => DAY_NAMES[day - 1].slice(0, 3);

export const daysText = (days) => DAY_SETS[days.join()] ?? days.map(shortDayName).join(', ');

/** How far through the day a time such as "06:00" is, from 0 to 1. */
export function dayFraction(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return (hours + minutes / 60) / 24;
}

/** Names a slot across saves, which its id does not. No two slots share a day and a start. */
export const slotKey = ({ days, start }) => `${days[0]}-${start}`;

export const inTimeOrder = (slots) =>
  [...slots].sort((a, b) => a.start.localeCompare(b.start) || a.days[0] - b.days[0]);
