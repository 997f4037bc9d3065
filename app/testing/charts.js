import { fireEvent, screen } from '@testing-library/react-native';

/** Gives each chart on screen a width, which it needs before it draws. */
export function layOutCharts(width = 340) {
  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } });
  }
}

/** A `/readings` route that answers with these values, spread evenly over the span asked for. */
export const curveOf =
  (values) =>
  ({ params: { from, to } }) => {
    const bucketMs = (Date.parse(to) - Date.parse(from)) / values.length;
    const points = values.map((mean, index) => ({
      ts: new Date(Date.parse(from) + index * bucketMs).toISOString(),
      min: mean,
      mean,
      max: mean,
    }));
    return { from, to, bucketMs, points };
  };
