import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { openFor } from '../../helpers/alertStory';
import { durationText, whenText } from '../../helpers/formatTime';
import { useAcknowledge } from '../../hooks/useAcknowledge';
import { useNow } from '../../hooks/useNow';
import { colors, radius, space, tones } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Chip, SEVERITIES, SeverityChip } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TICK_MS = 15_000;

function OpenFor({ alert }) {
  const duration = durationText(openFor(alert, useNow(TICK_MS)));
  return <Chip tone="accent" icon="clock-outline" label={`Active ${duration}`} />;
}

function StateChip({ alert }) {
  if (alert.state === 'active') return <OpenFor alert={alert} />;
  if (alert.state === 'acknowledged') return <Chip icon="check" label="Acknowledged" />;
  return (
    <Chip
      tone="good"
      icon="check-circle-outline"
      label={`Cleared after ${durationText(openFor(alert))}`}
    />
  );
}

function Acknowledge({ alert }) {
  const acknowledge = useAcknowledge(alert.id);
  return (
    <View style={styles.actions}>
      <Banner tone="critical" message={acknowledge.error?.message} />
      <Button
        compact
        variant="secondary"
        icon="check"
        label="Acknowledge"
        aria-label={`Acknowledge: ${alert.summary}`}
        busy={acknowledge.isPending}
        disabled={acknowledge.disabled}
        onPress={acknowledge.mutate}
      />
    </View>
  );
}

/** One alert of the list. Open ones carry their severity's colour, and cleared ones step back. */
export const AlertItem = memo(function AlertItem({ alert, timezone, mayAcknowledge, onOpen }) {
  const isOpen = alert.state !== 'cleared';
  const severity = SEVERITIES[alert.severity];
  return (
    <View
      style={[
        styles.item,
        alert.state === 'active' && { borderColor: `${tones[severity.tone].color}66` },
      ]}
    >
      <Touchable onPress={() => onOpen(alert)} style={styles.body}>
        <View style={styles.top}>
          <Text variant="strong" style={styles.title}>
            {alert.title}
          </Text>
          <Text variant="caption" style={styles.time}>
            {whenText(alert.raisedAt, timezone)}
          </Text>
          <Icon name="chevron-right" color={colors.muted} style={styles.chevron} />
        </View>
        <Text color={colors.muted}>{alert.summary}</Text>
        <View style={styles.chips}>
          {isOpen ? (
            <SeverityChip severity={alert.severity} />
          ) : (
            <Chip {...severity} tone="neutral" />
          )}
          <StateChip alert={alert} />
        </View>
      </Touchable>
      {alert.state === 'active' && mayAcknowledge && <Acknowledge alert={alert} />}
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    marginBottom: space.md,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 1, gap: 2, padding: space.lg - 1 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1, fontSize: 16 },
  time: { maxWidth: '45%' },
  chevron: { marginRight: -6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  actions: { gap: space.sm, padding: space.lg - 1, paddingTop: 0 },
});
