import { DAY_NAMES } from '@solar-monitor/domain/schemas/schedule.js';
import { StyleSheet, View } from 'react-native';

import { shortDayName } from '../../helpers/slots';
import { colors, layout, radius, space } from '../../theme';
import { Labelled } from '../Labelled';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A choice of days of the week, from 1 (Monday) to 7. */
export function DaysField({ label, value, error, onChange }) {
  return (
    <Labelled label={label} error={error}>
      <View role="group" aria-label={label} style={styles.days}>
        {DAY_NAMES.map((name, index) => {
          const day = index + 1;
          const chosen = value.includes(day);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={chosen}
              onPress={() =>
                onChange(chosen ? value.filter((other) => other !== day) : [...value, day])
              }
              style={[styles.day, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? colors.onAccent : colors.text}>
                {shortDayName(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  day: {
    flexGrow: 1,
    minWidth: layout.touch,
    minHeight: layout.touch,
    maxWidth: layout.touch * 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
