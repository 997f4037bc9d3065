import { DASH } from './formatNumber';
import { durationText, whenText } from './formatTime';

const NOW = Date.parse('2027-01-06T20:00:00Z');

test.each([
  ['2027-01-06T19:12:00Z', 'UTC', '19:12'],
  ['2027-01-06T19:12:00Z', 'Asia/Kathmandu', '00:57 site time'],
  ['2027-01-06T19:12:00Z', 'Europe/London', '19:12'],
  ['2026-07-06T19:12:00Z', 'Europe/London', '6 Jul 2026, 20:12 site time'],
  ['2027-01-06T19:12:00Z', undefined, '19:12'],
  ['2027-01-06T18:00:00Z', 'Asia/Kathmandu', '6 Jan, 23:45 site time'],
  ['2027-01-06T08:00:00Z', 'UTC', '6 Jan, 08:00'],
  ['2026-12-31T19:12:00Z', 'UTC', '31 Dec 2026, 19:12'],
  [null, 'UTC', DASH],
])(
  '%s in %s reads %s: dated unless recent, and marked if this device’s clock differs',
  (time, zone, text) => {
    expect(whenText(time, zone, NOW)).toBe(text);
  },
);

test.each([
  [-5, '0 s'],
  [59_999, '59 s'],
  [48 * 60_000, '48 min'],
  [375 * 60_000, '6 h 15 min'],
  [120 * 60_000, '2 h'],
  [(76 * 60 + 9) * 60_000, '3 days 4 h'],
  [null, DASH],
])('%s ms reads %s', (ms, text) => {
  expect(durationText(ms)).toBe(text);
});
