import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { colors, space } from '../../theme';
import { MAX_LABEL_SCALE, TimeAxis, ValueAxis } from './Axes';
import { chartSummary } from './chartWords';
import { bucketIndexAt, extentOf, placeBuckets, timeScale, valueScale } from './geometry';
import { Plot } from './Plot';
import { Readout } from './Readout';

const NONE = [];

// Room for a mark that lies on the plot's edge.
const EDGE = 7;
const TIME_AXIS_HEIGHT = 23;
const DIGIT_WIDTH = 7.5;

function Cursor({ bucket, series, x, y }) {
  const [bottom, top] = y.range();
  const at = x(bucket.at);
  return (
    <G>
      <Line x1={at} x2={at} y1={top} y2={bottom} stroke={colors.muted} />
      {series
        .filter(({ key }) => bucket[key] !== null)
        .map(({ key, color }) => (
          <Circle key={key} cx={at} cy={y(bucket[key])} r={4} fill={color} stroke={colors.card} />
        ))}
    </G>
  );
}

function valuesToHold({ series, buckets, quantity, thresholds, marks }) {
  return [
    quantity.floor,
    ...series.flatMap((one) => Object.values(extentOf(one, buckets) ?? {})),
    ...thresholds.flatMap(({ value, clearsAt }) => [value, clearsAt]),
    ...marks.map(({ value }) => value),
  ].filter(Number.isFinite);
}

/**
 * Readings from `from` to `to` (ms), in the site's `timezone`. Touch it to read a value.
 * - `points` are the server's buckets. A null value is a gap in the line.
 * - `series` are `{ key, label, color }`, with `minKey` and `maxKey` to show each bucket's range.
 * - `quantity` says how values are written (see series.js).
 * - `thresholds` are `{ value, color, clearsAt? }`, `marks` are `{ ts, value, color }`, and
 *   `spans` are shaded times, `{ from, to, color }`.
 */
export function TimeChart({
  title,
  from,
  to,
  timezone,
  points,
  series,
  quantity,
  thresholds = NONE,
  marks = NONE,
  spans = NONE,
  height = 190,
}) {
  const [width, setWidth] = useState(0);
  const [touchedAt, setTouchedAt] = useState(null);
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const bottom = height - TIME_AXIS_HEIGHT * labelScale;

  const buckets = useMemo(() => placeBuckets(points, from, to), [points, from, to]);
  const { y, ticks, summary } = useMemo(() => {
    const content = { title, series, buckets, quantity, thresholds, marks };
    const values = valuesToHold(content);
    const scale = valueScale({ values, minSpan: quantity.minSpan, top: EDGE, bottom });
    return { ...scale, summary: chartSummary(content) };
  }, [title, series, buckets, quantity, thresholds, marks, bottom]);

  const labelled = [...ticks, ...thresholds.map(({ value }) => value)];
  const longestTick = Math.max(...labelled.map((value) => quantity.tick(value).length));
  const left = Math.max(3, longestTick) * DIGIT_WIDTH * labelScale + space.md;
  const x = useMemo(
    () => timeScale({ from, to, left, right: width - EDGE }),
    [from, to, left, width],
  );

  const isTouched = touchedAt !== null && touchedAt >= from && touchedAt <= to;
  const touched = isTouched ? buckets[bucketIndexAt(buckets, touchedAt)] : null;
  const touch = ({ nativeEvent }) => setTouchedAt(x.invert(nativeEvent.locationX));
  const forMouse = (handle) => (event) =>
    event.nativeEvent.pointerType === 'mouse' && handle(event.nativeEvent);

  return (
    <View style={styles.chart}>
      <Readout {...{ series, buckets, touched, quantity, timezone }} />
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onResponderTerminate={() => setTouchedAt(null)}
        onPointerMove={forMouse(({ offsetX }) => setTouchedAt(x.invert(offsetX)))}
        onPointerLeave={forMouse(() => setTouchedAt(null))}
        style={[styles.surface, { height }]}
      >
        {width > left + EDGE && (
          <View style={styles.drawing}>
            <Svg width={width} height={height}>
              <Plot {...{ x, y, ticks, series, buckets, thresholds, spans, marks }} />
              {touched ? <Cursor bucket={touched} series={series} x={x} y={y} /> : null}
            </Svg>
            <ValueAxis {...{ x, y, ticks, thresholds, quantity, labelScale }} />
            <TimeAxis x={x} top={bottom} timezone={timezone} labelScale={labelScale} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  surface: { userSelect: 'none' },
  // Touches must land on the surface itself, or their position would be measured from a label.
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
