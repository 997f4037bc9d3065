import { StyleSheet, View } from 'react-native';

import { DASH, joinParts } from '../helpers/formatNumber';
import { colors, sources, space } from '../theme';
import { Icon, SOURCE_ICONS } from './Icon';
import { Text } from './Text';

/** A bold number with a small unit: `<Amount {...powerParts(kw, units)} />`. */
export function Amount({ value, unit, variant = 'figure', color, unitColor = color, ...props }) {
  return (
    <Text variant={variant} color={color} {...props} style={styles.number}>
      {value}
      {unit ? <Text variant="caption" color={unitColor}>{` ${unit}`}</Text> : null}
    </Text>
  );
}

/**
 * A labelled Amount. `source` (pv, grid, load, battery, generator) gives it that source's icon and
 * colour; otherwise pass `icon`. An old value is `dimmed`.
 */
export function Figure({ label, value, unit, source, icon, iconColor, variant, dimmed, style }) {
  const iconName = icon ?? SOURCE_ICONS[source];
  const tint = dimmed ? colors.dim : (iconColor ?? sources[source]?.color ?? colors.muted);
  const spoken = value === DASH ? 'unknown' : joinParts({ value, unit });
  return (
    <View accessible role="group" aria-label={`${label} ${spoken}`} style={[styles.figure, style]}>
      <View style={styles.label}>
        {iconName ? <Icon name={iconName} size={15} color={tint} /> : null}
        <Text variant="caption" style={styles.labelText}>
          {label}
        </Text>
      </View>
      <Amount value={value} unit={unit} variant={variant} color={dimmed ? colors.dim : undefined} />
    </View>
  );
}

/** Lays Figures out three to a line, or fewer where they need the room. */
export const FigureRow = ({ children, style }) => (
  <View style={[styles.row, style]}>{children}</View>
);

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
  figure: { minWidth: '33.3%', maxWidth: '100%', paddingRight: space.sm, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  labelText: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
});
