import { Pressable } from 'react-native';

import { disabledLook, pressedLook } from '../theme';

/** The base of everything that can be tapped: a button that shows when it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && pressedLook, disabled && disabledLook]}
    />
  );
}
