import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space } from '../theme';
import { formInput } from './formInput';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice among a few `options`, `[{ value, label }]`. `label` names the group to screen readers. */
export const Segmented = formInput(function Segmented({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? colors.onAccent : colors.text}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    boxShadow: `inset 0 0 0 1px ${colors.line}`,
    backgroundColor: colors.well,
  },
  target: { flexGrow: 1, minHeight: layout.touch, padding: space.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.accent },
});
