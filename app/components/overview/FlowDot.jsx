import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radius } from '../../theme';
import { arrowAlong, distance } from './flowLayout';

const SIZE = 7;

const FADE = {
  '0%': { opacity: 0 },
  '12%': { opacity: 1 },
  '88%': { opacity: 1 },
  '100%': { opacity: 0 },
};

/** One keyframe a point, timed by its distance along the line so that the speed is even. */
function keyframesAlong(line) {
  const reached = [0];
  for (let i = 1; i < line.length; i++)
    reached.push(reached.at(-1) + distance(line[i - 1], line[i]));
  return Object.fromEntries(
    line.map(({ x, y }, i) => [
      `${((100 * reached[i]) / reached.at(-1)).toFixed(1)}%`,
      { transform: [{ translateX: x }, { translateY: y }] },
    ]),
  );
}

/** A dot that travels a wire. Keyframes run off the JavaScript thread, on phones and on the web. */
export const FlowDot = memo(function FlowDot({ source, wire, direction, durationMs }) {
  const motion = {
    animationName: [keyframesAlong(arrowAlong(wire, direction).line), FADE],
    animationDuration: durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
  return <Animated.View testID={`dot-${source}`} style={[styles.dot, motion]} />;
});

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    opacity: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
});
