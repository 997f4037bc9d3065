import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, typography } from '../theme';

const QUIET_VARIANTS = ['caption', 'tiny'];

const PINNED_TEXT_SCALE = 1.3;

const ScaleLimit = createContext(undefined);

/** For what does not scroll. Its text grows only a little, or large text would leave no content. */
export const Pinned = ({ children }) => (
  <ScaleLimit value={PINNED_TEXT_SCALE}>{children}</ScaleLimit>
);

/** `variant` is a key of `typography`, and `color` a theme colour. Captions are muted by default. */
export function Text({ variant = 'body', color, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(ScaleLimit)}
      {...props}
      style={[styles[variant], color && { color }, style]}
    />
  );
}

// In a style sheet, a variant is one class on the web rather than inline styles on every text.
const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([variant, font]) => [
      variant,
      { ...font, color: QUIET_VARIANTS.includes(variant) ? colors.muted : colors.text },
    ]),
  ),
);
