import { Platform, Pressable } from 'react-native';

import { disabledLook, pressedLook } from '../theme';

/** The base of everything that can be tapped: a button that shows when it is pressed or disabled. */
export function Touchable({ role = 'button', style, disabled, ...props }) {
  // On the web only buttons answer the space bar, which is also how a switch or a radio is used.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      {...props}
      style={({ pressed }) => [style, pressed && pressedLook, disabled && disabledLook]}
    />
  );
}
