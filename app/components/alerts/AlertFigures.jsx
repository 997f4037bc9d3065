import { clearLevel, isBeyond } from '@solar-monitor/domain/alertStep.js';

import { ruleOfAlert, worstLabel } from '../../helpers/alertStory';
import { readingParts } from '../../helpers/formatNumber';
import { whenText } from '../../helpers/formatTime';
import { useDevices } from '../../hooks/useDevices';
import { Figure, FigureRow } from '../Figure';

/** A rule alert's reading now, its worst, and the level at which it clears. */
export function AlertFigures({ alert, timezone }) {
  const { siteId, deviceId, metric, comparator } = alert;
  const device = useDevices(siteId).data?.find(({ id }) => id === deviceId);
  const value = device?.latest?.[metric] ?? null;
  const isOld = value !== null && !device.online;
  const isOpen = alert.state !== 'cleared';

  // Readings arrive sooner than the alert's own record of its worst.
  const recorded = alert.worstValue ?? alert.value;
  const isNewWorst = isOpen && value !== null && !isOld && isBeyond(comparator, value, recorded);

  return (
    <FigureRow>
      <Figure
        label={isOld ? `At ${whenText(device.lastSeen, timezone)}` : 'Now'}
        icon={isOld ? 'history' : 'pulse'}
        dimmed={isOld}
        {...readingParts(metric, value)}
      />
      <Figure
        label={worstLabel(alert)}
        icon={comparator === 'below' ? 'arrow-collapse-down' : 'arrow-collapse-up'}
        {...readingParts(metric, isNewWorst ? value : recorded)}
      />
      {isOpen ? (
        <Figure
          label="Clears at"
          icon="check-circle-outline"
          {...readingParts(metric, clearLevel(ruleOfAlert(alert)))}
        />
      ) : (
        <Figure label="Threshold" icon="tune-variant" {...readingParts(metric, alert.threshold)} />
      )}
    </FigureRow>
  );
}
