import { DAY_NAMES } from '@solar-monitor/domain/schemas/schedule.js';
import { StyleSheet, View } from 'react-native';

import { dayFraction, MODE_NAMES, shortDayName } from '../../helpers/slots';
import { localTimeLabel } from '../../helpers/zoneText';
import { colors, radius, sources, space } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const MODE_LOOKS = {
  charge: { icon: 'arrow-up-bold', color: sources.battery.color },
  discharge: { icon: 'arrow-down-bold', color: colors.accent },
};

const QUARTERS = ['00', '06', '12', '18'];
const MIN_MARKED_FRACTION = 1.5 / 24;

function SlotBar({ slot }) {
  const from = dayFraction(slot.start);
  const length = dayFraction(slot.end) - from;
  const { icon, color } = MODE_LOOKS[slot.mode];
  const place = { left: `${from * 100}%`, width: `${length * 100}%` };
  return (
    <View style={[styles.bar, place, { backgroundColor: color }]}>
      {length >= MIN_MARKED_FRACTION && <Icon name={icon} size={13} color={colors.onAccent} />}
    </View>
  );
}

/** Every day's 24 hours, with a bar for each slot. The list beside it says the same in words. */
export function WeekTimeline({ slots, timezone }) {
  return (
    <Card title="Week" aside={<Text variant="caption">{localTimeLabel(timezone)}</Text>}>
      <View accessible role="img" aria-label="The slots on a 24 hour timeline" style={styles.week}>
        {DAY_NAMES.map((name, index) => (
          <View key={name} style={styles.line}>
            <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.day}>
              {shortDayName(index + 1)}
            </Text>
            <View style={styles.track}>
              {QUARTERS.map((hour) => (
                <View key={hour} style={styles.quarter} />
              ))}
              {slots
                .filter(({ days }) => days.includes(index + 1))
                .map((slot) => (
                  <SlotBar key={slot.start} slot={slot} />
                ))}
            </View>
          </View>
        ))}
        <View style={styles.axis}>
          {[...QUARTERS, '24'].map((hour) => (
            <Text key={hour} variant="tiny" maxFontSizeMultiplier={1.3} style={styles.hour}>
              {hour}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {Object.entries(MODE_LOOKS).map(([mode, { icon, color }]) => (
          <View key={mode} style={styles.key}>
            <Icon name={icon} size={15} color={color} />
            <Text variant="caption">{MODE_NAMES[mode]}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const DAY_WIDTH = 42;
const HOUR_WIDTH = 24;

const styles = StyleSheet.create({
  week: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  day: { width: DAY_WIDTH },
  track: { flex: 1, height: 20, flexDirection: 'row', gap: 1 },
  quarter: { flex: 1, backgroundColor: colors.well },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm / 2,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: DAY_WIDTH - HOUR_WIDTH / 2,
    marginRight: -HOUR_WIDTH / 2,
  },
  hour: { width: HOUR_WIDTH, textAlign: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
