import { StyleSheet, View } from 'react-native';

import { colors, radius, sources } from '../theme';

const share = (percent) => `${Math.min(100, Math.max(0, percent))}%`;

/** A bar filled to `percent` (empty when unknown), with a tick at each of `marks`. */
export function Meter({
  percent,
  marks = [],
  color = sources.battery.color,
  trackColor = colors.line,
  height = 6,
}) {
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: trackColor }]}>
      <View style={[styles.fill, { width: share(percent ?? 0), backgroundColor: color }]} />
      {marks.map((mark) => (
        <View key={mark} style={[styles.mark, { left: share(mark) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill },
  mark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 3,
    marginLeft: -1.5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
