import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';

import { colors, disabledLook, inputLook, inputText } from '../theme';
import { formInput } from './formInput';
import { Labelled } from './Labelled';

/** The browser's own date or time input, which reads and writes the same wall-clock text. */
export const DateTimeField = formInput(function DateTimeField({
  label,
  hint,
  error,
  mode = 'date',
  value,
  min,
  max,
  onChange,
  onBlur,
  disabled,
  style,
}) {
  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      {createElement('input', {
        type: mode,
        'aria-label': label,
        'aria-invalid': Boolean(error),
        value: value ?? '',
        min,
        max,
        disabled,
        onBlur,
        onChange: (event) => onChange(event.target.value),
        style: [styles.input, error && styles.invalid, disabled && disabledLook],
      })}
    </Labelled>
  );
});

const styles = StyleSheet.create({
  input: {
    ...inputLook,
    ...inputText,
    width: '100%',
    borderStyle: 'solid',
    boxSizing: 'border-box',
    colorScheme: 'dark',
  },
  invalid: { borderColor: colors.critical },
});
