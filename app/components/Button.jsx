import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, fonts, layout, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.onAccent, fill: colors.accent },
  secondary: { color: colors.accent, border: colors.accent },
  quiet: { color: colors.accent },
  danger: { color: colors.critical, border: colors.critical },
};

// Faded sand would turn brown, and still draw the eye.
const DISABLED_PRIMARY = { color: colors.text, fill: colors.outline };

/** `variant` is primary, secondary, quiet or danger. While `busy` it spins and takes no taps. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  busy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const look = variant === 'primary' && disabled && !busy ? DISABLED_PRIMARY : VARIANTS[variant];
  const { color, fill = 'transparent', border = fill } = look;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      {...props}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" color={color} style={[styles.label, !compact && styles.largeLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: layout.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontFamily: fonts.bold, fontSize: 16 },
});
