import { StyleSheet, View } from 'react-native';

import { powerParts } from '../../helpers/formatNumber';
import { colors, glow, radius, sources, space } from '../../theme';
import { Amount } from '../Figure';
import { Icon, SOURCE_ICONS } from '../Icon';
import { Text } from '../Text';

/** Five nodes cannot grow further and still fit a phone. */
export const MAX_TEXT_SCALE = 1.3;

const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
};
const FIGURE_CHARACTER_WIDTH = 13;

function paintOf({ source, direction, kw }, live) {
  const { fill, onFill } = sources[source];
  if (live && direction) {
    return { ink: onFill, box: { backgroundColor: fill, borderColor: fill, ...glow(fill) } };
  }
  if (live && kw !== null) return { ink: colors.muted, box: { borderColor: `${fill}99` } };
  return { ink: colors.dim, box: kw === null && styles.unknown };
}

/** A source's card: filled while power flows, outlined when idle, and grey when old or unknown. */
export function FlowNode({ flow, frame, live, units }) {
  const { ink, box } = paintOf(flow, live);
  const power = powerParts(flow.kw, units);
  const isLong = (power.value.length + power.unit.length) * FIGURE_CHARACTER_WIDTH > frame.width;
  return (
    <View testID={`node-${flow.source}`} style={[styles.node, frame, box]}>
      <View style={styles.name}>
        <Icon name={SOURCE_ICONS[flow.source]} size={14} color={ink} />
        <Text variant="label" color={ink} {...ONE_LINE} style={styles.label}>
          {flow.label}
        </Text>
      </View>
      <Amount {...power} variant={isLong ? 'strong' : 'figure'} color={ink} {...ONE_LINE} />
      <Text variant="tiny" color={ink} {...ONE_LINE}>
        {live || flow.kw === null ? flow.state : 'Not live'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  unknown: { borderStyle: 'dashed', backgroundColor: colors.canvas },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1, fontSize: 12 },
});
