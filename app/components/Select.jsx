import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, disabledLook, inputLook, inputText, space } from '../theme';
import { formInput } from './formInput';
import { Icon } from './Icon';
import { InputButton } from './InputButton';
import { Labelled } from './Labelled';

/** One of `options`, `[{ value, label }]`, in the platform's own picker. Values keep their type. */
export const Select = formInput(function Select({
  label,
  hideLabel,
  hint,
  error,
  options,
  value,
  onChange,
  disabled,
  style,
}) {
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choices = chosen ? options : [{ value, label: 'Choose…' }, ...options];
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={String(value)}
      onValueChange={(_text, index) => onChange(choices[index].value)}
      dropdownIconColor={colors.muted}
      itemStyle={inputText}
      style={Platform.select({ web: styles.webPicker, android: styles.androidPicker })}
    >
      {choices.map((option) => (
        <Picker.Item key={String(option.value)} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      {Platform.OS === 'ios' ? (
        // On iOS the picker is a tall wheel, so it stays folded until it is asked for.
        <>
          <InputButton
            label={label}
            text={(chosen ?? choices[0]).label}
            icon={wheelOpen ? 'chevron-up' : 'chevron-down'}
            aria-expanded={wheelOpen}
            invalid={Boolean(error)}
            disabled={disabled}
            onPress={() => setWheelOpen(!wheelOpen)}
          />
          {wheelOpen && !disabled && picker}
        </>
      ) : (
        <View style={[styles.box, error && styles.invalid, disabled && disabledLook]}>
          {picker}
          {Platform.OS === 'web' && (
            <Icon name="chevron-down" color={colors.muted} style={styles.arrow} />
          )}
        </View>
      )}
    </Labelled>
  );
});

const styles = StyleSheet.create({
  box: { ...inputLook, paddingHorizontal: 0, justifyContent: 'center' },
  invalid: { borderColor: colors.critical },
  androidPicker: { color: colors.text },
  webPicker: {
    ...inputLook,
    ...inputText,
    minHeight: 46,
    paddingRight: 40,
    borderWidth: 0,
    appearance: 'none',
  },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
