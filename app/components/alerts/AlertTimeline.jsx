import { localDate } from '@solar-monitor/domain/localTime.js';
import { StyleSheet, View } from 'react-native';

import { timelineOf } from '../../helpers/alertStory';
import { clockText, dateText, isOtherClock } from '../../helpers/formatTime';
import { localTimeLabel } from '../../helpers/zoneText';
import { useLargeText } from '../../hooks/useLargeText';
import { useSiteToday } from '../../hooks/useSiteToday';
import { colors, radius, space, tones } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

const DOT_COLORS = {
  notified: colors.accent,
  emailed: colors.accent,
  worst: colors.muted,
  acknowledged: colors.text,
  cleared: colors.good,
};

/** What happened when, in the site's time. A date heads each day, unless all of it was today. */
export function AlertTimeline({ alert, site }) {
  const { timezone } = site;
  const today = useSiteToday(site);
  const stacked = useLargeText();
  const events = timelineOf(alert);
  const dates = events.map(({ at }) => localDate(Date.parse(at), timezone));
  const zone = isOtherClock(alert.raisedAt, timezone) && localTimeLabel(timezone);
  return (
    <Card title="Timeline" aside={zone && <Text variant="caption">{zone}</Text>}>
      {events.map(({ kind, at, text, detail }, index) => (
        <View key={kind} accessible style={styles.event}>
          {dates[index] !== (dates[index - 1] ?? today) && (
            <Text variant="label" color={colors.muted}>
              {dateText(at, timezone)}
            </Text>
          )}
          <View style={!stacked && styles.row}>
            <View style={styles.stamp}>
              <Text variant="caption" style={styles.time}>
                {clockText(at, timezone)}
              </Text>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: DOT_COLORS[kind] ?? tones[alert.severity].color },
                ]}
              />
            </View>
            <View style={!stacked && styles.words}>
              <Text>{text}</Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  stamp: { minHeight: 21, flexDirection: 'row', alignItems: 'center', gap: space.md },
  time: { fontVariant: ['tabular-nums'] },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  words: { flex: 1 },
});
