import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { colors, disabledLook, inputLook, inputText, space } from '../theme';
import { formInput } from './formInput';
import { Labelled } from './Labelled';
import { Text } from './Text';

const KEYPADS = {
  text: {},
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The iPhone's decimal pad has no minus sign, in the app or in Safari.
  signed: Platform.select({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: {},
  }),
};

/**
 * A labelled text input. `kind` picks the keypad: text, email, url, code, integer, decimal or
 * signed. `onChange` gets the text as typed, and other props go to the TextInput.
 */
export const Field = formInput(function Field({
  label,
  hideLabel,
  hint,
  error,
  unit,
  kind = 'text',
  value,
  onChange,
  onBlur,
  disabled,
  inputRef,
  style,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error && styles.invalid,
          disabled && disabledLook,
        ]}
        aria-disabled={disabled}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          editable={!disabled}
          keyboardAppearance="dark"
          placeholderTextColor={colors.dim}
          selectionColor={colors.accent}
          {...KEYPADS[kind]}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        />
        {unit ? <Text color={colors.muted}>{unit}</Text> : null}
      </View>
    </Labelled>
  );
});

const styles = StyleSheet.create({
  box: { ...inputLook, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.critical },
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
