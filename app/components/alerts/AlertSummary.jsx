import { StyleSheet, View } from 'react-native';

import { openFor } from '../../helpers/alertStory';
import { durationText } from '../../helpers/formatTime';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { Card } from '../Card';
import { Chip, SeverityChip } from '../Chip';
import { Text } from '../Text';
import { AlertChart } from './AlertChart';
import { AlertFigures } from './AlertFigures';

const STATES = {
  active: { words: 'Active', icon: 'clock-outline', tone: 'accent' },
  acknowledged: { words: 'Acknowledged, open', icon: 'check', tone: 'neutral' },
  cleared: { words: 'Cleared after', icon: 'check-circle-outline', tone: 'good' },
};

function DurationChip({ alert }) {
  const { words, ...look } = STATES[alert.state];
  return <Chip {...look} label={`${words} ${durationText(openFor(alert, useNow()))}`} />;
}

/** How bad an alert is and for how long, then its figures or its words, then its chart. */
export function AlertSummary({ alert, timezone }) {
  return (
    <Card>
      <View style={styles.chips}>
        <SeverityChip severity={alert.severity} />
        <DurationChip alert={alert} />
      </View>
      {alert.source === 'rule' ? (
        <AlertFigures alert={alert} timezone={timezone} />
      ) : (
        <Text variant="heading">{alert.summary}</Text>
      )}
      {alert.metric ? <AlertChart alert={alert} timezone={timezone} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
