import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { headlineOf, outcomeOf } from '../../helpers/alertStory';
import { whenText } from '../../helpers/formatTime';
import { useAcknowledge } from '../../hooks/useAcknowledge';
import { colors, radius, space, tones } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AlertChips } from './AlertChips';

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
        aria-label={`Acknowledge: ${headlineOf(alert)}`}
        busy={acknowledge.isPending}
        disabled={acknowledge.disabled}
        onPress={acknowledge.mutate}
      />
    </View>
  );
}

/** One alert of the list. An active one is outlined in its severity's colour. */
export const AlertItem = memo(function AlertItem({ alert, timezone, mayAcknowledge, onOpen }) {
  const outline = alert.state === 'active' && { borderColor: tones[alert.severity].edge };
  return (
    <View style={[styles.item, outline]}>
      <Touchable onPress={() => onOpen(alert)} style={styles.body}>
        <View style={styles.top}>
          <View style={styles.titleAndTime}>
            <Text variant="strong" style={styles.title}>
              {alert.title}
            </Text>
            <Text variant="caption">{whenText(alert.raisedAt, timezone)}</Text>
          </View>
          <Icon name="chevron-right" color={colors.muted} style={styles.chevron} />
        </View>
        <Text color={colors.muted}>
          {[headlineOf(alert), outcomeOf(alert)].filter(Boolean).join(' · ')}
        </Text>
        <AlertChips alert={alert} style={styles.chips} />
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
  titleAndTime: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: { flexShrink: 1, fontSize: 16 },
  chevron: { marginRight: -6 },
  chips: { marginTop: space.sm },
  actions: { gap: space.sm, padding: space.lg - 1, paddingTop: 0 },
});
