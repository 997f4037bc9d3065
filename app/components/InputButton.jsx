import { StyleSheet } from 'react-native';

import { colors, inputLook, inputText, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a field, and opens one of the phone's pickers. */
export function InputButton({ label, text, icon, invalid, ...props }) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      {...props}
      style={[styles.box, invalid && styles.invalid]}
    >
      <Text style={styles.text}>{text}</Text>
      <Icon name={icon} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { ...inputLook, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.critical },
  text: { ...inputText, flex: 1 },
});
