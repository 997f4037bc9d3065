import { MINUTE_MS, SECOND_MS } from '@solar-monitor/domain/timing.js';

import { openFor } from '../../helpers/alertStory';
import { durationText } from '../../helpers/formatTime';
import { useNow } from '../../hooks/useNow';
import { serverNow } from '../../services/serverClock';
import { Chip, ChipRow, SEVERITIES, SeverityChip } from '../Chip';

const OPEN_STATES = {
  active: { words: 'Active', icon: 'clock-outline', tone: 'accent' },
  acknowledged: { words: 'Acknowledged, open', icon: 'check', tone: 'neutral' },
};

function OpenFor({ alert }) {
  const { words, ...look } = OPEN_STATES[alert.state];
  const showsSeconds = openFor(alert, serverNow()) < MINUTE_MS;
  const now = useNow(showsSeconds ? SECOND_MS : MINUTE_MS / 4);
  return <Chip {...look} label={`${words} ${durationText(openFor(alert, now))}`} />;
}

/** How bad an alert is and for how long. A cleared one loses its severity's colour. */
export function AlertChips({ alert, style }) {
  if (alert.state !== 'cleared') {
    return (
      <ChipRow style={style}>
        <SeverityChip severity={alert.severity} />
        <OpenFor alert={alert} />
      </ChipRow>
    );
  }
  return (
    <ChipRow style={style}>
      <Chip {...SEVERITIES[alert.severity]} tone="neutral" />
      <Chip
        tone="good"
        icon="check-circle-outline"
        label={`Cleared after ${durationText(openFor(alert))}`}
      />
    </ChipRow>
  );
}
