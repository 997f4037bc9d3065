import { MINUTE_MS } from '@solar-monitor/domain/timing.js';
import { StyleSheet, View } from 'react-native';

import { fieldText } from '../../helpers/formatNumber';
import { durationText } from '../../helpers/formatTime';
import { useResource } from '../../hooks/useResource';
import { useRules } from '../../hooks/useRules';
import { colors, glow, sources, space } from '../../theme';
import { Card } from '../Card';
import { Meter } from '../Meter';
import { Text } from '../Text';

const DETAILS = { voltageV: 'Voltage', currentA: 'Current', tempC: 'Temp' };

// An estimate that cannot be renewed is dropped, so it stays off the disk too.
const ESTIMATE_OPTIONS = { refetchInterval: MINUTE_MS, gcTime: 0, meta: { offline: false } };

function useTimeToGoText(siteId, { socPct, batteryKw }, wanted) {
  const options = { ...ESTIMATE_OPTIONS, enabled: wanted };
  const { data, isError } = useResource(`/sites/${siteId}/time-to-go`, null, options);
  const estimate = data?.timeToGo;
  if (!wanted || isError || !estimate || socPct == null) return null;
  const filling = estimate.target === 'full';
  // The battery may have turned round, or arrived, since the estimate was made.
  const sign = filling ? 1 : -1;
  if (batteryKw * sign < 0 || (estimate.socPct - socPct) * sign <= 0) return null;
  const goal = filling ? 'Full' : fieldText('socPct', estimate.socPct);
  return `${goal} in about ${durationText(Math.max(1, estimate.minutes) * MINUTE_MS)}`;
}

/** The packs that gave a charge in this reading, emptiest first. The site's mean could hide one. */
function packCharges(reading, batteries) {
  const chargeOf = (id) => reading.devices?.find((point) => point.id === id)?.socPct;
  return batteries
    .map(({ id, name }) => ({ name, socPct: chargeOf(id) }))
    .filter(({ socPct }) => socPct != null)
    .sort((a, b) => a.socPct - b.socPct);
}

/** The battery bank: its charge against the thresholds, and how long that will last. */
export function ChargeCard({ siteId, reading, devices, asOf, visible }) {
  const partial = reading.socPct != null && reading.partialFields?.includes('socPct');
  // The missing pack may be the flat one, so a partial charge gets no reassuring colour.
  const lit = !asOf && !partial && reading.socPct != null;
  const timeToGo = useTimeToGoText(siteId, reading, lit && visible);
  const rules = useRules(siteId).data ?? [];
  const marks = [
    ...new Set(
      rules.filter((rule) => rule.enabled && rule.metric === 'socPct').map(({ value }) => value),
    ),
  ];
  const batteries = devices.filter(({ kind }) => kind === 'battery');
  const packs = packCharges(reading, batteries);
  const details = Object.entries(DETAILS).filter(
    ([field]) => reading[field] != null || batteries.some(({ reports }) => reports.includes(field)),
  );

  const ink = lit ? sources.battery.onFill : asOf ? colors.dim : colors.muted;
  const notes = [
    asOf && `As of ${asOf}`,
    reading.socPct == null && 'No charge reading',
    partial && (packs.length > 0 ? `Only ${packs.length} of ${batteries.length} packs` : 'Partial'),
    timeToGo,
  ];
  const charge = fieldText('socPct', reading.socPct);
  const thresholds = marks.map((mark) => `Threshold at ${mark}%.`).join(' ');

  return (
    <Card
      testID="charge-card"
      title="Battery"
      aside={
        <Text variant="caption" color={ink}>
          {notes.filter(Boolean).join(' · ')}
        </Text>
      }
      style={[styles.card, lit && styles.lit]}
    >
      <View style={styles.figures}>
        <View
          accessible
          role="group"
          aria-label={`Charge ${reading.socPct == null ? 'unknown' : charge}. ${thresholds}`}
        >
          <Text variant="display" color={ink}>
            {charge}
          </Text>
        </View>
        <View style={styles.details}>
          {details.map(([field, label]) => (
            <View key={field} accessible style={styles.detail}>
              <Text variant="strong" color={ink}>
                {fieldText(field, reading[field])}
              </Text>
              <Text variant="tiny" color={ink}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Meter
        percent={reading.socPct}
        marks={marks}
        height={10}
        color={ink}
        trackColor={lit ? colors.shade : colors.line}
      />
      {packs.length > 1 && (
        <Text variant="caption" color={ink} style={styles.lowest}>
          Lowest pack: {packs[0].name} at {fieldText('socPct', packs[0].socPct)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  lit: { backgroundColor: sources.battery.fill, ...glow(sources.battery.fill) },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginBottom: 2,
  },
  details: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  detail: { alignItems: 'center' },
  lowest: { marginTop: space.xs },
});
