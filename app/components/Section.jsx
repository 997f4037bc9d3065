import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../hooks/useLargeText';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A group of Rows or Toggles on one panel, with a title above and a note below. */
export function Section({ title, note, children, style }) {
  return (
    <View style={[styles.section, style]}>
      {title ? (
        <Text
          variant="label"
          color={colors.muted}
          role="heading"
          aria-level={2}
          style={styles.aside}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.panel}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
      {note ? (
        <Text variant="caption" style={styles.aside}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * One line of a Section: a link with `onPress`, an action with `onPress` and `chevron={false}`,
 * or a fact with `value`. Children sit at its end.
 */
export function Row({
  label,
  detail,
  value,
  icon,
  iconColor = colors.accent,
  danger,
  dimmed,
  onPress,
  chevron = Boolean(onPress) && !danger,
  children,
  style,
  ...props
}) {
  const stacked = useLargeText();
  const Line = onPress ? Touchable : View;
  const alarmColor = danger ? colors.critical : undefined;
  return (
    <Line {...props} {...(onPress && { onPress: () => onPress() })} style={[styles.row, style]}>
      {icon ? (
        <Icon name={icon} size={22} color={alarmColor ?? (dimmed ? colors.dim : iconColor)} />
      ) : null}
      <View style={[styles.text, !stacked && styles.beside]}>
        <View style={!stacked && styles.words}>
          <Text variant="strong" color={alarmColor}>
            {label}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value == null ? null : (
          <Text color={dimmed ? colors.dim : colors.muted} style={!stacked && styles.value}>
            {value}
          </Text>
        )}
      </View>
      {children}
      {chevron ? <Icon name="chevron-right" color={colors.muted} style={styles.chevron} /> : null}
    </Line>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  panel: { paddingHorizontal: space.lg, borderRadius: radius.lg, backgroundColor: colors.card },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginHorizontal: -space.xs },
});
