import { memo } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import { placeMarks, seriesShapes } from './geometry';

const MIN_SPAN_WIDTH = 2;

function Series({ series, buckets, x, y }) {
  const { line, band, lone } = seriesShapes(series, buckets, x, y);
  const { key, color, minKey } = series;
  if (!line) return null;
  return (
    <G>
      <Path testID={`band-${key}`} d={band} fill={color} fillOpacity={minKey ? 0.3 : 0.12} />
      {minKey ? (
        // A dip that lasts one bucket is too thin to see as a fill alone.
        <Path d={band} fill="none" stroke={color} strokeOpacity={0.4} strokeLinejoin="round" />
      ) : null}
      <Path
        testID={`line-${key}`}
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={buckets.length > 400 ? 1.25 : 2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {lone.map((dot) => (
        <Circle key={dot.x} testID={`lone-${key}`} cx={dot.x} cy={dot.y} r={2.5} fill={color} />
      ))}
    </G>
  );
}

function Threshold({ threshold: { value, clearsAt, color }, x, y }) {
  const [left, right] = x.range();
  return (
    <G>
      {clearsAt === undefined ? null : (
        <Rect
          testID="clear-band"
          x={left}
          y={Math.min(y(value), y(clearsAt))}
          width={right - left}
          height={Math.abs(y(value) - y(clearsAt))}
          fill={colors.warning}
          fillOpacity={0.25}
        />
      )}
      <Line x1={left} x2={right} y1={y(value)} y2={y(value)} stroke={color} strokeDasharray="4 4" />
    </G>
  );
}

/** Everything in a chart that stays still while a finger moves over it, from back to front. */
export const Plot = memo(function Plot({ x, y, ticks, series, buckets, thresholds, spans, marks }) {
  const [left, right] = x.range();
  const [bottom, top] = y.range();
  const isSoleMark = marks.length === 1;
  return (
    <G>
      {spans.map(({ from, to, color }) => (
        <Rect
          key={from}
          x={x(from)}
          y={top}
          width={Math.max(MIN_SPAN_WIDTH, x(to) - x(from))}
          height={bottom - top}
          fill={color}
          fillOpacity={0.12}
        />
      ))}
      {ticks.map((tick) => (
        <Line key={tick} x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
      ))}
      {thresholds.map((threshold, index) => (
        <Threshold key={index} threshold={threshold} x={x} y={y} />
      ))}
      {series.map((one) => (
        <Series key={one.key} series={one} buckets={buckets} x={x} y={y} />
      ))}
      {placeMarks(marks, x, y).map(({ spot, cx, cy, color }) => (
        <Circle
          key={spot}
          testID="alert-mark"
          cx={cx}
          cy={cy}
          r={isSoleMark ? 5.5 : 4.5}
          fill={color}
          stroke={isSoleMark ? colors.text : colors.card}
          strokeWidth={1.5}
        />
      ))}
    </G>
  );
});
