import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { flowsOf, flowSummary, travelMs } from '../../helpers/powerFlows';
import { colors, radius, sources, space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FlowDot } from './FlowDot';
import { arrowAlong, flowLayout } from './flowLayout';
import { FlowNode, MAX_TEXT_SCALE } from './FlowNode';

const pointList = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');

function Wire({ flow: { source, direction }, wire, live }) {
  if (!direction) {
    return (
      <Polyline
        points={pointList(wire)}
        fill="none"
        stroke={colors.line}
        strokeWidth={2.5}
        strokeDasharray="4 5"
      />
    );
  }
  const { line, head } = arrowAlong(wire, direction);
  const color = live ? sources[source].color : colors.outline;
  return (
    <>
      <Polyline
        points={pointList(line)}
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Polygon testID={`arrow-${source}`} points={pointList(head)} fill={color} />
    </>
  );
}

function Hub({ x, y, radius: size, color }) {
  const frame = { left: x - size, top: y - size, width: 2 * size, height: 2 * size };
  return (
    <View style={[styles.hub, frame, { borderColor: color }]}>
      <Icon name="flash" size={18} color={color} />
    </View>
  );
}

/**
 * Where a site's power comes from and goes to. `asOf` is the time of a reading that is no longer
 * live, and null for a live one. Dots travel only while it is live and `visible`.
 */
export function FlowDiagram({ reading, asOf, visible, units }) {
  const screen = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const width = measuredWidth ?? Math.min(screen.width - 2 * space.lg, 400);
  const textScale = Math.min(screen.fontScale, MAX_TEXT_SCALE);
  const layout = useMemo(() => flowLayout(width, textScale), [width, textScale]);
  const reducedMotion = useReducedMotion();

  const live = !asOf;
  const flows = flowsOf(reading);
  const moving = live && visible && !reducedMotion ? flows.filter((flow) => flow.direction) : [];
  const summary = `${live ? 'Power now' : `Power as of ${asOf}`}. ${flowSummary(flows, units)}`;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={summary}
        // A hidden tab measures 0 on the web.
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || width)}
        style={[styles.diagram, { height: layout.height }]}
      >
        <Svg width={width} height={layout.height} style={styles.wires}>
          {flows.map((flow) => (
            <Wire key={flow.source} flow={flow} wire={layout[flow.source].wire} live={live} />
          ))}
        </Svg>
        {moving.map(({ source, direction, kw }) => (
          <FlowDot
            key={source}
            source={source}
            wire={layout[source].wire}
            direction={direction}
            durationMs={travelMs(kw)}
          />
        ))}
        <Hub {...layout.hub} color={live ? colors.accent : colors.outline} />
        {flows.map((flow) => (
          <FlowNode
            key={flow.source}
            flow={flow}
            frame={layout[flow.source].frame}
            live={live}
            units={units}
          />
        ))}
      </View>
      {screen.fontScale > MAX_TEXT_SCALE && <Text aria-hidden>{summary}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { marginVertical: space.xs },
  wires: { position: 'absolute' },
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
});
