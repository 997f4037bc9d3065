import { Text as NativeText } from 'react-native';

import { colors, typography } from '../theme';

const QUIET_VARIANTS = ['caption', 'tiny'];

/** `variant` is a key of `typography`, and `color` a theme colour. Captions are muted by default. */
export function Text({ variant = 'body', color, style, ...props }) {
  const usualColor = QUIET_VARIANTS.includes(variant) ? colors.muted : colors.text;
  return (
    <NativeText {...props} style={[typography[variant], { color: color ?? usualColor }, style]} />
  );
}
