import { DAY_NAMES } from '@solar-monitor/domain/schemas/schedule.js';
import { StyleSheet, View } from 'react-native';

import { shortDayName } from '../../helpers/slots';
import { colors, layout, radius, space } from '../../theme';
import { Labelled } from '../Labelled';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DAYS = DAY_NAMES.map((_name, index) => index + 1);

// Seven targets do not fit a small phone. The weekend then takes a line of its own.
const WEEK_PARTS = [DAYS.slice(0, 5), DAYS.slice(5)];

const GAP = space.xs;

const widthOf = (days) => days.length * (layout.touch + GAP) - GAP;

function Day({ day, chosen, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={DAY_NAMES[day - 1]}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.day, chosen && styles.chosen]}
    >
      <Text
        variant="label"
        color={chosen ? colors.onAccent : colors.text}
        maxFontSizeMultiplier={1.4}
      >
        {shortDayName(day)}
      </Text>
    </Touchable>
  );
}

/** A choice of days of the week, from 1 (Monday) to 7. */
export function DaysField({ label, value, error, onChange }) {
  const toggle = (day) =>
    onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day]);
  return (
    <Labelled label={label} error={error}>
      <View role="group" aria-label={label} style={styles.week}>
        {WEEK_PARTS.map((days) => (
          <View
            key={days[0]}
            style={[styles.part, { flexGrow: days.length, flexBasis: widthOf(days) }]}
          >
            {days.map((day) => (
              <Day key={day} day={day} chosen={value.includes(day)} onPress={() => toggle(day)} />
            ))}
          </View>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  part: { flexDirection: 'row', gap: GAP },
  day: {
    flex: 1,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
