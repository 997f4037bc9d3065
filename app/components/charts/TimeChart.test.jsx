import { HOUR_MS } from '@solar-monitor/domain/timing.js';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { curveOf, layOutCharts } from '../../testing/charts';
import { colors } from '../../theme';
import { readingSeries, WATCHED } from './series';
import { TimeChart } from './TimeChart';

const FROM = Date.parse('2026-07-14T00:00:00Z');

function drawHours(values, { change = (points) => points, thresholds } = {}) {
  const to = FROM + values.length * HOUR_MS;
  const params = { from: new Date(FROM).toISOString(), to: new Date(to).toISOString() };
  render(
    <TimeChart
      title="Battery"
      from={FROM}
      to={to}
      timezone="Australia/Adelaide"
      points={change(curveOf(values)({ params }).points)}
      thresholds={thresholds}
      series={readingSeries('socPct')}
      quantity={WATCHED.socPct.quantity}
    />,
  );
  layOutCharts();
}

const outline = () => screen.getByTestId('line-mean').props.d;
const heights = () => new Set(outline().match(/,[\d.]+/g));
const touchAt = (locationX) =>
  fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX } });

test('Field case 4: an unknown value reads as a dash, and is not drawn as 0', () => {
  drawHours([84, 84, null, 84, 84]);
  expect(heights().size).toBe(1);
  touchAt(185);
  expect(screen.getByText('–')).toBeTruthy();
});

test('Field case 20: a silence is a break in the line', () => {
  drawHours([70, 70, ...Array(80).fill(null), 70, 70]);
  expect(outline().match(/M/g)).toHaveLength(2);
  expect(screen.getByLabelText('Battery. Charge 70%. 1 gap in the readings.')).toBeTruthy();
});

test('a reading between two gaps is still seen', () => {
  drawHours([null, 50, null, 60, 61]);
  expect(screen.getAllByTestId('lone-mean')).toHaveLength(1);
});

test('a short dip shows in its bucket’s range, at the site’s time', () => {
  drawHours([60, 58, 60], {
    change: ([first, dip, last]) => [first, { ...dip, min: 12, max: 60 }, last],
  });
  expect(screen.getByText('12% to 60%')).toBeTruthy();
  touchAt(185);
  expect(screen.getByText('58% (12% to 60%)')).toBeTruthy();
  expect(screen.getByText('14 Jul, 10:30')).toBeTruthy();
});

test('a threshold is named on the axis, in place of a tick that it would cover', () => {
  drawHours([10, 80], { thresholds: [{ value: 22, color: colors.critical }] });
  expect(screen.getByText('22%')).toHaveStyle({ color: colors.critical });
  expect(screen.queryByText('20%')).toBeNull();
  expect(screen.getByText('40%')).toBeTruthy();
});
