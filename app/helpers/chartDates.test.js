import { checkCustomDates } from './chartDates';

const check = (from, to) => checkCustomDates({ from, to }, '2027-01-06');

test('366 days are allowed, and one more is cut from the start', () => {
  const dates = { from: '2026-01-06', to: '2027-01-06' };
  expect(check('2026-01-06', '2027-01-06')).toEqual({ dates, capped: false });
  expect(check('2026-01-05', '2027-01-06')).toEqual({ dates, capped: true });
});

test.each([
  ['2027-01-05', '2027-01-04', { to: 'Must not be before the start' }],
  ['', '2027-01-04', { from: 'Choose a date' }],
  ['0002-01-01', '2027-01-04', { from: 'Must be in 2015 or later' }],
  ['2027-01-01', '2027-01-07', { to: 'Must not be in the future' }],
  ['2026-01-01', '20260-01-01', { to: 'Must not be in the future' }],
])('"%s" to "%s" is refused', (from, to, errors) => {
  expect(check(from, to)).toEqual({ errors });
});
