import { datesToSpan } from '../../helpers/siteCalendar';
import { timeTicks } from './timeTicks';

const ticksOver = (from, to, timezone, count = 5) =>
  timeTicks({ ...datesToSpan({ from, to }, timezone), timezone, count });
const labels = (ticks) => ticks.map(({ label }) => label);

test.each(['Australia/Adelaide', 'Asia/Kathmandu', 'America/St_Johns'])(
  'a day in %s is marked at its own round hours',
  (timezone) => {
    const ticks = ticksOver('2026-07-14', '2026-07-14', timezone);
    expect(labels(ticks)).toEqual(['00:00', '06:00', '12:00', '18:00']);
    expect(ticks[0].ts % 3_600_000).not.toBe(0);
  },
);

test('the day that the clocks go forward keeps its round hours', () => {
  const ticks = ticksOver('2025-03-30', '2025-03-30', 'Europe/London');
  expect(labels(ticks)).toEqual(['00:00', '06:00', '12:00', '18:00']);
  expect(ticks[1].ts - ticks[0].ts).toBe(5 * 3_600_000);
});

test('longer ranges name their days, months and years', () => {
  const over = (from, to) => labels(ticksOver(from, to, 'Europe/London'));
  expect(over('2026-07-14', '2026-07-15')).toEqual(['14 Jul', '12:00', '15 Jul', '12:00']);
  expect(over('2026-07-14', '2026-07-20')).toEqual(['14 Jul', '16 Jul', '18 Jul', '20 Jul']);
  expect(over('2026-06-14', '2027-06-14')).toEqual(['Jul', 'Oct', '2027', 'Apr']);
});
