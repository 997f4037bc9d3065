import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '@solar-monitor/domain/timing.js';
import { powerParts, readingParts } from '../../helpers/formatNumber';
import { whenText } from '../../helpers/formatTime';
import { SITE_TYPE_LABELS } from '../../helpers/siteList';
import { useFreshness } from '../../hooks/useFreshness';
import { useNow } from '../../hooks/useNow';
import { useReading } from '../../hooks/useReading';
import { colors, sources, space, tones } from '../../theme';
import { Card } from '../Card';
import { Badge } from '../Chip';
import { Figure, FigureRow } from '../Figure';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { SiteStatusChip } from './SiteStatusChip';

function LastUpdated({ time, timezone }) {
  const when = whenText(time, timezone, useNow(MINUTE_MS));
  return <Text variant="caption">{time ? `Last updated ${when}` : 'Waiting for the gateway'}</Text>;
}

/** The only part of a card that a reading re-renders. */
function SiteReadings({ site, units, chargeTone }) {
  const reading = useReading(site.id);
  const { live, updatedAt } = useFreshness(site.id);
  const { pvKw, loadKw, socPct, partial } = reading ?? {};
  const chargeColor = tones[chargeTone]?.color ?? sources.battery.color;
  return (
    <>
      <FigureRow>
        <Figure
          label="PV"
          source="pv"
          dimmed={!live}
          {...powerParts(pvKw && Math.max(0, pvKw), units)}
        />
        <Figure
          label="Load"
          source="load"
          dimmed={!live}
          {...powerParts(loadKw && Math.max(0, loadKw), units)}
        />
        <Figure
          label="Battery"
          source="battery"
          dimmed={!live}
          {...readingParts('socPct', socPct)}
        />
      </FigureRow>
      <Meter percent={socPct} color={live ? chargeColor : colors.outline} />
      {live ? null : <LastUpdated time={updatedAt ?? site.lastSeen} timezone={site.timezone} />}
      {partial ? <Text variant="caption">Partial totals: a device is not reporting</Text> : null}
    </>
  );
}

// An alert's summary holds the value at the crossing, which must not pass for the present one.
function AlertLine({ alert, others, timezone }) {
  const since = whenText(alert.raisedAt, timezone, useNow(MINUTE_MS));
  const device = alert.deviceName ? ` (${alert.deviceName})` : '';
  return (
    <Text variant="label" color={tones[alert.severity].color}>
      {`${alert.title}${device} since ${since}${others ? `, and ${others} more` : ''}`}
    </Text>
  );
}

/** A site on the dashboard. `worst` is its most urgent alert, of `open` in all. */
export const SiteCard = memo(function SiteCard({ site, worst, open, unread, units, onOpen }) {
  const chargeTone = worst?.metric === 'socPct' ? worst.severity : null;
  return (
    <Card onPress={() => onOpen(site.id)} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="heading">{site.name}</Text>
          <Text variant="caption">{SITE_TYPE_LABELS[site.type]}</Text>
        </View>
        <View style={styles.marks}>
          {unread > 0 && (
            <View accessible role="img" aria-label={`${unread} unread`}>
              <Badge count={unread} />
            </View>
          )}
          <SiteStatusChip siteId={site.id} inAlarm={open > 0 || site.status === 'alarm'} />
        </View>
      </View>
      <SiteReadings site={site} units={units} chargeTone={chargeTone} />
      {worst ? <AlertLine alert={worst} others={open - 1} timezone={site.timezone} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // A name that does not fit beside the marks takes the whole line, and they go below.
  names: { flexGrow: 1, flexShrink: 1 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
