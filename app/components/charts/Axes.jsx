import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '../../theme';
import { Text } from '../Text';
import { spacedOut } from './geometry';
import { timeTicks } from './timeTicks';

/** Axis labels grow with the user's text size only this far, or they would crowd out the plot. */
export const MAX_LABEL_SCALE = 1.3;

const TIME_LABEL_WIDTH = 48;
const LABEL_GAP = 6;

const halfLine = (labelScale) => (typography.tiny.lineHeight * labelScale) / 2;

// Labels are Text and not SVG text, which would lose the app's typeface in a shared image.
const Label = ({ color, style, children }) => (
  <Text
    variant="tiny"
    color={color}
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_LABEL_SCALE}
    style={[styles.label, style]}
  >
    {children}
  </Text>
);

/** Thresholds are named on the axis in their own colour. A tick in the way of one is left out. */
export function ValueAxis({ x, y, ticks, thresholds, quantity, labelScale }) {
  const width = x.range()[0] - LABEL_GAP;
  const wanted = [...thresholds, ...ticks.map((value) => ({ value }))];
  return spacedOut(wanted, y, 2 * halfLine(labelScale)).map(({ value, color }) => (
    <Label
      key={value}
      color={color}
      style={[styles.value, { width, top: y(value) - halfLine(labelScale) }]}
    >
      {quantity.tick(value)}
    </Label>
  ));
}

export const TimeAxis = memo(function TimeAxis({ x, top, timezone, labelScale }) {
  const [from, to] = x.domain();
  const [left, right] = x.range();
  const width = TIME_LABEL_WIDTH * labelScale;
  return timeTicks({ from, to, timezone, count: (right - left) / width }).map(({ ts, label }) => (
    <Label
      key={ts}
      style={[styles.time, { width, top: top + halfLine(labelScale), left: x(ts) - width / 2 }]}
    >
      {label}
    </Label>
  ));
});

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  value: { left: 0, textAlign: 'right' },
  time: { textAlign: 'center' },
});
